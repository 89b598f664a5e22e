import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { useIsCompact } from '../../components/layout';
import { QrCode } from '../../components/QrCode';
import { SectionLabel } from '../../components/Section';
import { SheetScrollView } from '../../components/SheetScrollView';
import { Touchable } from '../../components/Touchable';
import { CopyIcon, EyeIcon, EyeOffIcon, LockIcon, QrCodeIcon, ShareIcon } from '../../design/icons';
import { colors, sizes, spacing } from '../../design/tokens';
import type { AccessKey } from '../../domain/accessKey';
import { useAppStore } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlay } from '../../hooks/useOverlay';
import { copyWithNotice } from '../../stores/notice';

const MASKED_URL = `ss://${'•'.repeat(21)}`;

/** The access URL and the ways to hand it over, none of which needs a connection. */
export function AccessUrlCard({ accessKey }: { accessKey: AccessKey }) {
  const { t } = useTranslation();
  const { formatKeyName } = useFormatter();
  const store = useAppStore();
  const isCompact = useIsCompact();
  const qrCodeSheet = useOverlay();
  const [isRevealed, setIsRevealed] = useState(false);
  const RevealIcon = isRevealed ? EyeOffIcon : EyeIcon;
  const { accessUrl } = accessKey;

  const shareUrl = () => store.platform.shareText(accessUrl);
  const copyUrl = () => copyWithNotice(store, accessUrl, t('keyDetail.copied'));

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={
          isRevealed
            ? `${t('keyDetail.hideAccessUrl')}, ${accessUrl}`
            : t('keyDetail.showAccessUrl')
        }
        onPress={() => setIsRevealed(!isRevealed)}
        style={styles.row}
      >
        <View style={styles.url}>
          <SectionLabel>{t('keyDetail.accessUrl')}</SectionLabel>
          <AppText variant="code">{isRevealed ? accessUrl : MASKED_URL}</AppText>
        </View>
        <RevealIcon size={sizes.icon} color={colors.textSecondary} />
      </Touchable>
      <View style={styles.row}>
        <Button
          icon={isCompact ? undefined : ShareIcon}
          label={t('common.share')}
          onPress={shareUrl}
          style={styles.share}
        />
        <IconButton
          variant="button"
          icon={QrCodeIcon}
          label={t('keyDetail.qrCode')}
          onPress={qrCodeSheet.show}
        />
        <IconButton variant="button" icon={CopyIcon} label={t('common.copy')} onPress={copyUrl} />
      </View>
      <BottomSheet
        {...qrCodeSheet.props}
        title={formatKeyName(accessKey)}
        subtitle={t('keyDetail.qrCodeHint')}
      >
        <SheetScrollView>
          <QrCode text={accessUrl} label={t('keyDetail.qrCode')} />
          <Footnote icon={LockIcon} text={t('keyDetail.qrCodeWarning')} />
        </SheetScrollView>
        <ButtonRow>
          <Button variant="secondary" icon={CopyIcon} label={t('common.copy')} onPress={copyUrl} />
          <Button icon={ShareIcon} label={t('common.share')} onPress={shareUrl} />
        </ButtonRow>
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  url: { flex: 1, gap: spacing.xxs },
  share: { flex: 1 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { ChevronDownIcon, ChevronUpIcon, CircleQuestionMarkIcon } from '../../design/icons';
import { colors, radii, sizes, spacing } from '../../design/tokens';

const PRINT_CONFIGURATION_COMMAND = 'sudo cat /opt/outline/access.txt';

export function ConfigurationHelp() {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <RowGroup>
      <ActionRow
        icon={CircleQuestionMarkIcon}
        title={t('addServer.helpTitle')}
        aria-expanded={isExpanded}
        trailing={<Chevron size={sizes.iconMedium} color={colors.textTertiary} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.body}>
          <AppText color="textSecondary">{t('addServer.helpBody')}</AppText>
          <View style={styles.command}>
            <AppText variant="code" color="accent" selectable>
              {PRINT_CONFIGURATION_COMMAND}
            </AppText>
          </View>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
  command: { padding: spacing.md, borderRadius: radii.small, backgroundColor: colors.background },
});

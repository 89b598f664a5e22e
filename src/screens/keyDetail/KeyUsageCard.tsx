import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useIsCompact } from '../../components/layout';
import { Metric } from '../../components/Metric';
import { PercentRing } from '../../components/PercentRing';
import { SectionLabel } from '../../components/Section';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import {
  BanIcon,
  GaugeIcon,
  InfinityIcon,
  PauseIcon,
  type IconComponent,
} from '../../design/icons';
import { colors, MAX_FIXED_FONT_SCALE, sizes, spacing } from '../../design/tokens';
import type { KeySummary } from '../../domain/keySummary';
import { getUsedPercent, type LimitState } from '../../domain/limits';
import { useServerState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { LIMIT_STATE_COLORS } from '../common/limitColors';

const RING_SIZES = { regular: 108, compact: 88 };
/** A larger percentage does not fit in the ring. */
const MAX_RING_PERCENT = 999;

const RING_ICONS: Partial<Record<LimitState, IconComponent>> = {
  unlimited: InfinityIcon,
  paused: PauseIcon,
  usageUnknown: GaugeIcon,
};

function UsageRing({ summary }: { summary: KeySummary }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const percent = getUsedPercent(summary.usedBytes, summary.effectiveLimitBytes);
  const color = LIMIT_STATE_COLORS[summary.limitState];
  const Icon = RING_ICONS[summary.limitState] ?? BanIcon;
  return (
    <PercentRing
      size={isCompact ? RING_SIZES.compact : RING_SIZES.regular}
      percent={percent ?? 0}
      color={color}
    >
      {percent === null || percent > MAX_RING_PERCENT ? (
        <Icon size={sizes.chip} color={colors[color]} />
      ) : (
        <Metric
          variant={isCompact ? 'metricSmall' : 'metric'}
          amount={String(percent)}
          unit={t('number.percentSign')}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        />
      )}
    </PercentRing>
  );
}

function UsageFigure({ serverId, summary }: { serverId: string; summary: KeySummary }) {
  const { t } = useTranslation();
  const { getByteQuantity, formatLimitSuffix } = useFormatter();
  const isLoading = useServerState(serverId, entry => entry.isUsageLoading);
  if (summary.usedBytes === null && isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock width="70%" height={spacing.xxxl} />
      </Skeleton>
    );
  }
  const { amount, unit } =
    summary.usedBytes === null
      ? { amount: t('common.unknownValue'), unit: '' }
      : getByteQuantity(summary.usedBytes);
  return (
    <Metric
      variant="metricLarge"
      amount={amount}
      unit={unit + formatLimitSuffix(summary.effectiveLimitBytes)}
    />
  );
}

export function KeyUsageCard({ serverId, summary }: { serverId: string; summary: KeySummary }) {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const { usedBytes, effectiveLimitBytes, limitState } = summary;
  const remainingBytes =
    usedBytes === null || effectiveLimitBytes === null ? 0 : effectiveLimitBytes - usedBytes;
  return (
    <Card isHighlighted highlightColor={LIMIT_STATE_COLORS[limitState]} style={styles.card}>
      <UsageRing summary={summary} />
      <View accessible style={styles.figures}>
        <SectionLabel>{t('keys.last30Days')}</SectionLabel>
        <UsageFigure serverId={serverId} summary={summary} />
        {remainingBytes > 0 && (
          <AppText color={limitState === 'nearLimit' ? 'warning' : 'textSecondary'}>
            {t('keyDetail.remaining', { size: formatByteCount(remainingBytes) })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  figures: { flex: 1, gap: spacing.xxs },
});

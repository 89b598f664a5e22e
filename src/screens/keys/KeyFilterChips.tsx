import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { spacing } from '../../design/tokens';
import { filterKeys, KEY_FILTERS, type KeyFilter } from '../../domain/keyFilter';
import type { KeySummary } from '../../domain/keySummary';
import { useAppStore, useServerState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useCurrentActivity } from '../../hooks/useKeySummaries';

interface Props {
  serverId: string;
  summaries: readonly KeySummary[];
  filter: KeyFilter;
  onChange: (filter: KeyFilter) => void;
}

export function KeyFilterChips({ serverId, summaries, filter, onChange }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { platform } = useAppStore();
  const hasUsage = useServerState(serverId, entry => entry.usage !== null);
  const hasActivity = useCurrentActivity(serverId) !== null;
  // A count of 0 would be false while its data is unknown.
  const showsCount = {
    all: false,
    active: hasActivity,
    nearLimit: hasUsage,
    overLimit: hasUsage,
    paused: true,
  };

  function getChipLabel(option: KeyFilter): string {
    const name = t(`keys.filter.${option}`);
    return showsCount[option]
      ? `${name} ${formatNumber(filterKeys(summaries, option).length)}`
      : name;
  }

  function selectFilter(option: KeyFilter) {
    platform.triggerHaptic('selection');
    onChange(option);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup label={t('keys.filters')}>
        {KEY_FILTERS.map(option => (
          <Chip
            key={option}
            variant="screen"
            label={getChipLabel(option)}
            isSelected={option === filter}
            onPress={() => selectFilter(option)}
          />
        ))}
      </ChipGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.xl },
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});

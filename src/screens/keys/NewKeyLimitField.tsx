import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '../../components/Chip';
import { SectionLabel } from '../../components/Section';
import { spacing } from '../../design/tokens';
import { getUnitBytes, type LimitError, type LimitInput } from '../../domain/limitInput';
import { useAppState, useDefaultLimitBytes } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { LimitField } from '../common/LimitField';

const PRESET_GIGABYTES = [10, 100];

type LimitChoice = 'default' | 'custom' | number;

interface Props {
  serverId: string;
  /** Null when the key gets no limit of its own. */
  input: LimitInput | null;
  error: LimitError | null;
  onChange: (input: LimitInput | null) => void;
  onSubmit: () => void;
}

export function NewKeyLimitField({ serverId, input, error, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const { formatLimit } = useFormatter();
  const unitBase = useAppState(state => state.settings.unitBase);
  const defaultLimitBytes = useDefaultLimitBytes(serverId);
  const [choice, setChoice] = useState<LimitChoice>('default');
  const choices: LimitChoice[] = ['default', ...PRESET_GIGABYTES, 'custom'];

  function getChoiceLabel(option: LimitChoice): string {
    if (option === 'custom') {
      return t('addKey.customLimit');
    }
    if (option !== 'default') {
      return formatLimit(option * getUnitBytes('gigabyte', unitBase));
    }
    return defaultLimitBytes === null
      ? t('limit.none')
      : t('addKey.defaultLimit', { size: formatLimit(defaultLimitBytes) });
  }

  function selectChoice(option: LimitChoice) {
    if (option !== choice) {
      const text = option === 'custom' ? '' : String(option);
      setChoice(option);
      onChange(option === 'default' ? null : { text, unit: 'gigabyte' });
    }
  }

  return (
    <View style={styles.field}>
      <SectionLabel>{t('limit.title')}</SectionLabel>
      <ChipGroup label={t('limit.title')}>
        {choices.map(option => (
          <Chip
            key={option}
            label={getChoiceLabel(option)}
            isSelected={option === choice}
            onPress={() => selectChoice(option)}
          />
        ))}
      </ChipGroup>
      {choice === 'custom' && input !== null && (
        <LimitField input={input} error={error} onChange={onChange} onSubmit={onSubmit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FieldError, TextField } from '../../components/TextField';
import { spacing } from '../../design/tokens';
import {
  LIMIT_UNITS,
  MAX_LIMIT_GIGABYTES,
  type LimitError,
  type LimitInput,
} from '../../domain/limitInput';
import { useFormatter } from '../../hooks/useFormatter';
import { joinQuantity } from '../../i18n/numberFormatter';

interface Props {
  input: LimitInput;
  error: LimitError | null;
  onChange: (input: LimitInput) => void;
  onSubmit: () => void;
}

/** A number with its unit. */
export function LimitField({ input, error, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const { byteUnitLabels, formatNumber } = useFormatter();
  const maxSize = joinQuantity({
    amount: formatNumber(MAX_LIMIT_GIGABYTES),
    unit: byteUnitLabels.gigabyte,
  });
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.amount}>
          <TextField
            label={t('limit.amount')}
            variant={input.text === '' ? 'input' : 'title'}
            value={input.text}
            placeholder={t('limit.amountPlaceholder')}
            isInvalid={error !== null}
            inputMode="decimal"
            autoFocus
            selectTextOnFocus
            onChangeText={text => onChange({ ...input, text })}
            onSubmitEditing={onSubmit}
          />
        </View>
        <View style={styles.unit}>
          <SegmentedControl
            label={t('limit.unit')}
            options={LIMIT_UNITS}
            value={input.unit}
            getOptionLabel={unit => byteUnitLabels[unit]}
            onChange={unit => onChange({ ...input, unit })}
          />
        </View>
      </View>
      <FieldError message={error && t(`limit.error.${error}`, { size: maxSize })} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  amount: { flex: 8 },
  unit: { flex: 5 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { SheetScrollView } from '../../components/SheetScrollView';
import { SwitchRow } from '../../components/SwitchRow';
import { TriangleAlertIcon } from '../../design/icons';
import { colors, spacing } from '../../design/tokens';
import {
  createLimitInput,
  getUnitBytes,
  resolveLimitInput,
  type LimitInput,
} from '../../domain/limitInput';
import { createSuccess } from '../../domain/result';
import { useAppState, useIsServerAvailable } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useWrite, type Write } from '../../hooks/useWrite';
import { LimitField } from './LimitField';
import { SheetSubmit } from './SheetSubmit';

const PRESET_GIGABYTES = [10, 25, 50, 100];

interface Props {
  serverId: string;
  /** Null starts with the toggle on. 0, which cannot be entered, starts with an empty field. */
  initialBytes: number | null;
  /** The limit that applies while the toggle is on. */
  fallbackBytes: number | null;
  /** Describes the keys that the given limit would block at once, if there are any. */
  getWarning: (effectiveLimitBytes: number | null) => string | null;
  onSubmit: (limitBytes: number | null, write: Write) => void;
}

/** The limit editor of one key, of a selection and of the server default. */
export function LimitForm({ serverId, fallbackBytes, getWarning, onSubmit, ...props }: Props) {
  const { t } = useTranslation();
  const { decimalSeparator, formatLimit } = useFormatter();
  const unitBase = useAppState(state => state.settings.unitBase);
  const isAvailable = useIsServerAvailable(serverId);
  const write = useWrite();
  // A refresh while the sheet is open must not change what "unedited" means.
  const [initialBytes] = useState(props.initialBytes);
  const initialInput = createLimitInput(initialBytes, unitBase, decimalSeparator);
  const [input, setInput] = useState(initialInput);
  const [usesFallback, setUsesFallback] = useState(initialBytes === null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const limit = usesFallback
    ? createSuccess(null)
    : resolveLimitInput(input, initialBytes, unitBase);
  const warning = limit.ok ? getWarning(limit.value ?? fallbackBytes) : null;
  const gigabyte = getUnitBytes('gigabyte', unitBase);

  function changeInput(changedInput: LimitInput) {
    setInput(changedInput);
    setUsesFallback(false);
  }

  function submitLimit() {
    setHasSubmitted(true);
    if (limit.ok && isAvailable) {
      onSubmit(limit.value, write);
    }
  }

  return (
    <>
      <SheetScrollView>
        <View style={styles.controls}>
          <LimitField
            input={usesFallback ? { ...input, text: '' } : input}
            error={hasSubmitted && !limit.ok ? limit.error : null}
            onChange={changeInput}
            onSubmit={submitLimit}
          />
          <ChipGroup label={t('limit.presets')}>
            {PRESET_GIGABYTES.map(amount => (
              <Chip
                key={amount}
                label={formatLimit(amount * gigabyte)}
                isSelected={limit.ok && limit.value === amount * gigabyte}
                onPress={() => changeInput({ text: String(amount), unit: 'gigabyte' })}
              />
            ))}
          </ChipGroup>
          <Card radius="row" style={styles.toggle}>
            <SwitchRow
              title={t(fallbackBytes === null ? 'limit.none' : 'limit.useDefault')}
              subtitle={
                fallbackBytes === null
                  ? t('limit.noneHint')
                  : t('limit.useDefaultHint', { size: formatLimit(fallbackBytes) })
              }
              isChecked={usesFallback}
              onPress={() => setUsesFallback(!usesFallback)}
            />
          </Card>
        </View>
      </SheetScrollView>
      {warning !== null && <Banner color="warning" icon={TriangleAlertIcon} title={warning} />}
      <SheetSubmit
        serverId={serverId}
        label={t('common.save')}
        write={write}
        isEdited={input.text !== initialInput.text}
        onSubmit={submitLimit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  toggle: { paddingVertical: spacing.xs, backgroundColor: colors.background },
});

import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader, ScreenTitle } from '../../../components/ScreenHeader';
import { TextButton } from '../../../components/TextButton';
import { XIcon } from '../../../design/icons';
import type { KeySummary } from '../../../domain/keySummary';
import { useFormatter } from '../../../hooks/useFormatter';
import type { KeySelection } from './useKeySelection';

interface Props {
  selection: KeySelection;
  /** The filtered list, to which Select all applies. */
  visibleSummaries: readonly KeySummary[];
}

export function SelectionHeader({ selection, visibleSummaries }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const visibleKeyIds = visibleSummaries.map(summary => summary.accessKey.id);
  const areAllSelected =
    selection.keys.length > 0 && visibleKeyIds.every(keyId => selection.keyIds?.has(keyId));
  return (
    <ScreenHeader
      leading={
        <IconButton icon={XIcon} label={t('selection.exit')} onPress={selection.exitSelection} />
      }
      trailing={
        <TextButton
          label={t(areAllSelected ? 'selection.deselectAll' : 'selection.selectAll')}
          onPress={() => selection.selectKeys(areAllSelected ? [] : visibleKeyIds)}
        />
      }
    >
      <ScreenTitle>
        {t('selection.count', { amount: formatNumber(selection.keys.length) })}
      </ScreenTitle>
    </ScreenHeader>
  );
}

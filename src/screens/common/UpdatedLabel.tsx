import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { RefreshCwIcon } from '../../design/icons';
import { useTimeAgo } from '../../hooks/useClock';

interface Props {
  updatedAtMs: number;
  resolutionMs: number;
  isCentered?: boolean;
}

/** "Updated 5 s ago". It owns its clock, so a tick renders nothing else. */
export function UpdatedLabel({ updatedAtMs, resolutionMs, isCentered }: Props) {
  const { t } = useTranslation();
  const time = useTimeAgo(updatedAtMs, resolutionMs);
  return (
    <Footnote icon={RefreshCwIcon} text={t('common.updated', { time })} isCentered={isCentered} />
  );
}

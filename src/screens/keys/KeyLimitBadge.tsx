import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { LimitState } from '../../domain/limits';
import { useFormatter } from '../../hooks/useFormatter';
import { LIMIT_STATE_COLORS } from '../common/limitColors';

interface Props {
  limitState: LimitState;
  usedPercent: number | null;
}

/** Marks a key that needs attention. */
export function KeyLimitBadge({ limitState, usedPercent }: Props) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const color = LIMIT_STATE_COLORS[limitState];
  switch (limitState) {
    case 'nearLimit':
      return usedPercent !== null && <Badge color={color} label={formatPercent(usedPercent)} />;
    case 'overLimit':
    case 'paused':
    case 'blockedByDefault':
      return <Badge color={color} label={t(`key.${limitState}`)} />;
    default:
      return null;
  }
}

import type { ColorName } from '../../design/tokens';
import type { LimitState } from '../../domain/limits';

export const LIMIT_STATE_COLORS: Record<LimitState, ColorName> = {
  paused: 'textSecondary',
  blockedByDefault: 'danger',
  unlimited: 'accent',
  usageUnknown: 'textTertiary',
  withinLimit: 'accent',
  nearLimit: 'warning',
  overLimit: 'danger',
};

import {
  GaugeIcon,
  PauseIcon,
  PlayIcon,
  TrashIcon,
  type IconComponent,
} from '../../../design/icons';
import type { BulkAction } from '../../../domain/bulkAction';

export const BULK_ACTION_ICONS: Record<BulkAction['kind'], IconComponent> = {
  setLimit: GaugeIcon,
  pause: PauseIcon,
  resume: PlayIcon,
  delete: TrashIcon,
};

import { useTranslation } from 'react-i18next';
import { usePendingTask } from '../../components/usePendingTask';
import { useAppStore } from '../../hooks/useAppState';
import { refreshServer } from '../../stores/refresh';

/** A Retry button that reloads the server. */
export function useRetryAction(serverId: string) {
  const { t } = useTranslation();
  const store = useAppStore();
  const { isPending, runTask } = usePendingTask();
  return {
    label: t('common.retry'),
    isPending,
    onPress: () => runTask(() => refreshServer(store, serverId)),
  };
}

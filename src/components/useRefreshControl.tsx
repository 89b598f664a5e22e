import { RefreshControl } from 'react-native';
import { colors } from '../design/tokens';
import { usePendingTask } from './usePendingTask';

/** Returns the pull-to-refresh element of a scroll view. It spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const { isPending, runTask } = usePendingTask();
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isPending}
        onRefresh={() => runTask(onRefresh)}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    )
  );
}

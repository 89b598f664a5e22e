import { useTabBarInset } from '../../components/layout';
import { ScreenList } from '../../components/ScreenList';
import type { KeySummary } from '../../domain/keySummary';
import { useAppStore } from '../../hooks/useAppState';
import { useCurrentActivity, useKeySummaries } from '../../hooks/useKeySummaries';
import { useActivityRule } from '../../hooks/useServerMonitoring';
import { refreshActivity } from '../../stores/activityPolling';
import { useOpenKey } from '../common/useOpenKey';
import { ActivityListItem } from './ActivityListItem';
import { ActivityOverview } from './ActivityOverview';

/** Active keys first, then idle keys by last activity. */
export function ActivityList({ serverId }: { serverId: string }) {
  const store = useAppStore();
  const summaries = useKeySummaries(serverId, 'lastActivity');
  const activity = useCurrentActivity(serverId);
  const rule = useActivityRule(serverId);
  const openKey = useOpenKey(serverId);
  // Without a current poll, no key is known to be idle.
  const inactiveSection = activity === null ? 'lastActivity' : 'idle';

  function renderKey({ item, index }: { item: KeySummary; index: number }) {
    return (
      <ActivityListItem
        accessKey={item.accessKey}
        idleSinceMs={item.idleSinceMs}
        section={item.isActive ? 'activeNow' : inactiveSection}
        recentBytes={activity?.activeKeyById.get(item.accessKey.id)?.recentBytes ?? 0}
        rule={rule}
        isFirst={summaries[index - 1]?.isActive !== item.isActive}
        isLast={summaries[index + 1]?.isActive !== item.isActive}
        onPress={openKey}
      />
    );
  }

  return (
    <ScreenList
      data={summaries}
      keyExtractor={summary => summary.accessKey.id}
      renderItem={renderKey}
      bottomInset={useTabBarInset()}
      onRefresh={() => refreshActivity(store, serverId)}
      ListHeaderComponent={<ActivityOverview serverId={serverId} />}
    />
  );
}

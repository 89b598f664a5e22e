import { useKeyCount, useServerState } from '../../hooks/useAppState';
import { ServerHeader } from '../serverDetail/ServerHeader';
import { KeysPlaceholder } from '../common/KeysPlaceholder';
import { UsageByKeyList } from './UsageByKeyList';
import { WindowedStatistics } from './WindowedStatistics';

function StatisticsContent({ serverId }: { serverId: string }) {
  const keyCount = useKeyCount(serverId);
  const hasExtendedMetrics = useServerState(serverId, entry => entry.hasExtendedMetrics);
  // The key count decides which windows are safe to request.
  if (keyCount === null) {
    return <KeysPlaceholder serverId={serverId} />;
  }
  return hasExtendedMetrics ? (
    <WindowedStatistics serverId={serverId} keyCount={keyCount} />
  ) : (
    <UsageByKeyList serverId={serverId} />
  );
}

export function StatisticsTab({ serverId }: { serverId: string }) {
  return (
    <>
      <ServerHeader serverId={serverId} />
      <StatisticsContent serverId={serverId} />
    </>
  );
}

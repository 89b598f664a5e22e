import { ServerHeader } from '../serverDetail/ServerHeader';
import { ConnectionBanner } from '../common/ConnectionBanner';
import { TabScrollView } from '../common/TabScrollView';
import { ConfigurationRows } from './ConfigurationRows';
import { RemoteSettingsRows } from './RemoteSettingsRows';
import { ServerFacts } from './ServerFacts';

export function ServerSettingsTab({ serverId }: { serverId: string }) {
  return (
    <>
      <ServerHeader serverId={serverId} />
      <TabScrollView serverId={serverId}>
        <ConnectionBanner serverId={serverId} />
        <RemoteSettingsRows serverId={serverId} />
        <ServerFacts serverId={serverId} />
        <ConfigurationRows serverId={serverId} />
      </TabScrollView>
    </>
  );
}

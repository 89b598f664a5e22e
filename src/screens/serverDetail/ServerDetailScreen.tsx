import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useAppState } from '../../hooks/useAppState';
import { useServerRefresh } from '../../hooks/useServerMonitoring';

interface Props {
  children: (serverId: string) => ReactNode;
}

function OpenServer({ serverId, children }: Props & { serverId: string }) {
  useServerRefresh(serverId);
  return <Screen>{children(serverId)}</Screen>;
}

/** Renders the tabs of the current server. It is empty while it closes after a removal. */
export function ServerDetailScreen({ children }: Props) {
  const serverId = useAppState(state => state.settings.currentServerId);
  return serverId === null ? <Screen /> : <OpenServer serverId={serverId}>{children}</OpenServer>;
}

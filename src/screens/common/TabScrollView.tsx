import type { ReactNode } from 'react';
import { useTabBarInset } from '../../components/layout';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAppStore } from '../../hooks/useAppState';
import { refreshServer } from '../../stores/refresh';

/** The content of a server tab: it scrolls clear of the tab bar, and a pull reloads the server. */
export function TabScrollView({ serverId, children }: { serverId: string; children: ReactNode }) {
  const store = useAppStore();
  return (
    <ScreenScrollView
      bottomInset={useTabBarInset()}
      onRefresh={() => refreshServer(store, serverId)}
    >
      {children}
    </ScreenScrollView>
  );
}

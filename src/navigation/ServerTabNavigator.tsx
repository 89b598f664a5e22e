import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { colors } from '../design/tokens';
import { ActivityTab } from '../screens/activity/ActivityTab';
import { KeysTab } from '../screens/keys/KeysTab';
import { ServerDetailScreen } from '../screens/serverDetail/ServerDetailScreen';
import { ServerTabBar } from '../screens/serverDetail/ServerTabBar';
import { ServerSettingsTab } from '../screens/serverSettings/ServerSettingsTab';
import { StatisticsTab } from '../screens/statistics/StatisticsTab';
import type { ServerTabRoutes } from './routes';

const Tab = createBottomTabNavigator<ServerTabRoutes>();

const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.transparent } };

/** Each tab is keyed by server, so that a search or a selection never carries over to another. */
export function ServerTabNavigator() {
  return (
    <ServerDetailScreen>
      {serverId => (
        <Tab.Navigator
          backBehavior="none"
          screenOptions={SCREEN_OPTIONS}
          tabBar={props => <ServerTabBar {...props} />}
        >
          <Tab.Screen name="Keys">
            {() => <KeysTab key={serverId} serverId={serverId} />}
          </Tab.Screen>
          <Tab.Screen name="Activity">
            {() => <ActivityTab key={serverId} serverId={serverId} />}
          </Tab.Screen>
          <Tab.Screen name="Statistics">
            {() => <StatisticsTab key={serverId} serverId={serverId} />}
          </Tab.Screen>
          <Tab.Screen name="ServerSettings">
            {() => <ServerSettingsTab key={serverId} serverId={serverId} />}
          </Tab.Screen>
        </Tab.Navigator>
      )}
    </ServerDetailScreen>
  );
}

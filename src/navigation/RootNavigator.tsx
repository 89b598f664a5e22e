import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { navigationTheme } from '../design/themes';
import { AppSettingsScreen } from '../screens/appSettings/AppSettingsScreen';
import { KeyDetailScreen } from '../screens/keyDetail/KeyDetailScreen';
import { AddServerScreen } from '../screens/serverForm/AddServerScreen';
import { ReplaceConfigurationScreen } from '../screens/serverForm/ReplaceConfigurationScreen';
import { ServerListScreen } from '../screens/serverList/ServerListScreen';
import { NoticeSnackbar } from '../screens/common/NoticeSnackbar';
import type { RootRoutes } from './routes';
import { ServerTabNavigator } from './ServerTabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <>
            {children}
            <NoticeSnackbar />
          </>
        )}
      >
        <Stack.Screen name="ServerList" component={ServerListScreen} />
        <Stack.Screen name="AddServer" component={AddServerScreen} />
        <Stack.Screen name="ReplaceConfiguration" component={ReplaceConfigurationScreen} />
        <Stack.Screen name="ServerDetail" component={ServerTabNavigator} />
        <Stack.Screen name="KeyDetail" component={KeyDetailScreen} />
        <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

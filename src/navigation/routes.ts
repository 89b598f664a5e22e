import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { OperationError } from '../domain/result';

export type RootRoutes = {
  ServerList: undefined;
  AddServer: undefined;
  ReplaceConfiguration: { serverId: string };
  /** Shows the current server of the settings. */
  ServerDetail: undefined;
  /** `followUpError` is why a new key lacks the name or limit that was requested. */
  KeyDetail: { serverId: string; keyId: string; followUpError?: OperationError | null };
  AppSettings: undefined;
};

export type ServerTabRoutes = {
  Keys: undefined;
  Activity: undefined;
  Statistics: undefined;
  ServerSettings: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

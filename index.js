// Provides crypto.getRandomValues for server ids and the storage key.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhonePlatform } from './src/platform/phonePlatform';

const platform = createPhonePlatform();

AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);

import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { AppState, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger as triggerHapticFeedback } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import type { Platform } from '../services/platform';
import NativePinnedHttp from '../specs/NativePinnedHttp';
import { openEncryptedStorage, resetEncryptedStorage } from './encryptedStorage';

const HAPTIC_FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  failure: 'notificationError',
  selection: 'selection',
  destructive: 'impactHeavy',
} as const;

export function createPhonePlatform(): Platform {
  // By default NetInfo probes a third-party host. This must precede every other use of it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    request: (...parameters) => NativePinnedHttp.request(...parameters),
    openStorage: openEncryptedStorage,
    resetStorage: resetEncryptedStorage,
    // `isInternetReachable` is false on censored and local networks where a server is reachable.
    watchConnectivity: listener =>
      NetInfo.addEventListener(state => listener(state.type !== NetInfoStateType.none)),
    watchForeground(listener) {
      // The app is still visible in the "inactive" state, for example under the Control Center.
      const subscription = AppState.addEventListener('change', state =>
        listener(state !== 'background'),
      );
      return () => subscription.remove();
    },
    readClipboard: () => Clipboard.getString(),
    writeClipboard: text => Clipboard.setString(text),
    // The promise can stay pending on iOS, so nothing waits for it.
    shareText: message => void Share.share({ message }),
    triggerHaptic: event => triggerHapticFeedback(HAPTIC_FEEDBACK_TYPES[event]),
    getDeviceLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  };
}

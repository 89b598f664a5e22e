import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RenderErrorBoundary } from './components/RenderErrorBoundary';
import { createPaperTheme } from './design/themes';
import { DEFAULT_SETTINGS, resolveLanguage } from './domain/settings';
import { LocaleProvider } from './hooks/useFormatter';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/startup/CrashScreen';
import { StoreLoader } from './screens/startup/StoreLoader';
import type { Platform } from './services/platform';

export function App({ platform }: { platform: Platform }) {
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(() => createPaperTheme(isMotionReduced), [isMotionReduced]);
  // The screens that appear without a store cannot read the language setting.
  const deviceLanguage = resolveLanguage('system', platform.getDeviceLanguageCodes());

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider theme={paperTheme}>
            <LocaleProvider language={deviceLanguage} unitBase={DEFAULT_SETTINGS.unitBase}>
              <StatusBar barStyle="light-content" />
              <RenderErrorBoundary
                renderFallback={reset => <CrashScreen platform={platform} onRestart={reset} />}
              >
                <StoreLoader platform={platform}>
                  <RootNavigator />
                </StoreLoader>
              </RenderErrorBoundary>
            </LocaleProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

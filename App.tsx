import { useLayoutEffect, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ToastHost } from './src/components';
import { useBackgroundWork } from './src/hooks/useBackgroundWork';
import { DeviceServicesContext } from './src/hooks/useDeviceServices';
import {
  resolveLanguage,
  useAppLanguage,
  usePreferences,
} from './src/hooks/usePreferences';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LaunchScreen } from './src/screens/auth/LaunchScreen';
import type { DeviceServices } from './src/services/deviceServices';
import type { ThemePreference } from './src/store/preferencesSlice';
import { StoreProvider } from './src/store/StoreProvider';
import { darkTokens, lightTokens, ThemeTokensContext } from './src/theme';

const ThemeTokensProvider = ({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>) => {
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeTokensContext value={isDark ? darkTokens : lightTokens}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeTokensContext>
  );
};

const LoadedApp = () => {
  const { theme } = usePreferences();
  const language = useAppLanguage();

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
  useBackgroundWork();

  return (
    <ThemeTokensProvider preference={theme}>
      <RootNavigator />
      <ToastHost />
    </ThemeTokensProvider>
  );
};

export const App = ({ services }: { services: DeviceServices }) => {
  // The crash screen follows the phone's language until the stored one is loaded.
  useLayoutEffect(() => {
    i18n.changeLanguage(
      resolveLanguage('system', services.getLocale().languageTag),
    );
  }, [services]);

  return (
    <DeviceServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={services.initialSafeAreaMetrics}>
          {/* The launch and crash screens cannot read the stored theme. */}
          <ThemeTokensProvider preference="system">
            <ErrorBoundary>
              <StoreProvider fallback={<LaunchScreen />}>
                <LoadedApp />
              </StoreProvider>
            </ErrorBoundary>
          </ThemeTokensProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceServicesContext>
  );
};

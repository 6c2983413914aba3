import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useSession } from '../hooks/useSession';
import { useThemeTokens } from '../theme';
import { MainNavigator } from './MainNavigator';

const CurrentFlow = () => {
  const { session } = useSession();
  return session ? <MainNavigator /> : null;
};

export const RootNavigator = () => {
  const { colors, isDark } = useThemeTokens();
  const navigationTheme = useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <CurrentFlow />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
};

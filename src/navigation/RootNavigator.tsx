import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { SheetHost } from '../components';
import { useOptionalBusiness } from '../hooks/useRecords';
import { useSession } from '../hooks/useSession';
import { BusinessUnavailableScreen } from '../screens/auth/BusinessUnavailableScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useThemeTokens } from '../theme';
import { MainNavigator } from './MainNavigator';
import { SetupNavigator } from './SetupNavigator';

const CurrentFlow = () => {
  const { session } = useSession();
  const business = useOptionalBusiness();

  if (!session) {
    return <SignInScreen />;
  }
  if (!business) {
    return <BusinessUnavailableScreen />;
  }
  return business.setupState === 'complete' ? (
    <MainNavigator />
  ) : (
    <SetupNavigator setupState={business.setupState} />
  );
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
      <SheetHost>
        <CurrentFlow />
      </SheetHost>
    </NavigationContainer>
  );
};

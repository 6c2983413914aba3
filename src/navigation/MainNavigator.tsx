import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { Stack, useScreenOptions } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a signed-in owner who has finished setup. */
export const MainNavigator = () => {
  const screenOptions = useScreenOptions();

  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      {/* Jobs */}

      {/* Clients and services */}

      {/* Payments */}

      {/* Booking */}

      {/* Settings */}
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
    </Stack.Navigator>
  );
};

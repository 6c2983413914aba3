import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { ClientFormScreen } from '../screens/clients/ClientFormScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { MODAL_OPTIONS, Stack, useScreenOptions } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a signed-in owner who has finished setup. */
export const MainNavigator = () => {
  const screenOptions = useScreenOptions();

  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      {/* Jobs */}

      {/* Clients and services */}
      <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
      <Stack.Screen
        name="ClientForm"
        component={ClientFormScreen}
        options={MODAL_OPTIONS}
      />

      {/* Payments */}

      {/* Booking */}

      {/* Settings */}
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
    </Stack.Navigator>
  );
};

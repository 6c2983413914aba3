import { SetupLocationScreen } from '../screens/setup/SetupLocationScreen';
import { SetupLogoScreen } from '../screens/setup/SetupLogoScreen';
import { SetupProfileScreen } from '../screens/setup/SetupProfileScreen';
import { Stack, useScreenOptions } from './stack';

const NEXT_ROUTE_BY_SETUP_STATE = {
  new: 'SetupProfile',
  profile: 'SetupLocation',
  location: 'SetupLogo',
} as const;

interface SetupNavigatorProps {
  setupState: keyof typeof NEXT_ROUTE_BY_SETUP_STATE;
}

/** Opens at the step after the last saved one. */
export const SetupNavigator = ({ setupState }: SetupNavigatorProps) => (
  <Stack.Navigator
    initialRouteName={NEXT_ROUTE_BY_SETUP_STATE[setupState]}
    screenOptions={useScreenOptions()}
  >
    <Stack.Screen name="SetupProfile" component={SetupProfileScreen} />
    <Stack.Screen name="SetupLocation" component={SetupLocationScreen} />
    <Stack.Screen name="SetupLogo" component={SetupLogoScreen} />
  </Stack.Navigator>
);

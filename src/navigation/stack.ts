import {
  createStackNavigator,
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList } from './routes';

export const Stack = createStackNavigator<RootStackParamList>();

/** For a form that slides up and has a close button. */
export const MODAL_OPTIONS: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  // The dismiss gesture would compete with scrolling the form.
  gestureEnabled: false,
};

export const useScreenOptions = (): StackNavigationOptions => ({
  headerShown: false,
  cardStyle: { flex: 1 },
  animation: useReducedMotion() ? 'none' : 'default',
});

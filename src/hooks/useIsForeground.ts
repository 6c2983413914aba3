import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = (listener: () => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** iOS reports `inactive` during system prompts and the app switcher; that is still foreground. */
const isForeground = () => AppState.currentState !== 'background';

export const useIsForeground = (): boolean =>
  useSyncExternalStore(subscribeToAppState, isForeground);

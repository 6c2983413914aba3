import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onActive` whenever the user returns from another app, such as a browser or the store. */
export const useAppActivation = (onActive: () => void): void => {
  const handleActivation = useEffectEvent(onActive);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handleActivation();
      }
    });
    return () => subscription.remove();
  }, []);
};

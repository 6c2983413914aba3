import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDeviceServices } from './useDeviceServices';

/** Stops the display from dimming while the calling component is on the focused screen. */
export const useKeepAwake = (): void => {
  const { keepAwake } = useDeviceServices();

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );
};

import { useEffect, useState } from 'react';

import {
  getDeviceState,
  subscribeToDeviceState,
  type DeviceState,
} from '../device/deviceState';

export const useDeviceState = (): DeviceState => {
  const [state, setState] = useState(getDeviceState);
  useEffect(() => subscribeToDeviceState(() => setState(getDeviceState())), []);
  return state;
};

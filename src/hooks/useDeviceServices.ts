import { createContext, useContext } from 'react';

import type { DeviceServices } from '../services/deviceServices';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export const useDeviceServices = (): DeviceServices => {
  const services = useContext(DeviceServicesContext);
  if (!services) {
    throw new Error('useDeviceServices requires a DeviceServicesContext');
  }
  return services;
};

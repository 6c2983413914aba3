import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useDeviceServices } from '../hooks/useDeviceServices';
import { createStore, type AppStore } from './createStore';

interface Props {
  /** Shown until the stored state is loaded. */
  fallback?: ReactNode;
  children: ReactNode;
}

export const StoreProvider = ({ fallback = null, children }: Props) => {
  const services = useDeviceServices();
  const [store, setStore] = useState<AppStore | null>(null);
  const [loadError, setLoadError] = useState<Error | null>(null);

  useEffect(() => {
    createStore(services).then(setStore, setLoadError);
  }, [services]);

  // Starting with empty state would overwrite the queue that could not be read.
  if (loadError) {
    throw loadError;
  }
  return store ? <Provider store={store}>{children}</Provider> : fallback;
};

import { configureStore } from '@reduxjs/toolkit';

import { createApiClient } from '../services/api/apiClient';
import type { DeviceServices } from '../services/deviceServices';
import { createSessionTransport } from '../services/sync/sessionTransport';
import { createSyncEngine } from '../services/sync/syncEngine';
import { connectivityChanged } from './connectionSlice';
import { createPersistence } from './persistence/persistence';
import { queryApi } from './queryApi';
import { rootReducer } from './rootReducer';
import { restoreState } from './sessionThunks';
import type { StoreAccess, StoreContext } from './types';

/** Resolves once the preferences, the session and the user's stored data are loaded. */
export const createStore = async (services: DeviceServices) => {
  const access: StoreAccess = {
    getState: () => store.getState(),
    dispatch: action => store.dispatch(action),
  };
  const transport = createSessionTransport(services, access);
  const persistence = createPersistence(services.storage, access);
  const context: StoreContext = {
    services,
    transport,
    api: createApiClient(transport),
    persistence,
    syncEngine: createSyncEngine(transport, access),
  };

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queryApi.middleware),
  });

  await store.dispatch(restoreState());
  store.subscribe(persistence.saveInBackground);
  services.connectivity.subscribe(isConnected =>
    store.dispatch(connectivityChanged(isConnected)),
  );
  return store;
};

export type AppStore = Awaited<ReturnType<typeof createStore>>;

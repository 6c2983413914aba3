import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiClient, Transport } from '../services/api/apiClient';
import type { DeviceServices } from '../services/deviceServices';
import type { SyncEngine } from '../services/sync/syncEngine';
import type { Persistence } from './persistence/persistence';
import type { RootState } from './rootReducer';

/** What thunks receive as their third argument. */
export interface StoreContext {
  services: DeviceServices;
  transport: Transport;
  api: ApiClient;
  persistence: Persistence;
  syncEngine: SyncEngine;
}

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;

/** The part of the store that services use. */
export interface StoreAccess {
  getState(): RootState;
  dispatch(action: UnknownAction): void;
}

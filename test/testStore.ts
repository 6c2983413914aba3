import type { SyncResponse } from '../src/services/api/models';
import type { DeviceServices } from '../src/services/deviceServices';
import { createStore, type AppStore } from '../src/store/createStore';
import { changesPulled } from '../src/store/recordsReducer';
import { signIn } from '../src/store/sessionThunks';
import { buildSyncResponse } from './factories';

export const signInAs = (store: AppStore, userId: string) =>
  store.dispatch(
    signIn({
      token: `token-of-${userId}`,
      userId,
      businessId: `business-of-${userId}`,
      destination: `${userId}@example.com`,
    }),
  );

export const waitUntilStored = (store: AppStore) =>
  store.dispatch((_dispatch, _getState, { persistence }) => persistence.save());

/** Returns the store of `user-1`, who has synced `records` and stored them on the phone. */
export const createSignedInStore = async (
  services: DeviceServices,
  records: Partial<SyncResponse> = {},
): Promise<AppStore> => {
  const store = await createStore(services);
  await signInAs(store, 'user-1');
  store.dispatch(changesPulled(buildSyncResponse(records)));
  await waitUntilStored(store);
  return store;
};

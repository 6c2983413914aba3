import type { KeyValueStorage } from '../../services/deviceServices';
import type { Account, UserState } from '../accountLoaded';
import { emptyDrafts } from '../draftsSlice';
import type { PreferencesState } from '../preferencesSlice';
import type { RootState } from '../rootReducer';
import type { StoreAccess } from '../types';
import { getChangedCacheEntries, loadCache } from './cache';
import {
  ACCOUNT_KEY,
  getDraftsKey,
  getQueueKey,
  getUserPrefix,
  PREFERENCES_KEY,
} from './storageKeys';

interface DeviceState {
  preferences: Partial<PreferencesState>;
  account: Account | null;
}

export interface Persistence {
  loadDeviceState(): Promise<DeviceState>;
  loadUserState(userId: string, now: number): Promise<UserState>;
  /** Records that the store's per-user state is what loadUserState returned. */
  markUserStateSaved(): void;
  /** Writes everything that changed in one transaction. Rejects if the storage does. */
  save(): Promise<void>;
  /** Like save, but a failed write is left for the next one to repeat. */
  saveInBackground(): void;
  removeUserState(userId: string): Promise<void>;
}

const getChangedUserEntries = (
  userId: string,
  saved: UserState,
  current: UserState,
): Record<string, unknown> => ({
  ...getChangedCacheEntries(userId, saved.records, current.records),
  ...(saved.queue !== current.queue && {
    [getQueueKey(userId)]: current.queue,
  }),
  ...(saved.drafts !== current.drafts && {
    [getDraftsKey(userId)]: current.drafts,
  }),
});

export const createPersistence = (
  storage: KeyValueStorage,
  { getState }: StoreAccess,
): Persistence => {
  let savedDeviceState: DeviceState = { preferences: {}, account: null };
  let savedUserState: UserState | null = null;
  let lastWrite = Promise.resolve();

  const readJson = async <Value>(key: string, fallback: Value) => {
    const text = (await storage.getMany([key]))[key];
    return text ? (JSON.parse(text) as Value) : fallback;
  };

  const getChangedEntries = (state: RootState): Record<string, unknown> => {
    const { account } = state.session;
    return {
      ...(savedDeviceState.preferences !== state.preferences && {
        [PREFERENCES_KEY]: state.preferences,
      }),
      ...(savedDeviceState.account !== account && { [ACCOUNT_KEY]: account }),
      ...(account &&
        savedUserState &&
        getChangedUserEntries(account.userId, savedUserState, state)),
    };
  };

  const writeChanges = async () => {
    const state = getState();
    const entries = Object.entries(getChangedEntries(state));
    if (entries.length === 0) {
      return;
    }
    const previousUserState = savedUserState;
    await storage.setMany(
      Object.fromEntries(
        entries.map(([key, value]) => [key, JSON.stringify(value)]),
      ),
    );
    savedDeviceState = {
      preferences: state.preferences,
      account: state.session.account,
    };
    // Another account may have been loaded during the write.
    if (savedUserState === previousUserState) {
      savedUserState = state;
    }
  };

  const save = () => {
    lastWrite = lastWrite.then(writeChanges, writeChanges);
    return lastWrite;
  };

  return {
    save,
    saveInBackground() {
      save().catch(() => {});
    },
    async loadDeviceState() {
      return {
        preferences: await readJson(PREFERENCES_KEY, {}),
        account: await readJson<Account | null>(ACCOUNT_KEY, null),
      };
    },
    async loadUserState(userId, now) {
      return {
        records: await loadCache(storage, userId, now),
        queue: await readJson(getQueueKey(userId), []),
        drafts: await readJson(getDraftsKey(userId), emptyDrafts),
      };
    },
    markUserStateSaved() {
      savedUserState = getState();
    },
    async removeUserState(userId) {
      await save();
      const keys = await storage.getAllKeys();
      await storage.removeMany(
        keys.filter(key => key.startsWith(getUserPrefix(userId))),
      );
    },
  };
};

import type * as Keychain from 'react-native-keychain';

import { createSecureStorage } from './secureStorage';

const setUpStorage = (canWrite = true) => {
  const entries = new Map<string | undefined, { password: string }>();
  const keychain = {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }: Keychain.GetOptions) =>
      entries.get(service) ?? false,
    setGenericPassword: async (
      _userName: string,
      password: string,
      { service }: Keychain.SetOptions,
    ) => canWrite && entries.set(service, { password }),
    resetGenericPassword: async ({ service }: Keychain.BaseOptions) =>
      entries.delete(service),
  };
  return createSecureStorage(keychain as unknown as typeof Keychain);
};

test('a written secret is read back', async () => {
  const storage = setUpStorage();

  await storage.write('token');

  expect(await storage.read()).toBe('token');
});

test('a cleared secret reads as null', async () => {
  const storage = setUpStorage();
  await storage.write('token');

  await storage.clear();

  expect(await storage.read()).toBeNull();
});

test('a write that the keychain declines rejects', async () => {
  await expect(setUpStorage(false).write('token')).rejects.toThrow('failed');
});

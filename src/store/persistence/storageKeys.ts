export const PREFERENCES_KEY = 'preferences';
export const ACCOUNT_KEY = 'account';

export const getUserPrefix = (userId: string): string => `user:${userId}:`;

export const getCachePrefix = (userId: string): string =>
  `${getUserPrefix(userId)}cache:`;

/** The queue and the drafts cannot be fetched again: a new version must migrate the old key. */
export const getQueueKey = (userId: string): string =>
  `${getUserPrefix(userId)}queue:v1`;

export const getDraftsKey = (userId: string): string =>
  `${getUserPrefix(userId)}drafts:v1`;

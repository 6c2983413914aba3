import { createAction } from '@reduxjs/toolkit';

import type { Schemas } from '../services/api/models';
import type { DraftsState } from './draftsSlice';
import type { Mutation } from './queueSlice';
import type { RecordsState } from './recordsReducer';

export type Account = Schemas['SessionResponse'];

/** The state that belongs to one user and is stored under that user's keys. */
export interface UserState {
  records: RecordsState;
  queue: Mutation[];
  drafts: DraftsState;
}

/** Replaces all per-user state in one step, so that two accounts never mix. */
export const accountLoaded = createAction<
  UserState & {
    account: Account;
    token: string | null;
    /** True when the user of an expired session signs in again. */
    isSameUser: boolean;
  }
>('accountLoaded');

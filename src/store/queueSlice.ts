import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiFailure } from '../services/api/errors';
import type { JobCreate, JobPatch, SeriesScope } from '../services/api/models';
import { accountLoaded } from './accountLoaded';
import { changesPulled } from './recordsReducer';
import { removeSupersededEdits } from './supersededEdits';

export type JobChange = { jobId: string } & (
  | { type: 'create'; body: JobCreate }
  | { type: 'update'; body: JobPatch }
  | { type: 'delete'; scope: SeriesScope }
);

export type Mutation = JobChange & {
  /** The Idempotency-Key of every attempt. */
  key: string;
  /** Identifies the job to the user, also after the server has deleted it. */
  summary: { clientName: string; start: string } | null;
  /** An accepted mutation stays applied on the phone until a pull has delivered its result. */
  status: 'pending' | 'accepted' | 'refused';
  refusal: ApiFailure | null;
};

export const queueSlice = createSlice({
  name: 'queue',
  initialState: [] as Mutation[],
  reducers: {
    mutationQueued(state, { payload }: PayloadAction<Mutation>) {
      state.push(payload);
    },
    mutationAccepted: (state, { payload: key }: PayloadAction<string>) =>
      removeSupersededEdits(
        state.map(entry =>
          entry.key === key ? { ...entry, status: 'accepted' } : entry,
        ),
        ['accepted'],
      ),
    /** The job's later mutations build on the refused one, so they are refused with it. */
    mutationRefused(
      state,
      { payload }: PayloadAction<{ jobId: string; refusal: ApiFailure }>,
    ) {
      for (const entry of state) {
        if (entry.jobId === payload.jobId && entry.status === 'pending') {
          entry.status = 'refused';
          entry.refusal = payload.refusal;
        }
      }
    },
    mutationWithdrawn: (state, { payload: key }: PayloadAction<string>) =>
      state.filter(entry => entry.key !== key),
    /** A later edit that is still pending may have reached the server, so it also supersedes. */
    refusalsRetried: (state, { payload: jobId }: PayloadAction<string>) =>
      removeSupersededEdits(state, ['accepted', 'pending']).map(entry =>
        entry.jobId === jobId && entry.status === 'refused'
          ? { ...entry, status: 'pending', refusal: null }
          : entry,
      ),
    refusalsDismissed: (state, { payload: jobId }: PayloadAction<string>) =>
      state.filter(
        entry => entry.jobId !== jobId || entry.status !== 'refused',
      ),
  },
  extraReducers: builder =>
    builder
      .addCase(accountLoaded, (_, { payload }) => payload.queue)
      // Pushes and pulls never overlap, so a pull contains every mutation accepted before it.
      .addCase(changesPulled, state =>
        state.some(entry => entry.status === 'accepted')
          ? state.filter(entry => entry.status !== 'accepted')
          : state,
      ),
});

export const {
  mutationQueued,
  mutationAccepted,
  mutationRefused,
  mutationWithdrawn,
  refusalsRetried,
  refusalsDismissed,
} = queueSlice.actions;

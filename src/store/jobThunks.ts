/** The one write path for jobs: store the mutation, send it, and report a prompt refusal inline. */
import { nanoid } from '@reduxjs/toolkit';

import { STORAGE_FAILURE, type ApiFailure } from '../services/api/errors';
import type { JobCreate, JobPatch, SeriesScope } from '../services/api/models';
import { copyJson } from '../utils/json';
import { toIsoString } from '../utils/time';
import { selectJobsById } from './jobSelectors';
import {
  mutationQueued,
  mutationWithdrawn,
  refusalsRetried,
  type JobChange,
  type Mutation,
} from './queueSlice';
import type { RootState } from './rootReducer';
import type { AppThunk } from './types';

type JobWriteResult =
  | { status: 'saved' | 'queued'; jobId: string }
  | { status: 'refused'; error: ApiFailure };

type JobThunk = AppThunk<Promise<JobWriteResult>>;

const summarizeJob = (state: RootState, change: JobChange) => {
  if (change.type === 'create') {
    const { clientId, start } = change.body;
    return { clientName: state.records.clients[clientId]?.name ?? '', start };
  }
  const job = selectJobsById(state)[change.jobId];
  return job ? { clientName: job.clientName, start: job.start } : null;
};

const submitChange =
  (change: JobChange): JobThunk =>
  async (dispatch, getState, { persistence, syncEngine }) => {
    const key = nanoid();
    const mutation: Mutation = {
      // The store freezes its state, and the caller's form may still mutate these objects.
      ...copyJson(change),
      key,
      summary: summarizeJob(getState(), change),
      status: 'pending',
      refusal: null,
    };

    const removeInlineMark = syncEngine.markInline(key);
    dispatch(mutationQueued(mutation));
    try {
      await persistence.save();
    } catch {
      removeInlineMark();
      dispatch(mutationWithdrawn(key));
      return { status: 'refused', error: STORAGE_FAILURE };
    }
    await syncEngine.synchronizeBriefly();
    removeInlineMark();

    const entry = getState().queue.find(queued => queued.key === key);
    if (entry?.refusal) {
      dispatch(mutationWithdrawn(key));
      return { status: 'refused', error: entry.refusal };
    }
    const status = entry?.status === 'pending' ? 'queued' : 'saved';
    return { status, jobId: change.jobId };
  };

export const createJob = (body: JobCreate): JobThunk =>
  submitChange({ type: 'create', jobId: body.id ?? nanoid(), body });

export const updateJob =
  (jobId: string, patch: JobPatch): JobThunk =>
  (dispatch, _getState, { services }) => {
    const body = patch.status
      ? { statusChangedAt: toIsoString(services.clock.now()), ...patch }
      : patch;
    return dispatch(submitChange({ type: 'update', jobId, body }));
  };

export const deleteJob = (
  jobId: string,
  { scope = 'this' }: { scope?: SeriesScope } = {},
): JobThunk => submitChange({ type: 'delete', jobId, scope });

export const retryRefusedEdits =
  (jobId: string): AppThunk =>
  (dispatch, _getState, { syncEngine }) => {
    dispatch(refusalsRetried(jobId));
    return syncEngine.synchronizeBriefly();
  };

import { createSelector } from '@reduxjs/toolkit';

import { toMilliseconds } from '../utils/time';
import type { RootState } from './rootReducer';

export const selectBusiness = (state: RootState) => state.records.business;

export const selectTimezone = (state: RootState): string =>
  state.records.business?.timezone ?? 'UTC';

export const selectServices = createSelector(
  [(state: RootState) => state.records.services],
  table =>
    Object.values(table).sort(
      (a, b) => toMilliseconds(a.createdAt) - toMilliseconds(b.createdAt),
    ),
);

export const selectClients = createSelector(
  [(state: RootState) => state.records.clients],
  table => Object.values(table),
);

export const selectPayments = createSelector(
  [(state: RootState) => state.records.payments],
  table =>
    Object.values(table).sort(
      (a, b) => toMilliseconds(b.createdAt) - toMilliseconds(a.createdAt),
    ),
);

export const selectTimeBlocks = createSelector(
  [(state: RootState) => state.records.timeBlocks],
  table =>
    Object.values(table).sort(
      (a, b) => toMilliseconds(a.start) - toMilliseconds(b.start),
    ),
);

import { combineSlices } from '@reduxjs/toolkit';

import { alertsSlice } from './alertsSlice';
import { connectionSlice } from './connectionSlice';
import { draftsSlice } from './draftsSlice';
import { preferencesSlice } from './preferencesSlice';
import { queryApi } from './queryApi';
import { queueSlice } from './queueSlice';
import { recordsReducer } from './recordsReducer';
import { sessionSlice } from './sessionSlice';

export const rootReducer = combineSlices(
  alertsSlice,
  connectionSlice,
  draftsSlice,
  preferencesSlice,
  queryApi,
  queueSlice,
  sessionSlice,
  { records: recordsReducer },
);

export type RootState = ReturnType<typeof rootReducer>;

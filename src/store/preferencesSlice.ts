import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../services/api/models';

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Language;

export interface PreferencesState {
  theme: ThemePreference;
  language: LanguagePreference;
}

const initialState: PreferencesState = { theme: 'system', language: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<PreferencesState>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

import type { Language } from '../services/api/models';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  preferencesChanged,
  type LanguagePreference,
  type ThemePreference,
} from '../store/preferencesSlice';
import { useDeviceServices } from './useDeviceServices';

export const usePreferences = () => {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  return {
    ...preferences,
    setTheme: (theme: ThemePreference) => {
      dispatch(preferencesChanged({ theme }));
    },
    setLanguage: (language: LanguagePreference) => {
      dispatch(preferencesChanged({ language }));
    },
  };
};

/** Returns the chosen language, else the phone's, else English. */
export const resolveLanguage = (
  preference: LanguagePreference,
  deviceLanguageTag: string,
): Language => {
  if (preference !== 'system') {
    return preference;
  }
  return /^es\b/.test(deviceLanguageTag) ? 'es' : 'en';
};

export const useAppLanguage = (): Language => {
  const services = useDeviceServices();
  const preference = useAppSelector(state => state.preferences.language);
  return resolveLanguage(preference, services.getLocale().languageTag);
};

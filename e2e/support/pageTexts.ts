import { readFileSync } from 'node:fs';

import type { Language } from '../../src/services/api/models';

const LOCALES_DIRECTORY = 'server/vanward/i18n/locales';

export const BROWSER_LOCALES = [
  { language: 'en', locale: 'en-US' },
  { language: 'es', locale: 'es-UY' },
] as const;

/** Returns a text of the public pages, up to its first placeholder. */
export const getPageText = (
  language: Language,
  namespace: string,
  key: string,
): string => {
  const path = `${LOCALES_DIRECTORY}/${language}/${namespace}.json`;
  const texts: Record<string, string> = JSON.parse(readFileSync(path, 'utf8'));
  if (!texts[key]) {
    throw new Error(`${path} has no key ${key}`);
  }
  return texts[key].replace(/\s*\{.*/, '');
};

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '../services/api/errors';

/** Returns a function that words a failure for the user. An unknown code gets a general text. */
export const useErrorMessage = () => {
  const { t } = useTranslation();
  return useCallback(
    ({ code, params }: Pick<ApiFailure, 'code' | 'params'>): string =>
      t(`errors.${code}`, {
        defaultValue: t('errors.general'),
        replace: params,
      }),
    [t],
  );
};

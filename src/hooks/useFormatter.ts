import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectBusiness } from '../store/recordSelectors';
import { createFormatter, type Formatter } from '../utils/formatter';
import { isJsonEqual } from '../utils/json';
import { useDeviceServices } from './useDeviceServices';
import { useAppLanguage } from './usePreferences';

/** Intl formats are slow to construct, so all components share one formatter. */
const getSharedFormatter = lruMemoize(createFormatter, isJsonEqual);

/** Formats in the business's time zone and currency, by the phone's regional settings. */
export const useFormatter = (): Formatter => {
  const services = useDeviceServices();
  const business = useAppSelector(selectBusiness);
  const language = useAppLanguage();

  return useMemo(() => {
    const locale = services.getLocale();
    return getSharedFormatter({
      timezone: business?.timezone ?? 'UTC',
      currency: business?.currency ?? 'USD',
      phoneCountry: business?.country ?? locale.country,
      language,
      locale,
    });
  }, [business, language, services]);
};

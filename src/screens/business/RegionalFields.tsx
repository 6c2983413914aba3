import { useMemo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, ChoiceField, Columns } from '../../components';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useAppLanguage } from '../../hooks/usePreferences';
import { useBusiness } from '../../hooks/useRecords';
import {
  listCurrencyChoices,
  listTimezoneChoices,
} from '../../i18n/regionalChoices';
import type { BusinessFormValues } from './useBusinessForm';

/** The time zone and the currency. */
export const RegionalFields = ({
  control,
}: {
  control: Control<BusinessFormValues>;
}) => {
  const { t } = useTranslation();
  const { clock } = useDeviceServices();
  const language = useAppLanguage();
  const business = useBusiness();
  const { field: timezone } = useController({ control, name: 'timezone' });
  const { field: currency } = useController({ control, name: 'currency' });

  const timezones = useMemo(
    () => listTimezoneChoices(language, timezone.value, clock.now()),
    [language, timezone.value, clock],
  );
  const isCurrencyChanged =
    business.setupState === 'complete' && currency.value !== business.currency;

  return (
    <>
      <Columns minColumnWidth={150}>
        <ChoiceField
          isSearchable
          icon="earth"
          label={t('business.timezone')}
          options={timezones}
          value={timezone.value}
          onChange={timezone.onChange}
        />
        <ChoiceField
          isSearchable
          icon={business.isCurrencyLocked ? 'lock-outline' : 'cash'}
          label={t('business.currency')}
          options={listCurrencyChoices(language)}
          value={currency.value}
          onChange={currency.onChange}
          isDisabled={business.isCurrencyLocked}
        />
      </Columns>
      {(business.isCurrencyLocked || isCurrencyChanged) && (
        <AppText variant="detail" color="textSecondary">
          {t(
            business.isCurrencyLocked
              ? 'errors.currency_locked'
              : 'business.pricesNotConverted',
          )}
        </AppText>
      )}
    </>
  );
};

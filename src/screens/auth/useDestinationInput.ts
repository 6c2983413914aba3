import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { useState } from 'react';

import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useAppSelector } from '../../store/hooks';

export interface DestinationValues {
  method: 'phone' | 'email';
  country: CountryCode;
  phone: string;
  email: string;
}

export interface DestinationInput extends DestinationValues {
  update(changes: Partial<DestinationValues>): void;
}

/** Moves the country code of a complete international number into `country`. */
export const splitPhoneInput = (text: string): Partial<DestinationValues> => {
  const phone = parsePhoneNumberFromString(text);
  return phone?.country && phone.isValid()
    ? { country: phone.country, phone: phone.formatNational() }
    : { phone: text };
};

/** Starts with the phone's region, or with the destination of an expired session. */
export const useDestinationInput = (): DestinationInput => {
  const services = useDeviceServices();
  const lastDestination = useAppSelector(
    state => state.session.account?.destination ?? '',
  );

  const [values, setValues] = useState((): DestinationValues => {
    const { country } = services.getLocale();
    const emptyValues = {
      country: isSupportedCountry(country) ? country : 'US',
      phone: '',
      email: '',
    };
    return lastDestination.includes('@')
      ? { ...emptyValues, method: 'email', email: lastDestination }
      : {
          ...emptyValues,
          method: 'phone',
          ...splitPhoneInput(lastDestination),
        };
  });

  return {
    ...values,
    update: changes => setValues(current => ({ ...current, ...changes })),
  };
};

import type { Control, FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, FormField } from '../../components';
import type { ServiceFormValues } from './serviceFormValues';

interface MinutesFieldProps {
  control: Control<ServiceFormValues>;
  name: FieldPathByValue<ServiceFormValues, string>;
  label: string;
  hint?: string;
  /** With 0, the field may be blank. */
  min: number;
  max: number;
}

export const MinutesField = ({
  min,
  max,
  ...fieldProps
}: MinutesFieldProps) => {
  const { t } = useTranslation();

  const validateText = (text: string = '') =>
    (/^\d*$/.test(text.trim()) && Number(text) >= min && Number(text) <= max) ||
    t('services.form.minutesInvalid', { min, max });

  return (
    <FormField
      {...fieldProps}
      rules={{ validate: validateText }}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      placeholder="0"
      trailing={
        <AppText color="textSecondary">{t('services.form.minutes')}</AppText>
      }
    />
  );
};

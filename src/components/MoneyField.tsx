import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../hooks/useFormatter';
import { AppText } from './AppText';
import { FormField, type FormFieldProps } from './FormField';

const EXAMPLE_AMOUNT_CENTS = 12050;

interface MoneyFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends Omit<FormFieldProps<Values, Name>, 'rules'> {
  isOptional?: boolean;
  /** Returns true, or the error text for a well-formed amount. */
  validateAmount?: (amountCents: number) => true | string;
}

/** The form value is the typed text. `parseMoney` converts it once the form is valid. */
export const MoneyField = <
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  isOptional = false,
  validateAmount = () => true,
  ...fieldProps
}: MoneyFieldProps<Values, Name>) => {
  const { t } = useTranslation();
  const { parseMoney, formatMoneyInput, currencySymbol, currencyDecimals } =
    useFormatter();

  const validateText = (text: string = '') => {
    if (!text.trim()) {
      return isOptional || t('common.amountRequired');
    }
    const amountCents = parseMoney(text);
    return amountCents === null
      ? t('common.amountInvalid', {
          example: formatMoneyInput(EXAMPLE_AMOUNT_CENTS),
        })
      : validateAmount(amountCents);
  };

  return (
    <FormField
      keyboardType={currencyDecimals > 0 ? 'decimal-pad' : 'number-pad'}
      returnKeyType="done"
      selectTextOnFocus
      placeholder={formatMoneyInput(0)}
      leading={<AppText color="textSecondary">{currencySymbol}</AppText>}
      {...fieldProps}
      rules={{ validate: validateText }}
    />
  );
};

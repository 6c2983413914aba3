import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { joinDetails } from '../DetailText';
import { SelectField } from '../SelectField';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import {
  findAddressError,
  isApproximate,
  toAddress,
  toAddressInput,
  type AddressInput,
  type AddressSuggestion,
} from './addressInput';
import { AddressSearch } from './AddressSearch';
import { AddressSheetContent } from './AddressSheetContent';

const MAX_UNIT_LENGTH = 60;

interface AddressFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, AddressInput>;
  label: string;
  /** Use `sheet` low in a form, where the keyboard would cover inline suggestions. */
  variant?: 'inline' | 'sheet';
  isOptional?: boolean;
  isLabelHidden?: boolean;
  isUnitHidden?: boolean;
  hint?: string;
  autoFocus?: boolean;
  onSelect?: (suggestion: AddressSuggestion) => void;
}

/** An address search bound to a react-hook-form form. Text without a chosen match is invalid. */
export const AddressField = <Values extends FieldValues>({
  control,
  name,
  label,
  variant = 'inline',
  isOptional = false,
  isLabelHidden,
  isUnitHidden = false,
  hint,
  autoFocus,
  onSelect,
}: AddressFieldProps<Values>) => {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value: AddressInput) => {
        const errorKey = findAddressError(value, isOptional);
        return errorKey ? t(`address.${errorKey}`) : true;
      },
    },
  });
  const input: AddressInput = field.value;
  const { address } = input;
  const error = fieldState.error?.message;

  const addressDetails = joinDetails([
    address?.locality,
    address && isApproximate(address) && t('address.approximateLocation'),
  ]);
  const hasUnchosenText = findAddressError(input, true) !== null;

  const searchProps = {
    label,
    input,
    onChangeQuery: (query: string) => field.onChange({ query, address: null }),
    onSelect: (suggestion: AddressSuggestion) => {
      Keyboard.dismiss();
      setIsSheetOpen(false);
      field.onChange(toAddressInput(toAddress(suggestion)));
      onSelect?.(suggestion);
    },
  };

  return (
    <View style={styles.stack}>
      {variant === 'inline' ? (
        <AddressSearch
          {...searchProps}
          inputRef={field.ref}
          isLabelHidden={isLabelHidden}
          autoFocus={autoFocus}
          hint={addressDetails || (hasUnchosenText ? undefined : hint)}
          error={error}
        />
      ) : (
        <SelectField
          label={label}
          icon="map-marker-outline"
          value={input.query}
          placeholder={t('address.placeholder')}
          hint={
            hasUnchosenText ? t('address.notChosenYet') : addressDetails || hint
          }
          error={error}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {address && !isUnitHidden && (
        <TextField
          label={t('address.unit')}
          value={address.unit ?? ''}
          maxLength={MAX_UNIT_LENGTH}
          autoCorrect={false}
          // Not autoComplete="address-line2", which React Native maps to the city on Android.
          textContentType="streetAddressLine2"
          returnKeyType="done"
          onChangeText={unit =>
            field.onChange(toAddressInput({ ...address, unit: unit || null }))
          }
        />
      )}
      <Sheet
        isFullHeight
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
      >
        <AddressSheetContent {...searchProps} hint={addressDetails} />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});

import { useState } from 'react';

import type { Choice } from './ChoiceRow';
import { ChoiceSheet } from './ChoiceSheet';
import { SelectField, type SelectFieldProps } from './SelectField';

interface ChoiceFieldProps<Value> extends Omit<
  SelectFieldProps,
  'value' | 'onPress'
> {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isSearchable?: boolean;
}

/** A SelectField that opens a ChoiceSheet. */
export const ChoiceField = <Value,>({
  options,
  value,
  onChange,
  isSearchable,
  ...fieldProps
}: ChoiceFieldProps<Value>) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        isSearchable={isSearchable}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends Omit<TextFieldProps, 'value' | 'defaultValue' | 'ref'> {
  control: Control<Values>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
}

/** A TextField bound to a string value of a react-hook-form form. */
export const FormField = <
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  rules,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormFieldProps<Values, Name>) => {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message ?? error}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
};

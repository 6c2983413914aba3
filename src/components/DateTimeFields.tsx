import { useState } from 'react';

import { useDeviceServices } from '../hooks/useDeviceServices';
import { useFormatter } from '../hooks/useFormatter';
import { SelectField, type SelectFieldProps } from './SelectField';

interface DateTimeFieldProps extends Omit<
  SelectFieldProps,
  'value' | 'onPress'
> {
  value: string;
  onChange: (value: string) => void;
}

interface PickerFieldProps extends DateTimeFieldProps {
  mode: 'date' | 'time';
  text: string;
}

const PickerField = ({
  mode,
  text,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps) => {
  const { DateTimePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={text}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          onCancel={() => setIsOpen(false)}
          onConfirm={pickedValue => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
};

/** `value` is `YYYY-MM-DD`. */
export const DateField = (props: DateTimeFieldProps) => {
  const { formatDate } = useFormatter();
  return (
    <PickerField
      mode="date"
      icon="calendar-blank-outline"
      text={formatDate(props.value)}
      {...props}
    />
  );
};

/** `value` is `HH:mm`. */
export const TimeField = (props: DateTimeFieldProps) => {
  const { formatClockTime } = useFormatter();
  return (
    <PickerField
      mode="time"
      icon="clock-outline"
      text={formatClockTime(props.value)}
      {...props}
    />
  );
};

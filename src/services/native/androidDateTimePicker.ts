import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { useDeviceServices } from '../../hooks/useDeviceServices';
import type { DateTimePickerProps } from '../deviceServices';
import { formatPickerValue, parsePickerValue } from './pickerValues';

export const createAndroidDateTimePicker = (
  dialog: typeof DateTimePickerAndroid,
) =>
  function AndroidDateTimePicker({
    mode,
    value,
    onConfirm,
    onCancel,
  }: DateTimePickerProps) {
    const is24Hour = useDeviceServices().getLocale().uses24HourClock;
    // Opening the dialog again for a new callback would reset the user's selection.
    const handleConfirm = useEffectEvent(onConfirm);
    const handleCancel = useEffectEvent(onCancel);

    useEffect(() => {
      dialog.open({
        mode,
        is24Hour,
        value: parsePickerValue(mode, value),
        onValueChange: (_event, date) =>
          handleConfirm(formatPickerValue(mode, date)),
        onDismiss: () => handleCancel(),
        onError: () => handleCancel(),
      });
      return () => {
        dialog.dismiss(mode);
      };
    }, [mode, value, is24Hour]);

    return null;
  };

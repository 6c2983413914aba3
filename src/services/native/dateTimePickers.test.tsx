import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithStore } from '../../../test/render';
import { createAndroidDateTimePicker } from './androidDateTimePicker';
import { createIosDateTimePicker } from './iosDateTimePicker';
import { formatPickerValue, parsePickerValue } from './pickerValues';

const createProps = () => ({
  mode: 'time' as const,
  value: '09:30',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
});
const SELECTED_TIME = new Date(2010, 5, 15, 14, 45);

test.each([
  ['date', '2027-03-14'],
  ['time', '00:00'],
  ['time', '02:30'],
] as const)('the %s %s survives conversion to a Date', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

describe('on Android', () => {
  const openPicker = async () => {
    const dialog = { open: jest.fn(), dismiss: jest.fn() };
    const Picker = createAndroidDateTimePicker(dialog);
    const props = createProps();
    await renderWithStore(<Picker {...props} />);
    return { Picker, dialog, props };
  };

  test('the selection is confirmed as a wall-clock string', async () => {
    const { dialog, props } = await openPicker();

    dialog.open.mock.lastCall[0].onValueChange({}, SELECTED_TIME);

    expect(props.onConfirm).toHaveBeenCalledWith('14:45');
  });

  test('new callbacks do not reopen the dialog', async () => {
    const { Picker, dialog } = await openPicker();

    screen.rerender(<Picker {...createProps()} />);

    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  test('unmounting dismisses the dialog', async () => {
    const { dialog } = await openPicker();

    screen.unmount();

    expect(dialog.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  const selectTime = async () => {
    const NativePicker = jest.fn((_props: IOSNativeProps) => null);
    const Picker = createIosDateTimePicker(NativePicker);
    const props = createProps();
    await renderWithStore(<Picker {...props} />);
    const nativeProps = NativePicker.mock.lastCall![0];
    const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
    act(() => nativeProps.onValueChange!(event, SELECTED_TIME));
    return props;
  };

  test('Done confirms the selection', async () => {
    const { onConfirm } = await selectTime();

    fireEvent.press(screen.getByText('Done'));

    expect(onConfirm.mock.calls).toEqual([['14:45']]);
  });

  test('Cancel discards the selection', async () => {
    const { onConfirm, onCancel } = await selectTime();

    fireEvent.press(screen.getByText('Cancel'));

    expect(onCancel).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

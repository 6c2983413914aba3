import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { renderWithStore } from '../../../test/render';
import type { DateRange } from './earningsPeriod';
import { PeriodCard } from './PeriodCard';

beforeAll(() => jest.useFakeTimers());

const BAR_WIDTH = 10;

const getJanuaryDay = (day: string): DateRange => ({
  from: `2027-01-${day}`,
  to: `2027-01-${day}`,
});

const getChart = () => screen.getByRole('adjustable');

/** Returns the card's `onSelect`. */
const renderJanuary = async (selectedRange: DateRange | null = null) => {
  const onSelect = jest.fn();
  await renderWithStore(
    <PeriodCard
      unit="month"
      period={{ from: '2027-01-01', to: '2027-01-31' }}
      previousPeriod={{ from: '2026-12-01', to: '2026-12-31' }}
      days={[]}
      selectedRange={selectedRange}
      onSelect={onSelect}
      onStep={jest.fn()}
    />,
  );
  fireEvent(getChart(), 'layout', {
    nativeEvent: { layout: { width: 31 * BAR_WIDTH } },
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return onSelect;
};

test('a tap on the chart selects the day beneath it', async () => {
  const onSelect = await renderJanuary();

  act(() =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [
      { state: State.ACTIVE, x: 7.5 * BAR_WIDTH },
    ]),
  );

  expect(onSelect).toHaveBeenCalledWith(getJanuaryDay('08'));
});

test('a drag past the edge selects only the last day', async () => {
  const onSelect = await renderJanuary();

  act(() =>
    fireGestureHandler(getByGestureTestId('chart-drag'), [
      { x: 0 },
      { x: 10 * BAR_WIDTH },
      { x: 40 * BAR_WIDTH },
    ]),
  );

  expect(onSelect.mock.calls).toEqual([[getJanuaryDay('31')]]);
});

test('a button selects the day after the selected one', async () => {
  const onSelect = await renderJanuary(getJanuaryDay('08'));

  fireEvent.press(screen.getByRole('button', { name: 'Next day' }));

  expect(onSelect).toHaveBeenCalledWith(getJanuaryDay('09'));
});

test("a screen reader's decrement selects the day before", async () => {
  const onSelect = await renderJanuary(getJanuaryDay('08'));

  fireEvent(getChart(), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(onSelect).toHaveBeenCalledWith(getJanuaryDay('07'));
});

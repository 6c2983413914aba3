import { act, screen } from '@testing-library/react-native';

import { renderWithStore } from '../../../test/render';
import { CalendarScreen } from './CalendarScreen';

beforeAll(() => jest.useFakeTimers());

const openCalendar = async date => {
  await renderWithStore(<CalendarScreen route={{ params: { date } }} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
};

test('offline, a cached day without jobs is called empty', async () => {
  await openCalendar('2027-06-01');

  expect(screen.getByText(/^No jobs/)).toBeTruthy();
});

test('offline, a day older than the cache is not called empty', async () => {
  await openCalendar('2026-06-01');

  expect(screen.getByText(/Older jobs didn't load/)).toBeTruthy();
  expect(screen.queryByText(/^No jobs/)).toBeNull();
});

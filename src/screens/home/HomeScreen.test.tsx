import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildJob } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { selectJobsById } from '../../store/jobSelectors';
import { HomeScreen } from './HomeScreen';

const DOUBLE_TAP_INTERVAL_MS = 250;

beforeAll(() => jest.useFakeTimers());

const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

test('a double tap on On my way does not start the job', async () => {
  const { store } = await renderWithStore(<HomeScreen />, {
    records: { jobs: [buildJob()] },
  });

  fireEvent.press(screen.getByRole('button', { name: 'On my way' }));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  fireEvent.press(screen.getByRole('button', { name: 'Start job' }));
  await advanceTime(1000);

  expect(selectJobsById(store.getState())['job-1'].status).toBe('en_route');
});

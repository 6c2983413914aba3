import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildJob, buildPayment } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { Stack } from '../../navigation/stack';
import { selectJobsById } from '../../store/jobSelectors';
import { JobDetailScreen } from './JobDetailScreen';

const DOUBLE_TAP_INTERVAL_MS = 250;

beforeAll(() => jest.useFakeTimers());

const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

const openJob = async (job, records = {}) => {
  const { store } = await renderWithStore(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="JobDetail"
        component={JobDetailScreen}
        initialParams={{ jobId: job.id }}
      />
    </Stack.Navigator>,
    { records: { jobs: [job], ...records } },
  );
  return { getStatus: () => selectJobsById(store.getState())[job.id].status };
};

test('a double tap on Start job does not complete the job', async () => {
  const { getStatus } = await openJob(buildJob());

  pressButton('Start job');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  pressButton('Complete');
  await advanceTime(1000);

  expect(getStatus()).toBe('in_progress');
});

test('Complete works one second after Start job', async () => {
  const { getStatus } = await openJob(buildJob());

  pressButton('Start job');
  await advanceTime(1000);
  pressButton('Complete');
  await advanceTime(1000);

  expect(getStatus()).toBe('completed');
});

test('a job says that its client was deleted', async () => {
  await openJob(buildJob({ clientId: null }), { clients: [] });

  expect(screen.getByText('Deleted client')).toBeTruthy();
});

test('a payment above the price names its tip', async () => {
  const payment = buildPayment({ tipCents: 2000, totalCents: 20000 });

  await openJob(buildJob(), { payments: [payment] });

  expect(screen.getByText('Includes a $20.00 tip')).toBeTruthy();
});

test('a canceled job is not labeled Unpaid', async () => {
  await openJob(buildJob({ status: 'canceled' }));

  expect(screen.getByText('Canceled')).toBeTruthy();
  expect(screen.queryByText('Unpaid')).toBeNull();
});

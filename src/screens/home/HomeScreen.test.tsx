import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';

import { buildJob, getMondayInstant } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { Stack } from '../../navigation/stack';
import { selectJobsById } from '../../store/jobSelectors';
import { HomeScreen } from './HomeScreen';

const DOUBLE_TAP_INTERVAL_MS = 250;

beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

const ChargeScreen = ({ route }) => <Text>Charging {route.params.jobId}</Text>;

const openHome = jobs =>
  renderWithStore(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={HomeScreen} />
      <Stack.Screen name="Charge" component={ChargeScreen} />
    </Stack.Navigator>,
    { records: { jobs } },
  );

const buildCompletedJob = (id, time) =>
  buildJob({ id, start: getMondayInstant(time), status: 'completed' });

test('a double tap on On my way does not start the job', async () => {
  const { store } = await openHome([buildJob()]);

  pressButton('On my way');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  pressButton('Start job');
  await advanceTime(1000);

  expect(selectJobsById(store.getState())['job-1'].status).toBe('en_route');
});

describe('with two completed jobs unpaid and another to come', () => {
  const jobs = [
    buildCompletedJob('earlier', '05:00'),
    buildCompletedJob('latest', '06:30'),
    buildJob(),
  ];

  test('one tap opens Charge for the latest', async () => {
    await openHome(jobs);

    pressButton(/^Charge Priya Nair/);
    await advanceTime(1000);

    expect(screen.getByText('Charging latest')).toBeTruthy();
  });

  test('the earlier one is counted', async () => {
    await openHome(jobs);

    expect(screen.getByText('1 more unpaid job today')).toBeTruthy();
  });
});

test('jobs left open are counted, and one that crosses midnight only once', async () => {
  await openHome([
    buildJob({ id: 'overnight', start: '2027-06-03T23:30:00-04:00' }),
    buildJob({ id: 'saturday', start: '2027-06-05T10:00:00-04:00' }),
  ]);

  expect(screen.getByText(/2 earlier jobs are still open.*Jun 3/)).toBeTruthy();
});

test('a narrow phone shows the plan badge', async () => {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 1 });

  await openHome([]);

  expect(screen.getByRole('button', { name: 'Your plan: Pro' })).toBeTruthy();
});

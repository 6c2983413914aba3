import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildJob,
  buildSyncResponse,
  getMondayInstant,
} from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { Stack } from '../../navigation/stack';
import { changesPulled } from '../../store/recordsReducer';
import { JobFormScreen } from './JobFormScreen';

beforeAll(() => jest.useFakeTimers());

const EmptyScreen = () => null;

const flushEffects = () => act(() => jest.advanceTimersByTimeAsync(1000));

const pressSave = () =>
  fireEvent.press(screen.getByRole('button', { name: /^Save/ }));

/** Opens the form above Tabs and JobDetail, on a phone without a network. */
const openForm = async (params, records = {}) => {
  let navigation;
  const TabsScreen = () => {
    navigation = useNavigation();
    return null;
  };
  const { store } = await renderWithStore(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabsScreen} />
      <Stack.Screen name="JobDetail" component={EmptyScreen} />
      <Stack.Screen name="ServiceForm" component={EmptyScreen} />
      <Stack.Screen name="JobForm" component={JobFormScreen} />
    </Stack.Navigator>,
    { records },
  );
  act(() => navigation.navigate('JobDetail', { jobId: 'job-1' }));
  act(() => navigation.navigate('JobForm', params));
  await flushEffects();
  return { store, navigation };
};

test('an edit of the notes keeps a start that was changed elsewhere meanwhile', async () => {
  const { store } = await openForm({ jobId: 'job-1' }, { jobs: [buildJob()] });
  fireEvent.changeText(screen.getByLabelText(/^Notes/), 'Bring the ladder');
  const jobs = [buildJob({ start: getMondayInstant('14:00') })];
  act(() => store.dispatch(changesPulled(buildSyncResponse({ jobs }))));

  pressSave();
  await flushEffects();

  const [{ body }] = store.getState().queue;
  expect([body.notes, body.start]).toEqual(['Bring the ladder', undefined]);
});

test('a double tap on Save creates one job', async () => {
  const { store } = await openForm({ clientId: 'client-1' });

  pressSave();
  pressSave();
  await flushEffects();

  expect(store.getState().queue).toHaveLength(1);
});

test('a save that ends after the user has left the form closes no other screen', async () => {
  const { navigation } = await openForm({ clientId: 'client-1' });

  pressSave();
  act(() => navigation.goBack());
  await flushEffects();

  expect(navigation.getState().routes.map(route => route.name)).toEqual([
    'Tabs',
    'JobDetail',
  ]);
});

test('a save closes the form', async () => {
  const { navigation } = await openForm({ clientId: 'client-1' });

  pressSave();
  await flushEffects();

  expect(navigation.getState().routes.at(-1).name).toBe('JobDetail');
});

test('preselecting the only service leaves no draft', async () => {
  const { store } = await openForm({});

  expect(screen.getByText('Full detail')).toBeTruthy();
  expect(store.getState().drafts.valuesByKey).toEqual({});
});

test('offline, a job during blocked time shows a warning', async () => {
  const block = {
    id: 'block-1',
    title: 'Dentist',
    start: getMondayInstant('12:00'),
    end: getMondayInstant('13:00'),
  };

  await openForm(
    { clientId: 'client-1', start: getMondayInstant('12:30') },
    { timeBlocks: [block] },
  );

  expect(screen.getByText(/This time is blocked.*Dentist/)).toBeTruthy();
});

test('offline, the form shows an estimated leave-by time', async () => {
  await openForm({ clientId: 'client-1', start: getMondayInstant('12:30') });

  expect(screen.getByText('Leave by 12:08 PM')).toBeTruthy();
  expect(screen.getByText('17 min, estimated')).toBeTruthy();
});

test('without any service, Choose a service opens the service form', async () => {
  const { navigation } = await openForm({}, { services: [] });

  fireEvent.press(screen.getByRole('button', { name: /Choose a service/ }));
  await flushEffects();

  expect(navigation.getState().routes.at(-1).name).toBe('ServiceForm');
});

test('a save without a client says that details are missing', async () => {
  await openForm({});

  pressSave();
  await flushEffects();

  expect(screen.getByText('Fill in the marked details.')).toBeTruthy();
});

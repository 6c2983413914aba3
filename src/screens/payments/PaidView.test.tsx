import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { buildJob, buildPayment } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { ToastHost } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { Stack } from '../../navigation/stack';
import type { Job } from '../../services/api/models';
import { selectJobsById } from '../../store/jobSelectors';
import { PaidView } from './PaidView';

beforeAll(() => jest.useFakeTimers());

const TabsScreen = ({ navigation }: RootScreenProps<'Tabs'>) => {
  useEffect(
    () => navigation.navigate('PaymentStatus', { paymentId: 'payment-1' }),
    [navigation],
  );
  return null;
};
const PaidScreen = () => <PaidView payment={buildPayment()} />;

const paidJob = buildJob({ status: 'completed', paymentState: 'paid' });
const nextWeekJob = buildJob({
  id: 'job-2',
  start: '2027-06-14T14:00:00Z',
  end: '2027-06-14T15:00:00Z',
});

const renderPaidView = (jobs: Job[]) =>
  renderWithStore(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Screen name="PaymentStatus" component={PaidScreen} />
      </Stack.Navigator>
      <ToastHost />
    </>,
    { records: { jobs } },
  );

test('a job that is paid while in progress can be completed', async () => {
  const { store } = await renderPaidView([
    { ...paidJob, status: 'in_progress' },
  ]);

  fireEvent.press(screen.getByRole('button', { name: 'Complete job' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(selectJobsById(store.getState())[paidJob.id]?.status).toBe(
    'completed',
  );
});

test('Undo puts the completed job back in progress', async () => {
  const { store } = await renderPaidView([
    { ...paidJob, status: 'in_progress' },
  ]);
  fireEvent.press(screen.getByRole('button', { name: 'Complete job' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  fireEvent.press(screen.getByText('Undo'));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(selectJobsById(store.getState())[paidJob.id]?.status).toBe(
    'in_progress',
  );
});

test('a part payment does not offer to complete its job', async () => {
  await renderPaidView([buildJob({ status: 'in_progress', paidCents: 5000 })]);

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test("the client's next booking replaces the offer to book again", async () => {
  await renderPaidView([paidJob, nextWeekJob]);

  expect(screen.getByText('Mon, Jun 14, 10:00 AM')).toBeOnTheScreen();
  expect(screen.queryByText(/again/)).toBeNull();
});

test("another client's booking keeps the offer to book again", async () => {
  await renderPaidView([paidJob, { ...nextWeekJob, clientId: 'client-2' }]);

  expect(screen.getByText('Book again')).toBeOnTheScreen();
});

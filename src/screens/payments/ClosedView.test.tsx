import { screen } from '@testing-library/react-native';

import { buildJob, buildPayment } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { Stack } from '../../navigation/stack';
import type { Job } from '../../services/api/models';
import { ClosedView } from './ClosedView';

beforeAll(() => jest.useFakeTimers());

const payment = buildPayment({
  status: 'expired',
  paidAt: null,
  amountCents: 5000,
  jobBalanceCents: 18000,
});

const renderExpiredCharge = (jobFields: Partial<Job>) =>
  renderWithStore(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="PaymentStatus">
        {() => <ClosedView payment={payment} onRenewed={jest.fn()} />}
      </Stack.Screen>
    </Stack.Navigator>,
    { records: { jobs: [buildJob(jobFields)] } },
  );

test('a repriced job announces the amount of the new charge', async () => {
  await renderExpiredCharge({ totalCents: 9000 });

  expect(screen.getByText(/will be for the \$90\.00/)).toBeOnTheScreen();
});

test('an unchanged job announces no new amount', async () => {
  await renderExpiredCharge({ totalCents: 18000 });

  expect(screen.getByText('Create again')).toBeOnTheScreen();
  expect(screen.queryByText(/will be for/)).toBeNull();
});

test.each<[Partial<Job>, RegExp]>([
  [{ paymentState: 'paid' }, /job is already paid/],
  [{ status: 'canceled' }, /job is canceled/],
])(
  'a job with %j gives the reason in place of Create again',
  async (jobFields, reason) => {
    await renderExpiredCharge(jobFields);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.queryByText('Create again')).toBeNull();
  },
);

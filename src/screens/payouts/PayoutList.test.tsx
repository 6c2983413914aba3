import { screen } from '@testing-library/react-native';

import { buildBusiness } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { PayoutList } from './PayoutList';

beforeAll(() => jest.useFakeTimers());

test('a server without a card processor does not offer to connect a bank', async () => {
  const business = buildBusiness({
    payoutsEnabled: false,
    payoutsStatus: 'not_started',
    capabilities: { ...buildBusiness().capabilities, cardPayments: false },
  });

  await renderWithStore(<PayoutList />, { records: { business } });

  expect(screen.getByText("Card payments aren't available")).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

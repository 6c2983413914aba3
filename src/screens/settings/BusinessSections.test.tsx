import { screen } from '@testing-library/react-native';

import { buildBusiness, buildService } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { WorkSection } from './BusinessSections';

test.each([
  { state: 'a service and hours', records: {}, expected: 'Accepting bookings' },
  {
    state: 'only a paused service',
    records: { services: [buildService({ active: false })] },
    expected: 'Needs a service to book',
  },
  {
    state: 'no working hours',
    records: { availability: { weekly: [] } },
    expected: 'Needs your working hours',
  },
  {
    state: 'the link switched off',
    records: { business: buildBusiness({ bookingEnabled: false }) },
    expected: 'Not accepting bookings',
  },
])(
  'with $state, the booking link reads "$expected"',
  async ({ records, expected }) => {
    await renderWithStore(<WorkSection />, { records });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

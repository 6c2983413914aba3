import { screen } from '@testing-library/react-native';

import { renderWithStore } from '../../../test/render';
import { Stack } from '../../navigation/stack';
import { BookingLinkScreen } from './BookingLinkScreen';

const openBookingLink = (records = {}) =>
  renderWithStore(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="BookingLink" component={BookingLinkScreen} />
    </Stack.Navigator>,
    { records },
  );

test('a business with a service and hours is accepting bookings', async () => {
  await openBookingLink();

  expect(screen.getByText('Clients can book at any hour')).toBeTruthy();
});

test.each([
  ['a service', { services: [] }],
  ['hours', { availability: { weekly: [] } }],
])('a business without %s cannot be booked yet', async (_name, records) => {
  await openBookingLink(records);

  expect(screen.getByText("Clients can't book yet")).toBeTruthy();
});

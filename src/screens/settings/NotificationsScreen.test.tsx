import { act, screen } from '@testing-library/react-native';

import { BASE_ADDRESS } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { createTestServices } from '../../../test/testServices';
import { i18n } from '../../i18n';
import { permissionsRead } from '../../store/alertsSlice';
import { NotificationsScreen } from './NotificationsScreen';

test('a location permission that was granted earlier is shown', async () => {
  const services = createTestServices();
  services.phone.position = BASE_ADDRESS;

  await renderWithStore(<NotificationsScreen />, { services });

  expect(
    screen.getByText(i18n.t('settings.notifications.location.granted')),
  ).toBeOnTheScreen();
});

test('the bookings row asks for the notification permission while it is denied', async () => {
  const { store } = await renderWithStore(<NotificationsScreen />);

  act(() => {
    store.dispatch(
      permissionsRead({ notifications: 'denied', areExactAlarmsAllowed: true }),
    );
  });

  expect(
    screen.getByText(i18n.t('settings.notifications.bookings.pushBlocked')),
  ).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { BASE_ADDRESS } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { createTestServices } from '../../../test/testServices';
import { i18n } from '../../i18n';
import { NotificationsScreen } from './NotificationsScreen';

test('a location permission that was granted earlier is shown', async () => {
  const services = createTestServices();
  services.phone.position = BASE_ADDRESS;

  await renderWithStore(<NotificationsScreen />, { services });

  expect(
    screen.getByText(i18n.t('settings.notifications.location.granted')),
  ).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { buildBusiness } from '../../../test/factories';
import { renderWithStore } from '../../../test/render';
import { createTestServices } from '../../../test/testServices';
import { AccountSection } from './AccountSection';

test("Privacy policy opens the server's policy", async () => {
  const privacyPolicyUrl = 'https://example.com/privacy';
  const services = createTestServices();
  const openUrl = jest.spyOn(services.externalApps, 'openUrl');
  const records = { business: buildBusiness({ privacyPolicyUrl }) };
  await renderWithStore(<AccountSection />, { records, services });

  fireEvent.press(screen.getByText('Privacy policy'));

  expect(openUrl).toHaveBeenCalledWith(privacyPolicyUrl);
});

test('a server without a privacy policy gets no row for it', async () => {
  await renderWithStore(<AccountSection />);

  expect(screen.queryByText('Privacy policy')).toBeNull();
});

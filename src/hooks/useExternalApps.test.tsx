import { act, renderHook, screen } from '@testing-library/react-native';

import { createProviders } from '../../test/render';
import { createTestServices } from '../../test/testServices';
import { ToastHost } from '../components/Toast';
import { useExternalApps } from './useExternalApps';

beforeAll(() => jest.useFakeTimers());

const renderExternalApps = async openUrl => {
  const services = createTestServices();
  services.externalApps.openUrl = openUrl;
  const { wrapper: Providers } = await createProviders({ services });
  const wrapper = ({ children }) => (
    <Providers>
      {children}
      <ToastHost />
    </Providers>
  );
  return renderHook(useExternalApps, { wrapper }).result.current;
};

test('a phone without an app for the request says so', async () => {
  const apps = await renderExternalApps(() => Promise.reject(new Error()));

  await act(() => apps.callPhone('+12125550142'));

  expect(screen.getByText('No app on this phone can do that.')).toBeTruthy();
});

test('an e-mail address cannot add parameters to the mailto URL', async () => {
  const openUrl = jest.fn(async () => {});
  const apps = await renderExternalApps(openUrl);

  await apps.composeEmail('ana?cc=x@example.com');

  expect(openUrl).toHaveBeenCalledWith('mailto:ana%3Fcc%3Dx@example.com');
});

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { DeviceServicesContext } from '../src/hooks/useDeviceServices';
import '../src/i18n';
import type { SyncResponse } from '../src/services/api/models';
import { lightTokens, ThemeTokensContext } from '../src/theme';
import { createTestServices, type TestServices } from './testServices';
import { createSignedInStore } from './testStore';

interface RenderOptions {
  records?: Partial<SyncResponse>;
  services?: TestServices;
}

/** Returns the providers of a signed-in phone without a network, for `render` or `renderHook`. */
export const createProviders = async ({
  records,
  services = createTestServices(),
}: RenderOptions = {}) => {
  const store = await createSignedInStore(services, records);
  const wrapper = ({ children }: PropsWithChildren) => (
    <DeviceServicesContext value={services}>
      <SafeAreaProvider initialMetrics={services.initialSafeAreaMetrics}>
        <Provider store={store}>
          <ThemeTokensContext value={lightTokens}>
            <NavigationContainer>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </NavigationContainer>
          </ThemeTokensContext>
        </Provider>
      </SafeAreaProvider>
    </DeviceServicesContext>
  );
  return { wrapper, store, phone: services.phone };
};

export const renderWithStore = async (
  element: ReactElement,
  options?: RenderOptions,
) => {
  const { wrapper, ...environment } = await createProviders(options);
  const view = render(element, { wrapper });
  // Lets the effects of the first render read the device services.
  await act(async () => {});
  return { ...view, ...environment };
};

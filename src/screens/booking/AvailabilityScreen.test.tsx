import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithStore } from '../../../test/render';
import { Stack } from '../../navigation/stack';
import { connectivityChanged } from '../../store/connectionSlice';
import { AvailabilityScreen } from './AvailabilityScreen';

beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('a save that gets no response shows one connection message', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const { store } = await renderWithStore(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
    </Stack.Navigator>,
  );
  await act(async () => store.dispatch(connectivityChanged(true)));

  await act(async () =>
    fireEvent.press(screen.getByRole('switch', { name: 'Monday' })),
  );

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.queryByText(/Needs connection/)).toBeNull();
});

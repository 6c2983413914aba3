import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderWithStore } from '../../../test/render';
import { Stack } from '../../navigation/stack';
import { SetupLocationScreen } from './SetupLocationScreen';

beforeAll(() => jest.useFakeTimers());

test('the introduction makes room for suggestions while the keyboard is open', async () => {
  await renderWithStore(
    <Stack.Navigator>
      <Stack.Screen name="SetupLocation" component={SetupLocationScreen} />
    </Stack.Navigator>,
  );
  const title = screen.getByText('Where does your day start?');

  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenX: 0, screenY: 508, width: 390, height: 336 },
    }),
  );

  expect(title).not.toBeOnTheScreen();
});

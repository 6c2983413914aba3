import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithStore } from '../../test/render';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

beforeAll(() => jest.useFakeTimers());

const buildScreen = (isSheetOpen: boolean) => (
  <SheetHost>
    <Text>Screen</Text>
    <Sheet isOpen={isSheetOpen} onClose={() => {}} />
  </SheetHost>
);

test('screen readers skip the screen behind an open sheet', async () => {
  await renderWithStore(buildScreen(true));

  expect(screen.queryByText('Screen')).toBeNull();
});

test('screen readers reach the screen again after the sheet closes', async () => {
  await renderWithStore(buildScreen(true));

  screen.rerender(buildScreen(false));

  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';

import { renderWithStore } from '../../test/render';
import { Sheet } from './Sheet';

beforeAll(() => jest.useFakeTimers());

afterEach(() => jest.restoreAllMocks());

test("Android's back button closes the sheet instead of the screen", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  const renderSheet = (isOpen: boolean) => (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Text>Content</Text>
    </Sheet>
  );
  await renderWithStore(renderSheet(false));
  screen.rerender(renderSheet(true));
  // BackHandler calls the latest listener first, and stops when one returns true.
  const [, pressBack] = addListener.mock.lastCall as [string, () => boolean];

  const isHandled = await act(async () => pressBack());

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

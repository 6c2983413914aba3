import '../i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ErrorBoundary } from './ErrorBoundary';

test('a crashed screen can be opened again', () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  const UnstableScreen = () => {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  };
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ErrorBoundary>
        <UnstableScreen />
      </ErrorBoundary>
    </SafeAreaInsetsContext>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reopen Vanward' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});

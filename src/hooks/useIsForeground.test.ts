import { renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';

import { useIsForeground } from './useIsForeground';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('the app state %s gives isForeground=%s', (appState, expected) => {
  AppState.currentState = appState;

  expect(renderHook(useIsForeground).result.current).toBe(expected);
});

test('a launch that becomes active before the hook subscribes counts as foreground', () => {
  AppState.currentState = 'background';

  const { result } = renderHook(() => {
    useLayoutEffect(() => {
      AppState.currentState = 'active';
    }, []);
    return useIsForeground();
  });

  expect(result.current).toBe(true);
});

import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { spacing } from '../theme';
import { useFocusedInputScrolling } from './useFocusedInputScrolling';

/** Focuses an input that spans y=500 to y=600, shrinks the view to 300, and returns scrollTo. */
const shrinkScrollView = (offset: number) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, 500, 350, 100),
  });
  const props = renderHook(useFocusedInputScrolling).result.current;
  const scrollTo = jest.fn();
  props.ref.current = { scrollTo };
  props.innerViewRef.current = {};

  props.onScroll({ nativeEvent: { contentOffset: { y: offset } } });
  props.onLayout({ nativeEvent: { layout: { height: 300 } } });
  return scrollTo;
};

test('an input that the keyboard covers is scrolled into view', () => {
  expect(shrinkScrollView(0)).toHaveBeenCalledWith({ y: 300 + spacing.lg });
});

test('a visible input is not scrolled', () => {
  expect(shrinkScrollView(400)).not.toHaveBeenCalled();
});

import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';

import { spacing } from '../theme';

/**
 * Returns ScrollView props that keep the focused input in view when the keyboard shrinks the
 * ScrollView. Android does this by itself.
 */
export const useFocusedInputScrolling = () => {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);

  const onScroll = ({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) => {
    offsetRef.current = nativeEvent.contentOffset.y;
  };

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (!contentRef.current) {
      return;
    }
    // The callback does not run for an input outside this ScrollView.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const minOffset = y + height + spacing.lg - layout.height;
        if (minOffset > offsetRef.current) {
          scrollRef.current?.scrollTo({ y: minOffset });
        }
      },
    );
  };

  return Platform.OS === 'ios'
    ? {
        ref: scrollRef,
        innerViewRef: contentRef as RefObject<View>,
        onScroll,
        onLayout,
      }
    : {};
};

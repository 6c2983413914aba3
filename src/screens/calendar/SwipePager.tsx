import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const PAGE_TURN_DISTANCE = 60;
/** How far a flick is assumed to continue, in seconds of its velocity. */
const FLICK_DURATION_SECONDS = 0.1;
/** The next page enters from this share of the screen's width. */
const ENTRY_OFFSET_RATIO = 0.25;
const SLIDE = { duration: 180 };

interface SwipePagerProps {
  /** Receives 1 for the next page and -1 for the previous one. */
  onTurnPage: (direction: number) => void;
  style?: ViewProps['style'];
}

/** Follows a horizontal drag, and lets the parent replace the content when it ends. */
export const SwipePager = ({
  onTurnPage,
  style,
  children,
}: PropsWithChildren<SwipePagerProps>) => {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    flexGrow: 1,
    flexShrink: 1,
    transform: [{ translateX: offset.value }],
  }));

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offset.value = translationX;
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * FLICK_DURATION_SECONDS;
      if (Math.abs(distance) > PAGE_TURN_DISTANCE) {
        const direction = -Math.sign(distance);
        scheduleOnRN(onTurnPage, direction);
        offset.value = direction * width * ENTRY_OFFSET_RATIO;
      }
      offset.value = withTiming(0, SLIDE);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={style}>
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
};

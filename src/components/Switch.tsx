import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, radii, sizes } from '../theme';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 26;
const THUMB_MARGIN = 2;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export const Switch = ({
  label,
  value,
  onChange,
  isDisabled = false,
}: SwitchProps) => {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 160 }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_MARGIN,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
  },
}));

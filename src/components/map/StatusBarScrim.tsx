import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing, useThemeTokens } from '../../theme';

/** Keeps the status bar readable over a map, and over content that scrolls under it. */
export const StatusBarScrim = () => {
  const { background } = useThemeTokens().colors;
  const gradientId = useId();
  const height = useSafeAreaInsets().top + spacing.sm;

  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0.95} />
            <Stop offset="0.6" stopColor={background} stopOpacity={0.8} />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    pointerEvents: 'none',
  },
});

import { useEffect } from 'react';
import { StyleSheet, View, type FlexAlignType } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText, Touchable } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing, useThemeTokens } from '../../theme';

const MAX_BAR_HEIGHT = 110;
const MIN_BAR_HEIGHT = 3;
const VALUE_HEIGHT = 20;
const AXIS_HEIGHT = 22;
const EDGE_RATIO = 0.08;
export const CHART_HEIGHT = MAX_BAR_HEIGHT + VALUE_HEIGHT + AXIS_HEIGHT;

export interface Bar {
  /** Read by screen readers, before the amount. */
  name: string;
  axisLabel: string;
  totalCents: number;
  isHighlighted: boolean;
  onPress: () => void;
}

/** A centered value over a bar near the chart's edge would extend beyond the card. */
const getValueAlignment = (index: number, barCount: number): FlexAlignType => {
  const position = (index + 0.5) / barCount;
  if (position < EDGE_RATIO) {
    return 'flex-start';
  }
  return position > 1 - EDGE_RATIO ? 'flex-end' : 'center';
};

interface BarColumnProps {
  bar: Bar;
  maxCents: number;
  valueAlignment: FlexAlignType;
}

const BarColumn = ({ bar, maxCents, valueAlignment }: BarColumnProps) => {
  const { colors } = useThemeTokens();
  const { formatMoney, formatPrice } = useFormatter();
  const { totalCents, isHighlighted } = bar;
  const targetHeight = Math.max(
    (totalCents / maxCents) * MAX_BAR_HEIGHT,
    MIN_BAR_HEIGHT,
  );
  const height = useSharedValue(MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const positiveColor = isHighlighted ? colors.primary : colors.primaryMuted;
  const backgroundColor = totalCents < 0 ? colors.error : positiveColor;

  useEffect(() => {
    height.set(withTiming(targetHeight, { duration: 240 }));
  }, [height, targetHeight]);

  return (
    <Touchable
      aria-label={`${bar.name}: ${formatMoney(totalCents)}`}
      onPress={bar.onPress}
      style={[styles.column, isHighlighted && styles.highlighted]}
    >
      {isHighlighted && (
        <View
          style={[
            styles.overflow,
            { alignSelf: valueAlignment, alignItems: valueAlignment },
          ]}
        >
          <AppText
            variant="captionStrong"
            maxFontSizeMultiplier={1.2}
            style={[styles.value, { backgroundColor: colors.surface }]}
          >
            {formatPrice(totalCents)}
          </AppText>
        </View>
      )}
      <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]} />
      <View style={[styles.overflow, styles.axis]}>
        <AppText
          variant={isHighlighted ? 'captionStrong' : 'caption'}
          color={isHighlighted ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.2}
        >
          {bar.axisLabel}
        </AppText>
      </View>
    </Touchable>
  );
};

export const BarChart = ({ bars }: { bars: Bar[] }) => {
  const maxCents = Math.max(1, ...bars.map(bar => bar.totalCents));
  return (
    <View style={styles.chart}>
      {bars.map((bar, index) => (
        <BarColumn
          key={index}
          bar={bar}
          maxCents={maxCents}
          valueAlignment={getValueAlignment(index, bars.length)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row' },
  column: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  highlighted: { zIndex: 1 },
  bar: { width: '76%', borderRadius: spacing.sm },
  // Labels can be wider than their column, and must not take a neighbor's presses.
  overflow: { width: 96, alignItems: 'center', pointerEvents: 'none' },
  value: { marginBottom: 2, paddingHorizontal: 3, borderRadius: spacing.xs },
  axis: { height: AXIS_HEIGHT, justifyContent: 'flex-end' },
});

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlexAlignType } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing, useThemeTokens } from '../../theme';

const MAX_BAR_HEIGHT = 110;
const MIN_BAR_HEIGHT = 3;
const VALUE_HEIGHT = 20;
const AXIS_HEIGHT = 22;
const EDGE_RATIO = 0.08;
const MIN_DRAG_DISTANCE = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
export const CHART_HEIGHT = MAX_BAR_HEIGHT + VALUE_HEIGHT + AXIS_HEIGHT;

interface Bar {
  /** Read by screen readers, before the amount. */
  name: string;
  axisLabel: string;
  totalCents: number;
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
  isHighlighted: boolean;
  maxCents: number;
  width: number;
  valueAlignment: FlexAlignType;
}

const BarColumn = ({
  bar,
  isHighlighted,
  maxCents,
  width,
  valueAlignment,
}: BarColumnProps) => {
  const { colors } = useThemeTokens();
  const { formatPrice } = useFormatter();
  const { totalCents } = bar;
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
    <View style={[styles.column, isHighlighted && styles.highlighted]}>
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
            align="center"
            style={[
              styles.value,
              { minWidth: width, backgroundColor: colors.surface },
            ]}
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
    </View>
  );
};

interface BarChartProps {
  bars: Bar[];
  /** -1 for none. */
  highlightedIndex: number;
  onSelect: (index: number) => void;
}

/** Bars are narrower than a touch target, so the whole chart is one: a tap or a drag selects. */
export const BarChart = ({
  bars,
  highlightedIndex,
  onSelect,
}: BarChartProps) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [width, setWidth] = useState(1);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const maxCents = Math.max(1, ...bars.map(bar => bar.totalCents));
  const highlightedBar = bars[highlightedIndex];

  const clampIndex = (index: number) =>
    Math.min(Math.max(index, 0), bars.length - 1);
  const getIndexAt = (x: number) =>
    clampIndex(Math.floor((x / width) * bars.length));

  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .maxDistance(MIN_DRAG_DISTANCE)
    .runOnJS(true)
    .onStart(({ x }) => onSelect(getIndexAt(x)));
  // A selection loads its payments, so a drag selects only where it ends.
  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .failOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .runOnJS(true)
    .onUpdate(({ x }) => setDraggedIndex(getIndexAt(x)))
    .onEnd(({ x }, isCompleted) => isCompleted && onSelect(getIndexAt(x)))
    .onFinalize(() => setDraggedIndex(null));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={t('earnings.chart')}
        aria-valuetext={
          highlightedBar &&
          `${highlightedBar.name}: ${formatMoney(highlightedBar.totalCents)}`
        }
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSelect(
            clampIndex(
              highlightedIndex + (actionName === 'increment' ? 1 : -1),
            ),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {bars.map((bar, index) => (
          <BarColumn
            key={index}
            bar={bar}
            isHighlighted={index === (draggedIndex ?? highlightedIndex)}
            maxCents={maxCents}
            width={width / bars.length}
            valueAlignment={getValueAlignment(index, bars.length)}
          />
        ))}
      </View>
    </GestureDetector>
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
  // Labels can be wider than their column.
  overflow: { width: 96, alignItems: 'center' },
  value: { marginBottom: 2, paddingHorizontal: 3, borderRadius: spacing.xs },
  axis: { height: AXIS_HEIGHT, justifyContent: 'flex-end' },
});

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, sizes, spacing, useThemeTokens } from '../theme';
import { ListCard } from './Card';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export const Skeleton = ({
  width = '100%',
  height = 14,
  radius = 7,
}: SkeletonProps) => {
  const { colors } = useThemeTokens();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
};

/** Stands in for a ListCard while its rows load. */
export const SkeletonList = ({ rowCount = 3 }: { rowCount?: number }) => {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton
              width={sizes.iconCircle}
              height={sizes.iconCircle}
              radius={radii.pill}
            />
            <View style={styles.lines}>
              <Skeleton width="62%" />
              <Skeleton width="38%" height={10} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});

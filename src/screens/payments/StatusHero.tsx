import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { AppText, Icon, TintedCircle, type IconName } from '../../components';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radii, spacing, tones, useThemeTokens, type Tone } from '../../theme';
import { AmountFigure } from './AmountFigure';

const REGULAR_SIZES = { outer: 112, inner: 76, icon: 40 };
const NARROW_SIZES = { outer: 80, inner: 56, icon: 30 };

interface StatusHeroProps {
  icon: IconName;
  tone: Tone;
  title: string;
  amountCents?: number;
  message?: string | null;
}

/** The large status circle, title and amount at the top of a result. */
export const StatusHero = ({
  icon,
  tone,
  title,
  amountCents,
  message,
}: StatusHeroProps) => {
  const { colors } = useThemeTokens();
  const isNarrow = useIsNarrow();
  const {
    outer,
    inner,
    icon: iconSize,
  } = isNarrow ? NARROW_SIZES : REGULAR_SIZES;
  // The foreground of the travel tone is darkened for text, and looks brown as a fill.
  const isTravel = tone === 'travel';
  const backgroundColor = colors[isTravel ? 'travel' : tones[tone].foreground];
  const scale = useSharedValue(0.5);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 300, dampingRatio: 0.6 }));
  }, [scale]);

  return (
    <View aria-live="polite" style={[styles.hero, !isNarrow && styles.regular]}>
      <View style={styles.mark}>
        <TintedCircle tone={tone} size={outer}>
          <Animated.View
            style={[
              styles.circle,
              { width: inner, height: inner, backgroundColor },
              scaleStyle,
            ]}
          >
            <Icon
              name={icon}
              size={iconSize}
              color={isTravel ? 'onBrandAccent' : 'surface'}
            />
          </Animated.View>
        </TintedCircle>
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {amountCents !== undefined && <AmountFigure amountCents={amountCents} />}
      {message ? (
        <AppText variant="detail" color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingBottom: spacing.sm },
  regular: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  mark: { alignItems: 'center', paddingBottom: spacing.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { AppText, Icon, TintedCircle, type IconName } from '../../components';
import { radii, spacing, tones, useThemeTokens, type Tone } from '../../theme';
import { AmountFigure } from './AmountFigure';

const OUTER_SIZE = 112;
const INNER_SIZE = 76;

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
    <View aria-live="polite" style={styles.hero}>
      <View style={styles.mark}>
        <TintedCircle tone={tone} size={OUTER_SIZE}>
          <Animated.View
            style={[styles.circle, { backgroundColor }, scaleStyle]}
          >
            <Icon
              name={icon}
              size={40}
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
  hero: { gap: spacing.xs, paddingVertical: spacing.lg },
  mark: { alignItems: 'center', paddingBottom: spacing.sm },
  circle: {
    width: INNER_SIZE,
    height: INNER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

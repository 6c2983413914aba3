import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { AppText, Icon } from '../../components';
import { spacing, useThemeTokens } from '../../theme';

const STRIPE_WIDTH = 4;
const STRIPE_PERIOD = 11;

/** The striped bar of a drive. It fills its parent. */
export const TravelBar = ({ label }: { label?: string }) => {
  const { colors } = useThemeTokens();
  const patternId = useId();

  return (
    <View style={[styles.bar, { backgroundColor: colors.travelTint }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={patternId}
            width={STRIPE_PERIOD}
            height={STRIPE_PERIOD}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Rect
              width={STRIPE_WIDTH}
              height={STRIPE_PERIOD}
              fill={colors.travel}
              fillOpacity={0.22}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      {label ? (
        <View style={styles.label}>
          <Icon name="car" size={13} color="travelText" />
          <AppText
            variant="captionStrong"
            color="travelText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {label}
          </AppText>
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flex: 1, justifyContent: 'center' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});

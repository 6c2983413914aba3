import { StyleSheet, View } from 'react-native';

import { radii, sizes, useThemeTokens, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  raised: { background: 'surface', foreground: 'text' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  plain: { background: 'transparent', foreground: 'textSecondary' },
  onGradient: { background: 'onGradientTint', foreground: 'onGradient' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'raised',
  isDisabled = false,
}: IconButtonProps) => {
  const { colors, shadows, isDark } = useThemeTokens();
  const { background, foreground } = VARIANT_COLORS[variant];
  // A shadow does not show on a dark map.
  const boxShadow = isDark ? `inset 0 0 0 1px ${colors.border}` : shadows.card;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: colors[background] },
          variant === 'raised' && { boxShadow },
        ]}
      >
        <Icon name={icon} size={22} color={foreground} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
});

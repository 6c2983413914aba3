import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  radii,
  sizes,
  spacing,
  useThemeTokens,
  type ColorName,
} from '../theme';
import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  plain: { background: 'transparent', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'surface' },
  destructivePlain: { background: 'transparent', foreground: 'error' },
  onGradient: { background: 'onGradient', foreground: 'gradientEnd' },
  onGradientSecondary: {
    background: 'onGradientTint',
    foreground: 'onGradient',
  },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps) => {
  const { colors } = useThemeTokens();
  // Large text wraps, which would leave the icon alone at the button's edge.
  const isIconHidden = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
  const variantColors = VARIANT_COLORS[variant];
  const isFilled = variantColors.background !== 'transparent';
  const background =
    isDisabled && isFilled ? 'border' : variantColors.background;
  const foreground = isDisabled ? 'textSecondary' : variantColors.foreground;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === 'compact' && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {!isLoading && !isIconHidden && icon && (
        <Icon name={icon} color={foreground} />
      )}
      <AppText
        variant={size === 'compact' ? 'label' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

/** A text action inside a row or beside a heading, aligned with the text around it. */
export const LinkButton = (
  props: Omit<ButtonProps, 'variant' | 'size' | 'style'>,
) => <Button {...props} variant="plain" size="compact" style={styles.link} />;

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6 },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});

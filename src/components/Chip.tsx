import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** `radio` and `checkbox` report `isSelected` to screen readers. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Chip = ({
  label,
  onPress,
  icon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  isDisabled = false,
  accessibilityLabel,
  style,
}: ChipProps) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="label"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

/** Chips share the row's width, and wrap when they do not fit. */
export const ChipGroup = ({
  label,
  children,
}: PropsWithChildren<{ label?: string }>) => {
  const styles = useStyles();
  return (
    <FieldFrame label={label}>
      <View style={styles.group}>{children}</View>
    </FieldFrame>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));

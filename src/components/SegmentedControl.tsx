import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { AppText, MAX_COMPACT_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: 'filled' | 'underlined';
  style?: StyleProp<ViewStyle>;
}

export const SegmentedControl = <Value extends string>({
  options,
  value,
  onChange,
  variant = 'filled',
  style,
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();
  const isFilled = variant === 'filled';
  const selectedColor = isFilled ? 'text' : 'primary';
  const selectedStyle = isFilled
    ? styles.selectedFilled
    : styles.selectedUnderlined;

  return (
    <View role="tablist" style={[styles.row, isFilled && styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                styles[variant],
                isSelected && selectedStyle,
              ]}
            >
              <AppText
                variant={isFilled ? 'label' : 'bodyStrong'}
                color={isSelected ? selectedColor : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  track: { borderRadius: radii.control, backgroundColor: colors.border },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  filled: { margin: 3, borderRadius: radii.control - 3 },
  selectedFilled: { backgroundColor: colors.selectedSegment },
  underlined: { borderBottomWidth: 2, borderBottomColor: colors.border },
  selectedUnderlined: { borderBottomColor: colors.primary },
}));

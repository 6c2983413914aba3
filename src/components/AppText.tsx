import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import {
  typography,
  useThemeTokens,
  type ColorName,
  type TextVariant,
} from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for columns and counters. */
  isTabular?: boolean;
}

export const MAX_FONT_SCALE = 2;
/** For text that shares one line with controls, such as a header's title. */
export const MAX_COMPACT_FONT_SCALE = 1.5;

/** Text that is already large needs less scaling to stay readable. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  figure: 1.2,
  title: 1.5,
};

export const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) => {
  const { colors } = useThemeTokens();
  return (
    <Text
      maxFontSizeMultiplier={
        MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE
      }
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
};

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});

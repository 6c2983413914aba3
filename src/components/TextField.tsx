import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, fonts, sizes, useThemeTokens } from '../theme';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from './AppText';
import {
  FieldFrame,
  useFieldBoxStyles,
  type FieldFrameProps,
} from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  leading = icon && <Icon name={icon} color="textSecondary" />,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) => {
  const { colors, isDark } = useThemeTokens();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
    >
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          Boolean(error) && boxStyles.invalid,
          inputProps.readOnly && boxStyles.disabled,
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
};

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Shows its label as the placeholder, and a clear button once it has text. */
export const SearchField = (props: SearchFieldProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={props.label}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        props.value ? (
          <View style={styles.clearButton}>
            <IconButton
              variant="plain"
              icon="close-circle"
              label={t('common.clear')}
              onPress={() => props.onChangeText('')}
            />
          </View>
        ) : null
      }
      {...props}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    paddingVertical: 8,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 96, paddingVertical: 14, textAlignVertical: 'top' },
  clearButton: { marginRight: -10 },
}));

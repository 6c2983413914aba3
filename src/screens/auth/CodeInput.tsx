import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, FieldFrame, useFieldBoxStyles } from '../../components';
import { useThemeTokens } from '../../theme';

export const CODE_LENGTH = 6;

/** Accepts typed digits, a spaced code, or a whole pasted message. */
const extractCode = (text: string): string =>
  text.match(/\b\d{6}\b/)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);

interface CodeInputProps {
  label: string;
  value: string;
  error: string | null;
  onChange: (code: string) => void;
}

/** One text input over six boxes, so that autofill, paste and screen readers see one field. */
export const CodeInput = ({
  label,
  value,
  error,
  onChange,
}: CodeInputProps) => {
  const { isDark } = useThemeTokens();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame error={error}>
      <View>
        <View aria-hidden style={styles.row}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                boxStyles.box,
                styles.digit,
                isFocused && index === value.length && boxStyles.focused,
                Boolean(error) && !value && boxStyles.invalid,
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.2}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          keyboardType="number-pad"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoComplete="one-time-code"
          value={value}
          onChangeText={text => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  digit: { flex: 1, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS ignores touches on a view with an opacity of 0.01 or less.
  input: { opacity: 0.015, fontSize: 1 },
});

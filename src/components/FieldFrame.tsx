import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radii, sizes } from '../theme';
import { AppText } from './AppText';
import { DetailText } from './DetailText';

export interface FieldFrameProps {
  label?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string | null;
}

/** The label above a control, and its error or hint below. */
export const FieldFrame = ({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>) => (
  <View style={styles.frame}>
    {label ? <AppText variant="label">{label}</AppText> : null}
    {children}
    {error ? (
      <AppText role="alert" aria-live="polite" variant="detail" color="error">
        {error}
      </AppText>
    ) : null}
    {hint && !error ? <DetailText>{hint}</DetailText> : null}
  </View>
);

/** The outline that text and select fields share. */
export const useFieldBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
  },
  disabled: { opacity: 0.6 },
}));

const styles = StyleSheet.create({ frame: { gap: 6 } });

import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { spacing } from '../theme';
import { AppText } from './AppText';
import {
  FieldFrame,
  useFieldBoxStyles,
  type FieldFrameProps,
} from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SelectFieldProps extends FieldFrameProps {
  label: string;
  /** The text of the current choice. */
  value?: string | null;
  placeholder?: string;
  /** Leads the value where there is room. A field without one shows a trailing chevron. */
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

/** Looks like a text field and opens a picker. */
export const SelectField = ({
  label,
  hint,
  error,
  value,
  placeholder,
  icon,
  onPress,
  isDisabled = false,
}: SelectFieldProps) => {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const isNarrow = useIsNarrow();
  const text = value || placeholder || t('common.choose');

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          boxStyles.box,
          isNarrow && !icon && styles.narrowBox,
          Boolean(error) && boxStyles.invalid,
          isDisabled && boxStyles.disabled,
        ]}
      >
        {icon && !isNarrow && <Icon name={icon} color="textSecondary" />}
        <AppText
          color={value ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </AppText>
        {!icon && <Icon name="chevron-down" color="textSecondary" />}
      </Touchable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  narrowBox: { gap: 0, paddingRight: spacing.sm },
  value: { flex: 1, paddingVertical: spacing.xs },
});

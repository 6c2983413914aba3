import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface ChoiceRowProps extends Omit<Choice<unknown>, 'value'> {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

const INDICATOR_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
} as const;

export const ChoiceRow = ({
  label,
  description,
  icon,
  isSelected,
  onPress,
  role = 'radio',
}: ChoiceRowProps) => (
  <Touchable
    role={role}
    aria-checked={isSelected}
    onPress={() => onPress()}
    style={styles.row}
  >
    {icon && (
      <IconCircle icon={icon} tone={isSelected ? 'primary' : 'neutral'} />
    )}
    <View style={styles.text}>
      <AppText variant="bodyStrong">{label}</AppText>
      {description ? <DetailText>{description}</DetailText> : null}
    </View>
    <Icon
      name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
      size={24}
      color={isSelected ? 'primary' : 'borderStrong'}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});

import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Columns,
  FieldFrame,
  SelectField,
  Sheet,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
  useThemeTokens,
} from '../../theme';

const HOURS = Array.from({ length: 25 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface NumberPickerProps {
  label: string;
  options: number[];
  value: number;
  onChange: (value: number) => void;
}

/** A wheel on iOS and a dropdown on Android. It lists `value` even if `options` lacks it. */
const NumberPicker = ({
  label,
  options,
  value,
  onChange,
}: NumberPickerProps) => {
  const styles = useStyles();
  const { colors } = useThemeTokens();
  const numbers = [...new Set([...options, value])].sort((a, b) => a - b);

  return (
    <FieldFrame label={label}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={String(value)}
        onValueChange={text => onChange(Number(text))}
        dropdownIconColor={colors.textSecondary}
        itemStyle={styles.item}
        style={styles.picker}
      >
        {numbers.map(String).map(text => (
          <Picker.Item key={text} label={text} value={text} />
        ))}
      </Picker>
    </FieldFrame>
  );
};

interface DurationFieldProps {
  value: number;
  onChange: (durationMin: number) => void;
}

export const DurationField = ({ value, onChange }: DurationFieldProps) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const [pendingMin, setPendingMin] = useState(value);
  const hours = Math.floor(pendingMin / 60);
  const minutes = pendingMin % 60;

  return (
    <>
      <SelectField
        label={t('jobForm.duration')}
        value={formatDuration(value)}
        onPress={() => {
          setPendingMin(value);
          setIsOpen(true);
        }}
      />
      <Sheet
        hasOwnGestures
        isOpen={isOpen}
        title={t('jobForm.duration')}
        onClose={() => setIsOpen(false)}
      >
        <Columns minColumnWidth={60}>
          <NumberPicker
            label={t('jobForm.hours')}
            options={HOURS}
            value={hours}
            onChange={newHours => setPendingMin(newHours * 60 + minutes)}
          />
          <NumberPicker
            label={t('jobForm.minutes')}
            options={MINUTES}
            value={minutes}
            onChange={newMinutes => setPendingMin(hours * 60 + newMinutes)}
          />
        </Columns>
        <Button
          label={t('common.done')}
          isDisabled={pendingMin === 0}
          onPress={() => {
            onChange(pendingMin);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  picker: {
    ...typography.body,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  item: { color: colors.text },
}));

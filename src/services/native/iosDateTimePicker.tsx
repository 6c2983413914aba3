import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import {
  createThemedStyles,
  radii,
  spacing,
  useThemeTokens,
} from '../../theme';
import type { DateTimePickerProps } from '../deviceServices';
import { formatPickerValue, parsePickerValue } from './pickerValues';

/** On iOS the picker is an inline view. A Modal, unlike a Sheet, leaves it its drag gestures. */
export const createIosDateTimePicker = (
  NativePicker: ComponentType<IOSNativeProps>,
) =>
  function IosDateTimePicker({
    mode,
    value,
    onConfirm,
    onCancel,
  }: DateTimePickerProps) {
    const { t } = useTranslation();
    const { colors, isDark } = useThemeTokens();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [date, setDate] = useState(() => parsePickerValue(mode, value));

    return (
      <Modal transparent animationType="fade" onRequestClose={onCancel}>
        <Pressable
          accessible={false}
          style={styles.backdrop}
          onPress={onCancel}
        />
        <View
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <NativePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={date}
            onValueChange={(_event, nextDate) => setDate(nextDate)}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            style={styles.picker}
          />
          <Columns>
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={onCancel}
            />
            <Button
              label={t('common.done')}
              onPress={() => onConfirm(formatPickerValue(mode, date))}
            />
          </Columns>
        </View>
      </Modal>
    );
  };

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    marginBottom: -radii.sheet,
    backgroundColor: colors.scrim,
    opacity: 0.5,
  },
  panel: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  picker: { alignSelf: 'center' },
}));

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  ChipGroup,
  Columns,
  ErrorBanner,
  FieldFrame,
  IconButton,
  LinkButton,
  Sheet,
  TimeField,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing } from '../../theme';
import { END_OF_DAY, MIDNIGHT } from '../../utils/time';
import type { AvailabilityEditor } from './useAvailabilityEditor';
import {
  appendWindow,
  findWindowError,
  listWeekdays,
  MAX_WINDOWS_PER_DAY,
  setDayHours,
  type Hours,
} from './weeklyHours';

const MIN_TIME_FIELD_WIDTH = 105;

interface WindowFieldsProps {
  hours: Hours;
  error: ReturnType<typeof findWindowError>;
  onChange: (hours: Hours) => void;
  onRemove?: () => void;
}

const WindowFields = ({
  hours,
  error,
  onChange,
  onRemove,
}: WindowFieldsProps) => {
  const { t } = useTranslation();
  return (
    <FieldFrame error={error ? t(`availability.${error}`) : undefined}>
      <View style={styles.window}>
        <View style={styles.times}>
          <Columns minColumnWidth={MIN_TIME_FIELD_WIDTH}>
            <TimeField
              label={t('availability.from')}
              icon={undefined}
              value={hours.start}
              onChange={start => onChange({ ...hours, start })}
            />
            {/* A picker has no 24:00, so an end at midnight means the end of the day. */}
            <TimeField
              label={t('availability.until')}
              icon={undefined}
              value={hours.end === END_OF_DAY ? MIDNIGHT : hours.end}
              onChange={end =>
                onChange({ ...hours, end: end === MIDNIGHT ? END_OF_DAY : end })
              }
            />
          </Columns>
        </View>
        {onRemove && (
          <View style={styles.remove}>
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              label={t('availability.removeHours')}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
    </FieldFrame>
  );
};

interface HoursSheetProps {
  weekday: number;
  initialHours: Hours[];
  editor: AvailabilityEditor;
  onClose: () => void;
}

/** Open while mounted. */
export const HoursSheet = ({
  weekday,
  initialHours,
  editor,
  onClose,
}: HoursSheetProps) => {
  const { t } = useTranslation();
  const { firstWeekday, formatWeekday } = useFormatter();
  const isNarrow = useIsNarrow();
  const [dayHours, setEditedHours] = useState(initialHours);
  const [copyWeekdays, setCopyWeekdays] = useState<number[]>([]);
  const errors = dayHours.map((hours, index) =>
    findWindowError(hours, dayHours.slice(0, index)),
  );

  const replaceWindow = (index: number, ...replacements: Hours[]) =>
    setEditedHours(
      dayHours.flatMap((old, i) => (i === index ? replacements : old)),
    );

  const toggleCopyWeekday = (day: number) =>
    setCopyWeekdays(
      copyWeekdays.includes(day)
        ? copyWeekdays.filter(other => other !== day)
        : [...copyWeekdays, day],
    );

  const saveHours = async () => {
    const weekdays = [weekday, ...copyWeekdays];
    const weekly = setDayHours(editor.availability.weekly, weekdays, dayHours);
    if (await editor.save({ weekly })) {
      onClose();
    }
  };

  return (
    <Sheet isOpen onClose={onClose} title={formatWeekday(weekday)}>
      {dayHours.map((hours, index) => (
        <WindowFields
          key={index}
          hours={hours}
          error={errors[index] ?? null}
          onChange={changed => replaceWindow(index, changed)}
          onRemove={
            dayHours.length > 1 ? () => replaceWindow(index) : undefined
          }
        />
      ))}
      {dayHours.length < MAX_WINDOWS_PER_DAY && (
        <View style={styles.add}>
          <LinkButton
            icon="plus"
            label={t('availability.addHours')}
            onPress={() => setEditedHours(appendWindow(dayHours))}
          />
        </View>
      )}
      <ChipGroup label={t('availability.copyTo')}>
        {listWeekdays(firstWeekday)
          .filter(day => day !== weekday)
          .map(day => (
            <Chip
              key={day}
              role="checkbox"
              label={formatWeekday(day, 'weekdayShort')}
              accessibilityLabel={formatWeekday(day)}
              isSelected={copyWeekdays.includes(day)}
              onPress={() => toggleCopyWeekday(day)}
              style={isNarrow && styles.narrowChip}
            />
          ))}
      </ChipGroup>
      <ErrorBanner message={editor.errorMessage} />
      <Button
        label={t('common.save')}
        isLoading={editor.isSaving}
        isDisabled={errors.some(Boolean)}
        onPress={saveHours}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // Two rows of three.
  narrowChip: { flexBasis: '30%' },
  window: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  times: { flex: 1 },
  remove: { marginBottom: spacing.xs, marginHorizontal: -spacing.sm },
  add: { alignItems: 'flex-start' },
});

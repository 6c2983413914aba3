import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  IconButton,
  SegmentedControl,
  Touchable,
} from '../../components';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { sizes, spacing } from '../../theme';
import type { CalendarMode } from './timelineScale';

const MODES: CalendarMode[] = ['day', 'week'];

interface CalendarHeaderProps {
  date: string;
  today: string;
  isTodayVisible: boolean;
  mode: CalendarMode;
  onChangeDate: (date: string) => void;
  onChangeMode: (mode: CalendarMode) => void;
}

export const CalendarHeader = ({
  date,
  today,
  isTodayVisible,
  mode,
  onChangeDate,
  onChangeMode,
}: CalendarHeaderProps) => {
  const { t } = useTranslation();
  const { DateTimePicker } = useDeviceServices();
  const { formatDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const year = date.slice(0, 4);
  const isThisYear = today.startsWith(year);
  const month = isThisYear
    ? formatDate(date, isNarrow ? 'monthShort' : 'monthName')
    : `${formatDate(date, 'monthShort')} ${year}`;

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('calendar.chooseDate', { month })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.month}
      >
        <AppText
          variant={isNarrow && !isThisYear ? 'heading' : 'title'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.monthName}
        >
          {month}
        </AppText>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      {!isTodayVisible && (
        <IconButton
          variant="plain"
          icon="calendar-today"
          label={t('calendar.goToToday')}
          onPress={() => onChangeDate(today)}
        />
      )}
      <SegmentedControl
        options={MODES.map(value => ({
          value,
          label: t(`calendar.mode.${value}`),
        }))}
        value={mode}
        onChange={onChangeMode}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={date}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={pickedDate => {
            setIsPickerOpen(false);
            onChangeDate(pickedDate);
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: spacing.gutter,
  },
  month: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  monthName: { flexShrink: 1, textTransform: 'capitalize' },
});

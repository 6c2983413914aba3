import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconButton, Switch, Touchable } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { MAX_WINDOWS_PER_DAY, type Hours } from './weeklyHours';

interface WeekdayRowProps {
  weekday: number;
  dayHours: Hours[];
  isDisabled: boolean;
  onToggle: (isOpen: boolean) => void;
  onEdit: () => void;
  onAddWindow: () => void;
}

export const WeekdayRow = ({
  weekday,
  dayHours,
  isDisabled,
  onToggle,
  onEdit,
  onAddWindow,
}: WeekdayRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatClockTime, formatWeekday } = useFormatter();
  // On a narrow screen, hours are added only in the sheet that `onEdit` opens.
  const isNarrow = useIsNarrow();
  const day = formatWeekday(weekday);
  const windowTexts = dayHours.map(
    ({ start, end }) => `${formatClockTime(start)} – ${formatClockTime(end)}`,
  );

  return (
    <View style={styles.row}>
      <View style={styles.day}>
        <Switch
          label={day}
          value={dayHours.length > 0}
          onChange={onToggle}
          isDisabled={isDisabled}
        />
        <AppText variant="bodyStrong">
          {formatWeekday(weekday, 'weekdayShort')}
        </AppText>
      </View>
      {dayHours.length === 0 ? (
        <AppText variant="detail" color="textSecondary" style={styles.closed}>
          {t('availability.closed')}
        </AppText>
      ) : (
        <View style={styles.hours}>
          <Touchable
            aria-label={`${day}: ${windowTexts.join(', ')}`}
            disabled={isDisabled}
            onPress={onEdit}
            style={styles.windows}
          >
            {windowTexts.map(text => (
              <View
                key={text}
                style={[styles.window, isDisabled && styles.disabledWindow]}
              >
                <AppText
                  variant="label"
                  color={isDisabled ? 'textSecondary' : 'primary'}
                  align="center"
                >
                  {text}
                </AppText>
              </View>
            ))}
          </Touchable>
          {!isNarrow && (
            <View style={styles.addButton}>
              <IconButton
                variant="plain"
                icon="plus"
                label={t('availability.addHoursOn', { day })}
                isDisabled={
                  isDisabled || dayHours.length >= MAX_WINDOWS_PER_DAY
                }
                onPress={onAddWindow}
              />
            </View>
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  day: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  closed: { marginLeft: 'auto' },
  hours: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
  },
  addButton: { marginRight: -spacing.md },
  windows: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  window: {
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  disabledWindow: { backgroundColor: colors.background },
}));

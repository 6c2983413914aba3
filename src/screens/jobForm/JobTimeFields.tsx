import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Columns,
  DateField,
  DetailText,
  Icon,
  joinDetails,
  TimeField,
} from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';
import { ConflictBanner } from './ConflictBanner';
import { SuggestedTimes } from './SuggestedTimes';
import type { JobForm } from './useJobForm';
import type { useScheduleCheck } from './useScheduleCheck';

interface JobTimeFieldsProps {
  jobForm: JobForm;
  scheduleCheck: ReturnType<typeof useScheduleCheck>;
}

export const JobTimeFields = ({
  jobForm,
  scheduleCheck: { conflicts, drive },
}: JobTimeFieldsProps) => {
  const { values, changeValues } = jobForm;
  const { t } = useTranslation();
  const { formatDuration, formatTime, toInstant } = useFormatter();
  // Choosing a suggestion leaves this date, so that the other suggestions stay.
  const [searchDate, setSearchDate] = useState(values.date);
  const { address } = values.address;
  const isSkippedTime = toInstant(values.date, values.time) === null;

  return (
    <>
      <Columns>
        <DateField
          label={t('jobForm.date')}
          value={values.date}
          onChange={date => {
            changeValues({ date });
            setSearchDate(date);
          }}
        />
        <TimeField
          label={t('jobForm.start')}
          value={values.time}
          error={isSkippedTime ? t('jobForm.skippedTime') : undefined}
          onChange={time => changeValues({ time })}
        />
      </Columns>
      <ConflictBanner
        conflicts={conflicts}
        isSeries={values.repeatEveryWeeks > 0 || values.scope !== 'this'}
      />
      {drive && drive.travelMin > 0 && conflicts.length === 0 && (
        <View style={styles.drive}>
          <Icon name="car-clock" size={18} color="travelText" />
          <View style={styles.driveText}>
            <DetailText color="travelText">
              {joinDetails([
                t('day.drive.leaveBy', { time: formatTime(drive.leaveBy) }),
                t(
                  drive.isTravelEstimated
                    ? 'day.drive.estimated'
                    : 'day.drive.typical',
                  { duration: formatDuration(drive.travelMin) },
                ),
              ])}
            </DetailText>
          </View>
        </View>
      )}
      {address && values.serviceId && (
        <SuggestedTimes
          jobForm={jobForm}
          address={address}
          fromDate={searchDate}
          onSelect={(date, time) => changeValues({ date, time })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  drive: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  driveText: { flex: 1 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Columns,
  DateField,
  ErrorBanner,
  Sheet,
  showToast,
} from '../../components';
import { useToday } from '../../hooks/useNow';
import { addDays } from '../../utils/dates';
import {
  addRange,
  countRangeDays,
  MAX_RANGE_DAYS,
  type DateRange,
} from './daysOff';
import { JobsOnDaysOff } from './JobsOnDaysOff';
import type { AvailabilityEditor } from './useAvailabilityEditor';

interface DaysOffSheetProps {
  editor: AvailabilityEditor;
  onClose: () => void;
  onOpenJob: (jobId: string) => void;
}

const findRangeError = (range: DateRange, today: string) => {
  if (range.first < today) {
    return 'inPast';
  }
  if (range.last < range.first) {
    return 'lastBeforeFirst';
  }
  return countRangeDays(range) > MAX_RANGE_DAYS ? 'tooLong' : null;
};

/** Open while mounted. */
export const DaysOffSheet = ({
  editor,
  onClose,
  onOpenJob,
}: DaysOffSheetProps) => {
  const { t } = useTranslation();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const [range, setRange] = useState({ first: tomorrow, last: tomorrow });
  const rangeError = findRangeError(range, today);

  const changeFirstDay = (first: string) => {
    const keepsLastDay = range.last !== range.first && range.last >= first;
    setRange({ first, last: keepsLastDay ? range.last : first });
  };

  const saveRange = async () => {
    const daysOff = addRange(editor.availability.daysOff, range, today);
    if (await editor.save({ daysOff })) {
      onClose();
      showToast(t('common.saved'));
    }
  };

  return (
    <Sheet isOpen onClose={onClose} title={t('daysOff.add')}>
      <Columns>
        <DateField
          label={t('daysOff.firstDay')}
          value={range.first}
          onChange={changeFirstDay}
        />
        <DateField
          label={t('daysOff.lastDay')}
          value={range.last}
          onChange={last => setRange({ ...range, last })}
        />
      </Columns>
      {!rangeError && <JobsOnDaysOff range={range} onOpenJob={onOpenJob} />}
      <ErrorBanner
        message={rangeError ? t(`daysOff.${rangeError}`) : editor.errorMessage}
      />
      <Button
        label={t('common.save')}
        isLoading={editor.isSaving}
        isDisabled={Boolean(rangeError)}
        onPress={saveRange}
      />
    </Sheet>
  );
};

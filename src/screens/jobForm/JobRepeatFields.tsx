import { useTranslation } from 'react-i18next';

import { ChoiceField, Columns } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { addDays } from '../../utils/dates';
import { SERIES_SCOPES } from '../../utils/jobs';
import type { JobForm } from './useJobForm';

const WEEK_INTERVALS = [1, 2, 3, 4, 5, 6, 8, 10, 12, 26];
const JOB_COUNTS = [2, 3, 4, 6, 8, 12, 26, 52];

/** How a new job repeats, or which jobs of a series an edit applies to. */
export const JobRepeatFields = ({ jobForm }: { jobForm: JobForm }) => {
  const { job, values, changeValues } = jobForm;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  if (job) {
    return job.seriesId ? (
      <ChoiceField
        label={t('jobDetail.scope.label')}
        options={SERIES_SCOPES.map(value => ({
          value,
          label: t(`jobDetail.scope.${value}`),
        }))}
        value={values.scope}
        onChange={scope => changeValues({ scope })}
      />
    ) : null;
  }

  const getLastDate = (jobCount: number) =>
    addDays(values.date, (jobCount - 1) * values.repeatEveryWeeks * 7);
  return (
    <Columns>
      <ChoiceField
        label={t('jobForm.repeat.label')}
        options={[
          { value: 0, label: t('jobForm.repeat.never') },
          ...WEEK_INTERVALS.map(count => ({
            value: count,
            label: t('jobForm.repeat.every', { count }),
          })),
        ]}
        value={values.repeatEveryWeeks}
        onChange={repeatEveryWeeks => changeValues({ repeatEveryWeeks })}
      />
      {values.repeatEveryWeeks > 0 && (
        <ChoiceField
          label={t('jobForm.repeat.length')}
          options={JOB_COUNTS.map(count => ({
            value: count,
            label: t('calendar.jobCount', { count }),
            description: t('jobForm.repeat.until', {
              date: formatDate(getLastDate(count), 'full'),
            }),
          }))}
          value={values.repeatJobCount}
          onChange={repeatJobCount => changeValues({ repeatJobCount })}
        />
      )}
    </Columns>
  );
};

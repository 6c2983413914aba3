import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Columns,
  DraftBanner,
  ErrorBanner,
  FormField,
  ListRow,
  MoneyField,
  Screen,
  ScreenHeader,
  Switch,
  UpgradeSheet,
} from '../../components';
import { MAX_LONG_TEXT_LENGTH } from '../../config/limits';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useJob } from '../../hooks/useJobs';
import type { RootScreenProps } from '../../navigation/routes';
import { UncachedJob } from '../jobs/UncachedJob';
import { DurationField } from './DurationField';
import { JobPartiesCard } from './JobPartiesCard';
import { JobRepeatFields } from './JobRepeatFields';
import { JobTimeFields } from './JobTimeFields';
import { useJobForm } from './useJobForm';
import { useSaveJob } from './useSaveJob';
import { useScheduleCheck } from './useScheduleCheck';

const JobFormContent = ({ navigation, route }: RootScreenProps<'JobForm'>) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const jobForm = useJobForm(route.params ?? {});
  const { form, values, changeValues, job } = jobForm;
  const scheduleCheck = useScheduleCheck(jobForm);
  const { saveJob, isSaving, error, clearError, canNotifyClient, isComplete } =
    useSaveJob(jobForm);
  const hasConflict = scheduleCheck.conflicts.length > 0;
  const isOverLimit = error?.code === 'plan_limit_reached';

  const submitForm = form.handleSubmit(async () => {
    const result = await saveJob(hasConflict);
    if (result?.status === 'refused' && result.error.code === 'job_conflict') {
      await scheduleCheck.refetch();
    }
  });
  // The check's banner replaces a refusal, once it shows the conflict that caused it.
  useEffect(() => {
    if (hasConflict) {
      clearError();
    }
  }, [hasConflict, clearError]);

  return (
    <Screen
      header={
        <ScreenHeader
          variant="close"
          title={t(job ? 'jobForm.editTitle' : 'day.action.newJob')}
        />
      }
      footer={
        <>
          <ErrorBanner
            message={error && !isOverLimit ? getErrorMessage(error) : null}
          />
          {/* The marked fields may be scrolled out of view. */}
          {form.formState.isSubmitted && !isComplete && (
            <ErrorBanner message={t('jobForm.incomplete')} />
          )}
          <Button
            label={t(hasConflict ? 'jobForm.saveAnyway' : 'jobForm.save')}
            isLoading={isSaving}
            onPress={submitForm}
          />
        </>
      }
    >
      <DraftBanner form={form} defaultValues={jobForm.initialValues} />
      {!isOnline && (
        <Banner tone="neutral" icon="wifi-off" message={t('jobForm.offline')} />
      )}
      <JobPartiesCard jobForm={jobForm} />
      <JobTimeFields jobForm={jobForm} scheduleCheck={scheduleCheck} />
      {canNotifyClient && (
        <ListRow
          title={t('jobDetail.cancel.notify')}
          subtitle={t('jobForm.notifyHint')}
          trailing={
            <Switch
              label={t('jobDetail.cancel.notify')}
              value={values.shouldNotifyClient}
              onChange={shouldNotifyClient =>
                changeValues({ shouldNotifyClient })
              }
            />
          }
        />
      )}
      <Columns>
        <DurationField
          value={values.durationMin}
          onChange={durationMin => changeValues({ durationMin })}
        />
        <MoneyField
          control={form.control}
          name="price"
          label={t('jobForm.price')}
          isOptional={!values.serviceId}
        />
      </Columns>
      <JobRepeatFields jobForm={jobForm} />
      <FormField
        control={form.control}
        name="notes"
        label={t('jobForm.notes')}
        placeholder={t('jobForm.notesPlaceholder')}
        maxLength={MAX_LONG_TEXT_LENGTH}
        multiline
      />
      {!job && (
        <Button
          variant="plain"
          size="compact"
          icon="calendar-lock-outline"
          label={t('jobForm.blockInstead')}
          onPress={() =>
            navigation.replace('TimeBlockForm', {
              date: values.date,
            })
          }
        />
      )}
      <UpgradeSheet feature="jobs" isOpen={isOverLimit} onClose={clearError} />
    </Screen>
  );
};

export const JobFormScreen = (props: RootScreenProps<'JobForm'>) => {
  const { params } = props.route;
  const jobId = params?.jobId ?? params?.templateJobId;
  const job = useJob(jobId);
  return jobId && !job ? (
    <UncachedJob jobId={jobId} />
  ) : (
    <JobFormContent {...props} />
  );
};

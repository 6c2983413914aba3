import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobActions } from '../../hooks/useJobActions';
import { useGetJobContact } from '../../hooks/useJobContact';
import type { ApiFailure } from '../../services/api/errors';
import { toMilliseconds } from '../../utils/time';
import { getRepeat } from './jobFormValues';
import type { JobForm } from './useJobForm';

export const useSaveJob = (jobForm: JobForm) => {
  const { form, values, job, client, service, placement, patch } = jobForm;
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { clock } = useDeviceServices();
  const { formatDateTime, parseMoney } = useFormatter();
  const { createJob, updateJob } = useJobActions();
  const getJobContact = useGetJobContact();
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<ApiFailure | null>(null);
  const clearError = useCallback(() => setError(null), []);

  const canNotifyClient = Boolean(
    job &&
    patch?.start &&
    !patch.clientId &&
    toMilliseconds(patch.start) > clock.now() &&
    getJobContact(job).canBeNotified,
  );

  /** Returns null while a required choice is missing, which the form shows beside it. */
  const writeJob = (allowConflict: boolean) => {
    if (job && patch) {
      return updateJob(job.id, {
        ...patch,
        scope: values.scope,
        notifyClient: canNotifyClient && values.shouldNotifyClient,
        allowConflict,
      });
    }
    if (job || !client || !service || !placement) {
      return null;
    }
    return createJob({
      ...placement,
      clientId: client.id,
      serviceId: service.id,
      addOnIds: values.addOnIds,
      priceCents: parseMoney(values.price),
      notes: values.notes,
      accessNotes: values.accessNotes,
      repeat: getRepeat(values),
      allowConflict,
    });
  };

  const saveJob = async (allowConflict: boolean) => {
    setIsSaving(true);
    setError(null);
    const result = await writeJob(allowConflict);
    setIsSaving(false);
    if (result?.status === 'refused') {
      setError(result.error);
    } else if (result && placement) {
      form.discardDraft();
      const time = formatDateTime(placement.start);
      showToast(t(`jobForm.toast.${result.status}`, { time }));
      goBack();
    }
    return result;
  };

  return {
    saveJob,
    isSaving,
    error,
    clearError,
    canNotifyClient,
  };
};

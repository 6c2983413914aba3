import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobActions } from '../../hooks/useJobActions';
import { useGetJobContact } from '../../hooks/useJobContact';
import { useScreenExit } from '../../hooks/useScreenExit';
import type { ApiFailure } from '../../services/api/errors';
import { toMilliseconds } from '../../utils/time';
import { getRepeat } from './jobFormValues';
import type { JobForm } from './useJobForm';

export const useSaveJob = (jobForm: JobForm) => {
  const { form, values, job, client, service, placement, patch } = jobForm;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const getErrorMessage = useErrorMessage();
  const { clock } = useDeviceServices();
  const { formatDateTime, parseMoney } = useFormatter();
  const { createJob, updateJob } = useJobActions();
  const getJobContact = useGetJobContact();
  const [isSaving, setIsSaving] = useState(false);
  // Two quick taps both arrive before `isSaving` disables the button.
  const isSubmittedRef = useRef(false);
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

  const showRefusal = (refusal: ApiFailure) => {
    if (navigation.isFocused()) {
      setError(refusal);
    } else {
      const reason = getErrorMessage(refusal);
      showToast(t('jobForm.toast.refused', { reason }), { tone: 'error' });
    }
  };

  const saveJob = async (allowConflict: boolean) => {
    if (isSubmittedRef.current) {
      return null;
    }
    isSubmittedRef.current = true;
    setIsSaving(true);
    setError(null);
    const result = await writeJob(allowConflict);
    if (result && result.status !== 'refused' && placement) {
      form.discardDraft();
      const time = formatDateTime(placement.start);
      showToast(t(`jobForm.toast.${result.status}`, { time }));
      closeScreen();
      return result;
    }

    isSubmittedRef.current = false;
    setIsSaving(false);
    if (result?.status === 'refused') {
      showRefusal(result.error);
    }
    return result;
  };

  return {
    saveJob,
    isSaving,
    error,
    clearError,
    canNotifyClient,
    isComplete: Boolean(placement && (job || (client && service))),
  };
};

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components';
import type { ApiFailure } from '../services/api/errors';
import type { Job, JobPatch } from '../services/api/models';
import { addMinutes } from '../utils/time';
import { useCooldown } from './useCooldown';
import { useDeviceServices } from './useDeviceServices';
import { useErrorMessage } from './useErrorMessage';
import { useFormatter } from './useFormatter';
import { useJobActions } from './useJobActions';
import { useGetJobContact } from './useJobContact';

/** Longer than a double tap, which Android limits to 300 ms. */
const COOLDOWN_MS = 600;

/** The status changes of a working day, each with its toast. `onRefused` gets a refusal's message. */
export const useJobProgress = (onRefused?: (message: string) => void) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { clock, location } = useDeviceServices();
  const { updateJob } = useJobActions();
  const getJobContact = useGetJobContact();
  const getErrorMessage = useErrorMessage();
  const [error, setError] = useState<ApiFailure | null>(null);
  const { isCoolingDown, startCooldown } = useCooldown(COOLDOWN_MS);

  const savePatch = async (job: Job, patch: JobPatch) => {
    startCooldown();
    // A restored job may overlap another by now. Both are then flagged.
    const result = await updateJob(job.id, { ...patch, allowConflict: true });
    setError(result.status === 'refused' ? result.error : null);
    if (result.status === 'refused') {
      onRefused?.(getErrorMessage(result.error));
    }
    return result.status;
  };

  const saveUndoableStatus = async (
    job: Job,
    status: Job['status'],
    message: string,
  ) => {
    if ((await savePatch(job, { status })) !== 'refused') {
      const undo = () => savePatch(job, { status: job.status });
      showToast(message, {
        action: { label: t('common.undo'), onPress: undo },
      });
    }
  };

  const markOnTheWay = async (job: Job) => {
    const arrivesAt = addMinutes(clock.now(), job.travelFromPrevMin ?? 0);
    const notifyClient = getJobContact(job).canBeNotified;
    const status = await savePatch(job, {
      status: 'en_route',
      notifyClient,
      arrivesAt,
    });
    if (status === 'refused') {
      return;
    }
    showToast(
      notifyClient && status === 'saved'
        ? t('day.toast.arrivalSent', {
            client: job.clientName,
            time: formatTime(arrivesAt),
          })
        : t('day.toast.onTheWay'),
    );
    // Asked here, where the reason is plain: the position makes the next leave-by time exact.
    await location.requestPermission();
  };

  return {
    errorMessage: error && getErrorMessage(error),
    isCoolingDown,
    markOnTheWay,
    startJob: (job: Job) =>
      saveUndoableStatus(job, 'in_progress', t('day.toast.started')),
    completeJob: (job: Job) =>
      saveUndoableStatus(job, 'completed', t('day.toast.completed')),
    restoreJob: (job: Job) =>
      saveUndoableStatus(job, 'scheduled', t('day.toast.restored')),
  };
};

export type JobProgress = ReturnType<typeof useJobProgress>;

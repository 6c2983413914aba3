import { useTranslation } from 'react-i18next';

import { IconButton, showToast } from '../../components';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useJobActions } from '../../hooks/useJobActions';
import type { Job } from '../../services/api/models';

/** Keeps a job's time out of reordering. A started job never moves, so it has no pin. */
export const PinButton = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const { updateJob } = useJobActions();
  const getErrorMessage = useErrorMessage();
  if (job.status !== 'scheduled') {
    return null;
  }

  const togglePin = async () => {
    const result = await updateJob(job.id, { isPinned: !job.isPinned });
    if (result.status === 'refused') {
      showToast(getErrorMessage(result.error), { tone: 'error' });
    } else if (!job.isPinned) {
      showToast(t('route.pinned', { client: job.clientName }));
    }
  };

  return (
    <IconButton
      variant={job.isPinned ? 'tinted' : 'plain'}
      icon={job.isPinned ? 'pin' : 'pin-outline'}
      label={t(job.isPinned ? 'route.unpin' : 'route.pin', {
        client: job.clientName,
      })}
      onPress={togglePin}
    />
  );
};

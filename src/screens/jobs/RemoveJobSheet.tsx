import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ChoiceRow,
  ConfirmationSheet,
  ListRow,
  showToast,
  Switch,
} from '../../components';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobActions } from '../../hooks/useJobActions';
import { useGetJobContact } from '../../hooks/useJobContact';
import { useScreenExit } from '../../hooks/useScreenExit';
import type { ApiFailure } from '../../services/api/errors';
import type { Job, SeriesScope } from '../../services/api/models';
import { SERIES_SCOPES } from '../../utils/jobs';
import { toMilliseconds } from '../../utils/time';

export type Removal = 'cancel' | 'delete';

interface RemoveJobSheetProps {
  job: Job;
  removal: Removal;
  onClose: () => void;
  onDeletingChange: (isDeleting: boolean) => void;
}

export const RemoveJobSheet = ({
  job,
  removal,
  onClose,
  onDeletingChange,
}: RemoveJobSheetProps) => {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { clock } = useDeviceServices();
  const { formatDateTime } = useFormatter();
  const { deleteJob, updateJob } = useJobActions();
  const getErrorMessage = useErrorMessage();
  const { canBeNotified } = useGetJobContact()(job);
  const [scope, setScope] = useState<SeriesScope>('this');
  const [shouldNotify, setShouldNotify] = useState(true);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<ApiFailure | null>(null);
  const isDeletion = removal === 'delete';
  const canNotify =
    !isDeletion && canBeNotified && toMilliseconds(job.end) > clock.now();

  const removeJob = async () => {
    setIsSaving(true);
    onDeletingChange(isDeletion);
    const result = await (isDeletion
      ? deleteJob(job.id, { scope })
      : updateJob(job.id, {
          status: 'canceled',
          scope,
          notifyClient: canNotify && shouldNotify,
        }));
    setIsSaving(false);
    if (result.status === 'refused') {
      onDeletingChange(false);
      setError(result.error);
      return;
    }
    onClose();
    showToast(t(isDeletion ? 'day.toast.deleted' : 'day.toast.canceled'));
    if (isDeletion) {
      closeScreen();
    }
  };

  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      icon={isDeletion ? 'trash-can-outline' : 'calendar-remove-outline'}
      title={t(`jobDetail.${removal}.title`)}
      message={t(`jobDetail.${removal}.message`, {
        client: job.clientName,
        time: formatDateTime(job.start),
      })}
      confirmLabel={t(`jobDetail.${removal}.action`)}
      cancelLabel={t('jobDetail.keep')}
      isLoading={isSaving}
      error={error && getErrorMessage(error)}
      onConfirm={removeJob}
      onClose={onClose}
    >
      {job.seriesId && (
        <View role="radiogroup" aria-label={t('jobDetail.scope.label')}>
          {SERIES_SCOPES.map(option => (
            <ChoiceRow
              key={option}
              label={t(`jobDetail.scope.${option}`)}
              isSelected={option === scope}
              onPress={() => setScope(option)}
            />
          ))}
        </View>
      )}
      {canNotify && (
        <ListRow
          title={t('jobDetail.cancel.notify')}
          subtitle={t('jobDetail.cancel.notifyHint')}
          trailing={
            <Switch
              label={t('jobDetail.cancel.notify')}
              value={shouldNotify}
              onChange={setShouldNotify}
            />
          }
        />
      )}
    </ConfirmationSheet>
  );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Sheet, type ListRowProps } from '../../components';
import type { JobProgress } from '../../hooks/useJobProgress';
import { usePayments } from '../../hooks/useRecords';
import type { Job } from '../../services/api/models';
import { isUnstarted } from '../../utils/jobs';
import type { Removal } from './RemoveJobSheet';

interface JobMenuSheetProps {
  isOpen: boolean;
  job: Job;
  progress: JobProgress;
  onClose: () => void;
  onRemove: (removal: Removal) => void;
}

type MenuItem = ListRowProps & { onPress: () => void };

export const JobMenuSheet = ({
  isOpen,
  job,
  progress,
  onClose,
  onRemove,
}: JobMenuSheetProps) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hasCachedPayment = usePayments().some(({ jobId }) => jobId === job.id);
  const hasPayments = hasCachedPayment || job.paidCents > 0;
  const isCanceled = job.status === 'canceled';

  const items: (MenuItem | false)[] = [
    {
      icon: 'pencil-outline',
      title: t('jobDetail.menu.edit'),
      onPress: () => navigate('JobForm', { jobId: job.id }),
    },
    {
      icon: 'calendar-plus-outline',
      title: t('day.action.bookAgain'),
      onPress: () => navigate('JobForm', { templateJobId: job.id }),
    },
    isUnstarted(job) && {
      icon: 'check',
      title: t('jobDetail.menu.complete'),
      onPress: () => progress.completeJob(job),
    },
    job.status !== 'scheduled' &&
      !isCanceled && {
        icon: 'restore',
        title: t('jobDetail.menu.reset'),
        onPress: () => progress.restoreJob(job),
      },
    !isCanceled && {
      icon: 'calendar-remove-outline',
      tone: 'travel',
      title: t('jobDetail.cancel.action'),
      onPress: () => onRemove('cancel'),
    },
    {
      icon: 'trash-can-outline',
      tone: 'error',
      title: t('jobDetail.delete.action'),
      titleColor: 'error',
      subtitle: hasPayments ? t('jobDetail.delete.blocked') : null,
      isDisabled: hasPayments,
      onPress: () => onRemove('delete'),
    },
  ];

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={job.clientName}>
      <View>
        {items.map(
          item =>
            item && (
              <ListRow
                key={item.title}
                {...item}
                trailing={null}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
};

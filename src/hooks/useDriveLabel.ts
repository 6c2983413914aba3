import { useTranslation } from 'react-i18next';

import type { Job } from '../services/api/models';
import { getDrive } from '../utils/scheduling';
import { useFormatter } from './useFormatter';

/** Returns a function that words the drive to a job, such as "25 min · 11.4 km". */
export const useDriveLabel = () => {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatter();

  return (job: Job): string => {
    const drive = getDrive(job);
    if (!drive?.minutes) {
      return t('day.drive.sameAddress');
    }
    return t(drive.isEstimated ? 'day.drive.estimatedLeg' : 'day.drive.leg', {
      duration: formatDuration(drive.minutes),
      distance: formatDistance(drive.distanceMeters),
    });
  };
};

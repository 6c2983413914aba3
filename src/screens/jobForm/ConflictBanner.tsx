import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { JobConflict } from './estimateScheduleCheck';

interface ConflictBannerProps {
  conflicts: JobConflict[];
  /** True when the conflicts are those of several repeats. */
  isSeries: boolean;
}

export const ConflictBanner = ({
  conflicts,
  isSeries,
}: ConflictBannerProps) => {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime, formatTimeRange, toDate } =
    useFormatter();
  const [conflict] = conflicts;
  if (!conflict) {
    return null;
  }
  const getName = ({ otherName }: JobConflict) =>
    otherName || t('calendar.block.defaultTitle');

  if (isSeries) {
    const lines = conflicts.map(
      item =>
        `\n${formatDate(toDate(item.start))}: ${getName(item)}, ${formatTimeRange(item.otherStart, item.otherEnd)}`,
    );
    return (
      <Banner
        tone="travel"
        title={t('jobForm.conflict.series', { count: conflicts.length })}
        message={lines.join('')}
      />
    );
  }

  const params = {
    name: getName(conflict),
    late: formatDuration(conflict.lateByMin),
    start: formatTime(conflict.otherStart),
    end: formatTime(conflict.otherEnd),
    buffer: formatDuration(conflict.bufferMin),
    drive: formatDuration(conflict.travelMin),
  };
  const gapKey = conflict.bufferMin > 0 ? 'bufferAndDrive' : 'drive';
  const gap = t(`jobForm.conflict.gap.${gapKey}`, params);
  return (
    <Banner
      tone="travel"
      title={t(`jobForm.conflict.${conflict.kind}.title`, params)}
      message={t(`jobForm.conflict.${conflict.kind}.message`, {
        ...params,
        gap,
      })}
    />
  );
};

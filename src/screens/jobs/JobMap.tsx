import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton, MapHeader } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { JobLeg } from './useJobLeg';

const HEIGHT_RATIO = 0.32;

export const JobMap = ({
  leg: { job, origin, stopNumber },
  onMenuPress,
}: {
  leg: JobLeg;
  onMenuPress: () => void;
}) => {
  const { t } = useTranslation();
  const { formatAddress } = useFormatter();
  const { height } = useWindowDimensions();

  return (
    <MapHeader
      height={height * HEIGHT_RATIO}
      origin={origin}
      pins={[{ ...job.address, label: stopNumber?.toString() }]}
      accessibilityLabel={t('jobDetail.mapLabel', {
        address: formatAddress(job.address),
      })}
      trailing={
        <IconButton
          icon="dots-horizontal"
          label={t('jobDetail.menu.label')}
          onPress={onMenuPress}
        />
      }
    />
  );
};

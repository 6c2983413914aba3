import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, MapHeader } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles } from '../../theme';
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

/** Keeps the status bar readable while the map and the cards scroll under it. */
export const StatusBarScrim = () => {
  const styles = useStyles();
  return <View style={[styles.scrim, { height: useSafeAreaInsets().top }]} />;
};

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    opacity: 0.8,
    backgroundColor: colors.background,
  },
}));

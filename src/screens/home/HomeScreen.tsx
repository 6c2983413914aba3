import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorBanner, Screen, ShortcutRow } from '../../components';
import { useJobProgress } from '../../hooks/useJobProgress';
import { useNow, useToday } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import { AccountPrompts } from './AccountPrompts';
import { Agenda } from './Agenda';
import { DayCard } from './DayCard';
import { HomeHeader } from './HomeHeader';
import { HomeNotices } from './HomeNotices';
import { OpenJobNotice } from './OpenJobNotice';
import { OwedJobsCard } from './OwedJobsCard';
import { useRequestedNavigation } from './useRequestedNavigation';

const COUNTDOWN_INTERVAL_MS = 10_000;

export const HomeScreen = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { refresh } = useRefresh();
  const progress = useJobProgress();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const today = useToday();
  useRequestedNavigation();

  return (
    <Screen header={<HomeHeader now={now} today={today} />} onRefresh={refresh}>
      <HomeNotices />
      <DayCard now={now} today={today} progress={progress} />
      <ErrorBanner message={progress.errorMessage} />
      <OwedJobsCard today={today} />
      <OpenJobNotice today={today} />
      <ShortcutRow
        shortcuts={[
          {
            icon: 'plus',
            label: t('day.action.newJob'),
            onPress: () => navigate('JobForm'),
          },
          {
            icon: 'qrcode',
            label: t('day.action.charge'),
            onPress: () => navigate('Charge'),
          },
          {
            icon: 'map-marker-path',
            label: t('day.action.route'),
            onPress: () => navigate('RouteOfDay'),
          },
          {
            icon: 'link-variant',
            label: t('day.action.bookingLink'),
            onPress: () => navigate('BookingLink'),
          },
        ]}
      />
      <Agenda now={now} today={today} />
      <AccountPrompts today={today} />
    </Screen>
  );
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, RefusedEditsBanner } from '../../components';
import { useAlertPermissions } from '../../hooks/useAlertPermissions';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBusiness } from '../../hooks/useRecords';
import { useAppSelector } from '../../store/hooks';
import { selectPendingEditCount } from '../../store/jobSelectors';

const ConnectionNotice = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useAppSelector(selectPendingEditCount);
  const isRetrying = useAppSelector(state => state.connection.failureCount > 0);

  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon="wifi-off"
        title={t('home.offline.title')}
        message={
          count > 0
            ? t('home.offline.unsent', { count })
            : t('home.offline.message')
        }
      />
    );
  }
  return isRetrying && count > 0 ? (
    <Banner
      tone="neutral"
      icon="cloud-upload-outline"
      message={t('home.retrying', { count })}
    />
  ) : null;
};

const AlertsNotice = () => {
  const { t } = useTranslation();
  const { alerts } = useDeviceServices();
  const { permissions, canPrompt, enableAlerts } = useAlertPermissions();

  if (!permissions) {
    return null;
  }
  if (permissions.notifications !== 'granted') {
    return (
      <Banner
        tone="travel"
        icon="bell-off-outline"
        title={t('home.alertsOff.title')}
        message={t('home.alertsOff.message')}
        action={{
          label: t(canPrompt ? 'home.alertsOff.turnOn' : 'home.openSettings'),
          onPress: enableAlerts,
        }}
      />
    );
  }
  return permissions.areExactAlarmsAllowed ? null : (
    <Banner
      tone="travel"
      icon="alarm"
      title={t('home.alertsLate.title')}
      message={t('home.alertsLate.message')}
      action={{
        label: t('home.openSettings'),
        onPress: alerts.openExactAlarmSettings,
      }}
    />
  );
};

export const HomeNotices = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { planStatus } = useBusiness();

  return (
    <>
      <ConnectionNotice />
      <RefusedEditsBanner />
      {planStatus === 'past_due' && (
        <Banner
          tone="travel"
          icon="credit-card-clock-outline"
          title={t('home.pastDue.title')}
          message={t('home.pastDue.message')}
          action={{
            label: t('home.pastDue.action'),
            onPress: () => navigate('Plan'),
          }}
        />
      )}
      <AlertsNotice />
    </>
  );
};

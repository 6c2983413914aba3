import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SkeletonList,
  StatusBadge,
} from '../../components';
import { useAlertPermissions } from '../../hooks/useAlertPermissions';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useBusiness } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import type { PermissionStatus } from '../../services/deviceServices';

const LeaveAlertStatus = () => {
  const { t } = useTranslation();
  const { alerts } = useDeviceServices();
  const { permissions, canPrompt, enableAlerts } = useAlertPermissions();

  if (!permissions) {
    return <SkeletonList rowCount={2} />;
  }
  if (permissions.notifications !== 'granted') {
    return (
      <EmptyState
        icon="bell-off-outline"
        tone="travel"
        title={t('settings.notifications.off.title')}
        message={t('settings.notifications.off.message')}
        action={{
          label: t(
            canPrompt
              ? 'settings.notifications.turnOn'
              : 'settings.notifications.openSettings',
          ),
          onPress: enableAlerts,
        }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="bell-ring-outline"
        tone="success"
        title={t('settings.notifications.on.title')}
        message={t('settings.notifications.on.message')}
        secondaryAction={{
          label: t('settings.notifications.changeSound'),
          onPress: alerts.openNotificationSettings,
        }}
      />
      {!permissions.areExactAlarmsAllowed && (
        <Banner
          tone="travel"
          icon="alarm"
          title={t('settings.notifications.inexact.title')}
          message={t('settings.notifications.inexact.message')}
          action={{
            label: t('settings.notifications.inexact.action'),
            onPress: alerts.openExactAlarmSettings,
          }}
        />
      )}
    </>
  );
};

const LocationRow = () => {
  const { t } = useTranslation();
  const { location, externalApps } = useDeviceServices();
  const isForeground = useIsForeground();
  // Android reports a refusal only in answer to a request.
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    if (isForeground) {
      location.isPermitted().then(isPermitted => {
        if (isPermitted) {
          setStatus('granted');
        }
      });
    }
  }, [isForeground, location]);

  const changePermission = async () =>
    status === 'undetermined'
      ? setStatus(await location.requestPermission())
      : externalApps.openAppSettings();

  return (
    <ListRow
      icon="crosshairs-gps"
      tone="travel"
      title={t('settings.notifications.location.title')}
      subtitle={t(
        `settings.notifications.location.${status === 'denied' ? 'denied' : 'summary'}`,
      )}
      trailing={
        status === 'granted' ? (
          <StatusBadge
            tone="success"
            label={t('settings.notifications.location.granted')}
          />
        ) : undefined
      }
      onPress={changePermission}
    />
  );
};

const BookingsRow = () => {
  const { t } = useTranslation();
  const { capabilities } = useBusiness();
  const { session } = useSession();
  const { permissions } = useAlertPermissions();
  const isPushBlocked = permissions && permissions.notifications !== 'granted';
  const pushKey = isPushBlocked ? 'pushBlocked' : 'push';
  const messageKey = session?.destination.includes('@') ? 'email' : 'sms';

  return (
    <ListRow
      icon="calendar-check-outline"
      title={t('settings.notifications.bookings.title')}
      subtitle={t(
        `settings.notifications.bookings.${capabilities.push ? pushKey : messageKey}`,
      )}
    />
  );
};

export const NotificationsScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('settings.notifications.title')} />}>
      <LeaveAlertStatus />
      <ListCard>
        <LocationRow />
        <BookingsRow />
      </ListCard>
    </Screen>
  );
};

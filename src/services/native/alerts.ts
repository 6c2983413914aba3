import type * as Notifee from '@notifee/react-native';
import type { Linking, PlatformOSType } from 'react-native';

import { lightTokens } from '../../theme/themes';
import type {
  AlertPermissions,
  Alerts,
  KeyValueStorage,
  PermissionStatus,
} from '../deviceServices';

const CHANNEL_ID = 'leave-alerts';
const PROMPT_SHOWN_KEY = 'device:notification-prompt-shown';

interface AlertLibraries {
  notifee: typeof Notifee;
  linking: Pick<typeof Linking, 'openSettings'>;
  storage: KeyValueStorage;
  platform: PlatformOSType;
}

/** Call this at start-up: notifee needs its background handler before the first event. */
export const createAlerts = (libraries: AlertLibraries): Alerts => {
  const { notifee, linking, storage, platform } = libraries;
  const { default: api, AlarmType, AuthorizationStatus } = notifee;

  const getNotificationStatus = async (
    status: Notifee.AuthorizationStatus,
  ): Promise<PermissionStatus> => {
    if (status >= AuthorizationStatus.AUTHORIZED) {
      return (await api.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
    }
    if (platform === 'ios') {
      return status === AuthorizationStatus.DENIED ? 'denied' : 'undetermined';
    }
    // Android reports DENIED before the first prompt too.
    const stored = await storage.getMany([PROMPT_SHOWN_KEY]);
    return stored[PROMPT_SHOWN_KEY] ? 'denied' : 'undetermined';
  };

  const toPermissions = async (
    settings: Notifee.NotificationSettings,
  ): Promise<AlertPermissions> => ({
    notifications: await getNotificationStatus(settings.authorizationStatus),
    areExactAlarmsAllowed:
      settings.android.alarm !== notifee.AndroidNotificationSetting.DISABLED,
  });

  return {
    getPermissions: async () =>
      toPermissions(await api.getNotificationSettings()),

    async requestPermission() {
      const settings = await api.requestPermission();
      await storage.setMany({ [PROMPT_SHOWN_KEY]: 'true' });
      return toPermissions(settings);
    },

    // notifee's method does nothing on iOS.
    openNotificationSettings: () =>
      platform === 'ios'
        ? linking.openSettings()
        : api.openNotificationSettings(),

    openExactAlarmSettings: () => api.openAlarmPermissionSettings(),

    listScheduledJobIds: () => api.getTriggerNotificationIds(),

    async schedule({ jobId, fireAt, title, body }, { isExact, channelName }) {
      await api.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: notifee.AndroidImportance.HIGH,
        sound: 'default',
      });
      const toDisplayText = platform === 'android' ? escapeHtml : String;
      await api.createTriggerNotification(
        {
          id: jobId,
          title: toDisplayText(title),
          body: toDisplayText(body),
          android: {
            channelId: CHANNEL_ID,
            importance: notifee.AndroidImportance.HIGH,
            smallIcon: 'ic_notification',
            color: lightTokens.colors.brand,
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: notifee.TriggerType.TIMESTAMP,
          timestamp: fireAt,
          alarmManager: {
            type: isExact
              ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
              : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    },

    cancel: jobIds => api.cancelTriggerNotifications(jobIds),

    subscribeToTaps: trackTaps(libraries),
  };
};

/** On Android, notifee renders a notification's title and body as HTML. */
const escapeHtml = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** Listens from start-up, and keeps the latest tap until the app subscribes. */
const trackTaps = ({
  notifee: { default: api, EventType },
  platform,
}: AlertLibraries): Alerts['subscribeToTaps'] => {
  let listener: ((jobId: string) => void) | undefined;
  let pendingJobId: string | undefined;

  const deliverPendingTap = () => {
    if (listener && pendingJobId) {
      listener(pendingJobId);
      pendingJobId = undefined;
    }
  };

  const handleEvent = async ({ type, detail }: Notifee.Event) => {
    if (type === EventType.PRESS) {
      pendingJobId = detail.notification?.id;
      deliverPendingTap();
    }
  };
  api.onForegroundEvent(handleEvent);
  api.onBackgroundEvent(handleEvent);

  const deliverLaunchTap = async () => {
    // iOS reports the tap that launched the app as an ordinary event.
    if (platform === 'android') {
      const launch = await api.getInitialNotification();
      pendingJobId ??= launch?.notification.id;
    }
    deliverPendingTap();
  };

  return nextListener => {
    listener = nextListener;
    deliverLaunchTap();
    return () => {
      listener = undefined;
    };
  };
};

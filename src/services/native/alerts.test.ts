import type * as Notifee from '@notifee/react-native';
import * as notificationTypes from '@notifee/react-native/dist/types/Notification';
import * as androidTypes from '@notifee/react-native/dist/types/NotificationAndroid';
import * as triggerTypes from '@notifee/react-native/dist/types/Trigger';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { waitFor } from '@testing-library/react-native';
import type { PlatformOSType } from 'react-native';

import { createTestServices } from '../../../test/testServices';
import { createAlerts } from './alerts';

const { AuthorizationStatus, EventType } = notificationTypes;
const { AndroidNotificationSetting } = androidTypes;
const { AlarmType } = triggerTypes;

const ALERT = {
  jobId: 'job-1',
  fireAt: Date.UTC(2999, 0, 1),
  title: 'Time to leave',
  body: 'Tom <3 & Sons',
};
const OPTIONS = { isExact: true, channelName: 'Leave alerts' };
const TAP = {
  type: EventType.PRESS,
  detail: { notification: { id: 'job-1' } },
};

const setUpAlerts = (
  platform: PlatformOSType,
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
) => {
  const getSettings = async () => ({ authorizationStatus, android: { alarm } });
  const api = {
    getNotificationSettings: getSettings,
    requestPermission: getSettings,
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn((notification, trigger) => [
      validateNotification(notification),
      validateTrigger(trigger),
    ]),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  };
  const enums = { ...notificationTypes, ...androidTypes, ...triggerTypes };
  const linking = { openSettings: jest.fn() };
  const alerts = createAlerts({
    notifee: { ...enums, default: api } as unknown as typeof Notifee,
    linking,
    storage: createTestServices().storage,
    platform,
  });
  return { alerts, api, linking };
};

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('iOS authorization status %i is %s', async (status, expected) => {
  const { alerts } = setUpAlerts('ios', status);

  expect((await alerts.getPermissions()).notifications).toBe(expected);
});

test('on Android, permission is undetermined until the prompt is refused', async () => {
  const { alerts } = setUpAlerts('android', AuthorizationStatus.DENIED);

  expect((await alerts.getPermissions()).notifications).toBe('undetermined');
  await alerts.requestPermission();
  expect((await alerts.getPermissions()).notifications).toBe('denied');
});

test('a blocked channel counts as denied', async () => {
  const { alerts, api } = setUpAlerts('android');
  api.isChannelBlocked.mockResolvedValue(true);

  expect((await alerts.getPermissions()).notifications).toBe('denied');
});

test('a missing exact alarm permission is reported', async () => {
  const { alerts } = setUpAlerts(
    'android',
    AuthorizationStatus.AUTHORIZED,
    AndroidNotificationSetting.DISABLED,
  );

  expect((await alerts.getPermissions()).areExactAlarmsAllowed).toBe(false);
});

test('on iOS, notification settings open the settings of the app', async () => {
  const { alerts, linking } = setUpAlerts('ios');

  await alerts.openNotificationSettings();

  expect(linking.openSettings).toHaveBeenCalled();
});

test.each([
  [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('an alert with isExact=%s fires while idle', async (isExact, type) => {
  const { alerts, api } = setUpAlerts('android');

  await alerts.schedule(ALERT, { ...OPTIONS, isExact });

  expect(api.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'job-1' }),
    expect.objectContaining({
      timestamp: ALERT.fireAt,
      alarmManager: { type },
    }),
  );
});

test.each([
  ['android', 'Tom &lt;3 &amp; Sons'],
  ['ios', 'Tom <3 & Sons'],
] as const)('on %s, the body displays as typed', async (platform, expected) => {
  const { alerts, api } = setUpAlerts(platform);

  await alerts.schedule(ALERT, OPTIONS);

  expect(api.createTriggerNotification.mock.lastCall?.[0].body).toBe(expected);
});

test('a tap before the app subscribes is delivered afterwards', async () => {
  const { alerts, api } = setUpAlerts('ios');
  const listener = jest.fn();

  await api.onBackgroundEvent.mock.lastCall[0](TAP);
  alerts.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['job-1']]);
});

test('the tap that launched the Android app is delivered', async () => {
  const { alerts, api } = setUpAlerts('android');
  const listener = jest.fn();
  api.getInitialNotification.mockResolvedValue(TAP.detail);

  alerts.subscribeToTaps(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([['job-1']]));
});

test('a dismissed alert is not a tap', async () => {
  const { alerts, api } = setUpAlerts('ios');
  const listener = jest.fn();
  alerts.subscribeToTaps(listener);

  const handleEvent = api.onForegroundEvent.mock.lastCall[0];
  await handleEvent({ ...TAP, type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});

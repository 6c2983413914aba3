import type {
  AlertPermissions,
  Alerts,
} from '../../src/services/deviceServices';
import {
  answerPermissionPrompt,
  getDeviceState,
  getDeviceTime,
  recordExternalAction,
  updateDeviceState,
  watchDeviceState,
} from './deviceState';

const TIMER_INTERVAL_MS = 500;

const getPermissions = async (): Promise<AlertPermissions> => {
  const { notificationPermission, areExactAlarmsAllowed } = getDeviceState();
  return { notifications: notificationPermission, areExactAlarmsAllowed };
};

const listAlertsExcept = (jobIds: string[]) =>
  getDeviceState().scheduledAlerts.filter(
    alert => !jobIds.includes(alert.jobId),
  );

export const fireDueAlerts = (): void => {
  const { scheduledAlerts, firedAlerts, notificationPermission } =
    getDeviceState();
  const dueAlerts = scheduledAlerts.filter(
    alert => alert.fireAt <= getDeviceTime(),
  );
  if (dueAlerts.length > 0) {
    updateDeviceState({
      scheduledAlerts: listAlertsExcept(dueAlerts.map(alert => alert.jobId)),
      firedAlerts:
        notificationPermission === 'granted'
          ? [...firedAlerts, ...dueAlerts]
          : firedAlerts,
    });
  }
};

export const startAlertTimer = (): void => {
  setInterval(fireDueAlerts, TIMER_INTERVAL_MS);
};

export const alerts: Alerts = {
  getPermissions,
  requestPermission: () => {
    answerPermissionPrompt('notificationPermission');
    return getPermissions();
  },
  openNotificationSettings: () =>
    recordExternalAction('settings', 'Notifications'),
  openExactAlarmSettings: () =>
    recordExternalAction('settings', 'Alarms and reminders'),
  listScheduledJobIds: async () =>
    getDeviceState().scheduledAlerts.map(alert => alert.jobId),
  schedule: async alert => {
    if (alert.fireAt <= getDeviceTime()) {
      throw new Error(`fireAt=${alert.fireAt} must be in the future`);
    }
    updateDeviceState({
      scheduledAlerts: [...listAlertsExcept([alert.jobId]), alert],
    });
  },
  cancel: async jobIds =>
    updateDeviceState({ scheduledAlerts: listAlertsExcept(jobIds) }),
  subscribeToTaps: listener => {
    const reportTap = (jobId: string | null) => {
      if (jobId) {
        updateDeviceState({ tappedJobId: null });
        listener(jobId);
      }
    };
    reportTap(getDeviceState().tappedJobId);
    return watchDeviceState('tappedJobId', reportTap);
  },
};

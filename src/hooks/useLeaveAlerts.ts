import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createAlertReconciler } from '../services/leaveAlerts';
import { alertTapped } from '../store/alertsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectStopsFromDate } from '../store/jobSelectors';
import { applyPositionDrive } from '../store/positionDrive';
import { useDeviceServices } from './useDeviceServices';
import { useFormatter } from './useFormatter';
import { useToday } from './useNow';

/**
 * Derives the pending alerts from the jobs. Each resume reads the permissions into a new object,
 * which runs the effect again and so refills the alerts. An expired session keeps its alerts.
 */
export const useLeaveAlerts = (): void => {
  const { t } = useTranslation();
  const { formatAddress, formatDuration, formatTime } = useFormatter();
  const services = useDeviceServices();
  const dispatch = useAppDispatch();
  const today = useToday();
  const stops = useAppSelector(state => selectStopsFromDate(state, today));
  const permissions = useAppSelector(state => state.alerts.permissions);
  const positionDrive = useAppSelector(state => state.alerts.positionDrive);
  const hasAccount = useAppSelector(state => state.session.account !== null);
  const [reconcileLeaveAlerts] = useState(() =>
    createAlertReconciler(services),
  );

  useEffect(() => {
    if (!permissions) {
      return;
    }
    reconcileLeaveAlerts({
      jobs: hasAccount
        ? stops.map(job => applyPositionDrive(job, positionDrive))
        : [],
      permissions,
      channelName: t('day.alert.channel'),
      describeJob: job => ({
        title: t('day.alert.title', { client: job.clientName }),
        body: t('day.alert.body', {
          service: job.serviceName,
          time: formatTime(job.start),
          duration: formatDuration(job.travelFromPrevMin ?? 0),
          address: formatAddress(job.address),
        }),
      }),
    });
  }, [
    stops,
    positionDrive,
    permissions,
    hasAccount,
    reconcileLeaveAlerts,
    t,
    formatAddress,
    formatDuration,
    formatTime,
  ]);

  useEffect(
    () =>
      services.alerts.subscribeToTaps(jobId => dispatch(alertTapped(jobId))),
    [services, dispatch],
  );
};

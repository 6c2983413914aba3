import { toMilliseconds } from '../utils/time';
import type { Job } from './api/models';
import type {
  AlertPermissions,
  DeviceServices,
  LeaveAlert,
} from './deviceServices';

/** Android's limit on pending notifications. That of iOS is 64. */
const MAX_PENDING_ALERTS = 50;
/** notifee rejects a time that is not in the future. */
const OVERDUE_ALERT_DELAY_MS = 2_000;

interface AlertPlan {
  jobs: Job[];
  permissions: AlertPermissions;
  channelName: string;
  describeJob(job: Job): Pick<LeaveAlert, 'title' | 'body'>;
}

/** Returns null if the job needs no alert. */
const getFireTime = (job: Job, isPending: boolean, now: number) => {
  if (job.status !== 'scheduled' || !job.leaveBy) {
    return null;
  }
  const leaveBy = toMilliseconds(job.leaveBy);
  if (leaveBy > now) {
    return leaveBy;
  }
  // A longer drive can move leaveBy into the past before its alert has fired.
  return isPending && toMilliseconds(job.start) > now
    ? now + OVERDUE_ALERT_DELAY_MS
    : null;
};

const listAlerts = (
  plan: AlertPlan,
  pendingJobIds: string[],
  now: number,
): LeaveAlert[] =>
  plan.permissions.notifications === 'granted'
    ? plan.jobs
        .flatMap(job => {
          const fireAt = getFireTime(job, pendingJobIds.includes(job.id), now);
          return fireAt === null ? [] : { job, fireAt };
        })
        .sort((a, b) => a.fireAt - b.fireAt)
        .slice(0, MAX_PENDING_ALERTS)
        .map(({ job, fireAt }) => ({
          jobId: job.id,
          fireAt,
          ...plan.describeJob(job),
        }))
    : [];

/** Returns reconcileLeaveAlerts, which makes the phone's pending alerts equal to those of a plan. */
export const createAlertReconciler = ({
  alerts,
  clock,
}: Pick<DeviceServices, 'alerts' | 'clock'>) => {
  // What this process scheduled for each job, so that an unchanged alert costs no native call.
  const fingerprints = new Map<string, string>();
  let lastRun = Promise.resolve();

  const applyPlan = async (plan: AlertPlan) => {
    const pendingJobIds = await alerts.listScheduledJobIds();
    const expectedAlerts = listAlerts(plan, pendingJobIds, clock.now());
    const obsoleteJobIds = pendingJobIds.filter(
      jobId => !expectedAlerts.some(alert => alert.jobId === jobId),
    );
    if (obsoleteJobIds.length > 0) {
      await alerts.cancel(obsoleteJobIds);
    }

    const options = {
      isExact: plan.permissions.areExactAlarmsAllowed,
      channelName: plan.channelName,
    };
    for (const alert of expectedAlerts) {
      const fingerprint = JSON.stringify([alert, options]);
      const isUnchanged =
        pendingJobIds.includes(alert.jobId) &&
        fingerprints.get(alert.jobId) === fingerprint;
      if (!isUnchanged && alert.fireAt > clock.now()) {
        await alerts.schedule(alert, options);
        fingerprints.set(alert.jobId, fingerprint);
      }
    }
  };

  return (plan: AlertPlan): Promise<void> => {
    const runPlan = () => applyPlan(plan);
    lastRun = lastRun.then(runPlan, runPlan);
    return lastRun;
  };
};

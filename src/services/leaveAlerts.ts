import type { Job } from './api/models';
import type {
  AlertPermissions,
  DeviceServices,
  LeaveAlert,
} from './deviceServices';

/** Android's limit on pending notifications. That of iOS is 64. */
export const MAX_PENDING_ALERTS = 50;

export interface AlertPlan {
  jobs: Job[];
  permissions: AlertPermissions;
  channelName: string;
  describeJob(job: Job): Pick<LeaveAlert, 'title' | 'body'>;
}

const listAlerts = (plan: AlertPlan, now: number): LeaveAlert[] =>
  plan.permissions.notifications === 'granted'
    ? plan.jobs
        .filter(job => job.status === 'scheduled')
        .map(job => ({
          job,
          fireAt: job.leaveBy ? Date.parse(job.leaveBy) : 0,
        }))
        .filter(({ fireAt }) => fireAt > now)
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
    const expectedAlerts = listAlerts(plan, clock.now());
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

import { buildJob } from '../../test/factories';
import type { Job } from '../services/api/models';
import { listRecentClientIds, summarizeActivity } from './clientActivity';

const NOW = Date.parse('2027-06-15T12:00:00Z');

const buildJobOnDay = (day: number, fields: Partial<Job> = {}) =>
  buildJob({ clientId: 'ann', start: `2027-06-${day}T10:00:00Z`, ...fields });

describe('summarizeActivity', () => {
  it('finds the jobs on either side of now', () => {
    const jobs = [10, 14, 16, 20].map(day => buildJobOnDay(day));

    expect(summarizeActivity(jobs, NOW).get('ann')).toMatchObject({
      lastJob: jobs[1],
      nextJob: jobs[2],
    });
  });

  it('ignores canceled jobs', () => {
    const jobs = [buildJobOnDay(16, { status: 'canceled' })];

    expect(summarizeActivity(jobs, NOW).size).toBe(0);
  });

  it('counts only the balance of completed jobs as owed', () => {
    const jobs = [
      buildJobOnDay(10, {
        status: 'completed',
        totalCents: 18000,
        paidCents: 6000,
      }),
      buildJobOnDay(16, { totalCents: 18000 }),
    ];

    expect(summarizeActivity(jobs, NOW).get('ann')?.owedCents).toBe(12000);
  });
});

describe('listRecentClientIds', () => {
  it('lists each served client once, latest first', () => {
    const jobs = [
      buildJobOnDay(10),
      buildJobOnDay(12, { clientId: 'bo' }),
      buildJobOnDay(14),
      buildJobOnDay(16, { clientId: 'cy' }),
    ];

    expect(listRecentClientIds(jobs, NOW, 4)).toEqual(['ann', 'bo']);
  });
});

import { generatePhone, type Owner } from './owner';
import { ADDRESSES, TODAY, toInstant } from './sampleData';

/** Creates four jobs today. The last three cross the city twice, so that reordering saves driving. */
export const createWorkday = async (owner: Owner) => {
  const service = await owner.createService();
  const createStop = async (name: string, address: object, start: string) => {
    const phoneE164 = generatePhone();
    const client = await owner.createClient({ name, address, phoneE164 });
    const job = await owner.createJob(client, service, toInstant(start));
    return { client, job, phoneE164 };
  };
  return {
    service,
    tom: await createStop('Tom Becker', ADDRESSES.pocitos, '08:00'),
    priya: await createStop('Priya Nair', ADDRESSES.carrasco, '10:00'),
    elena: await createStop('Elena Ruiz', ADDRESSES.prado, '12:30'),
    ken: await createStop('Ken Ito', ADDRESSES.malvin, '15:00'),
  };
};

/** Like createWorkday, with the first job completed and paid. */
export const createStartedWorkday = async (owner: Owner) => {
  const workday = await createWorkday(owner);
  const jobId = workday.tom.job.id;
  await owner.enablePayouts();
  await owner.api.patch(`/jobs/${jobId}`, { status: 'completed' });
  await owner.api.post('/payments', {
    jobId,
    amountCents: 18000,
    tipCents: 2000,
    method: 'cash',
  });
  await owner.api.patch(`/jobs/${workday.priya.job.id}`, {
    notes: 'Grey SUV, dog hair in the back.',
    accessNotes: 'Gate code 1180',
  });
  return workday;
};

const WEEK = [
  ['Wei Chen', '2027-01-11', '09:00', ADDRESSES.centro],
  ['Dana Cole', '2027-01-11', '13:00', ADDRESSES.carrasco],
  ['Tom Becker', TODAY, '08:00', ADDRESSES.centro],
  ['Priya Nair', TODAY, '10:30', ADDRESSES.carrasco],
  ['Elena Ruiz', TODAY, '13:00', ADDRESSES.prado],
  ['Hugo Walsh', '2027-01-13', '09:30', ADDRESSES.malvin],
  [
    'Maximiliano Sebastián de los Santos Etcheverry y Larrañaga',
    '2027-01-13',
    '10:00',
    ADDRESSES.prado,
  ],
  ['Rosa Iturbe', '2027-01-14', '11:00', ADDRESSES.carrasco],
  ['Joy Adams', '2027-01-15', '14:00', ADDRESSES.malvin],
] as const;

/** Creates nine jobs and blocked time. Two of the jobs overlap on Wednesday. */
export const createWeek = async (owner: Owner) => {
  const service = await owner.createService({
    durationMin: 90,
    addOns: [
      { name: 'SUV or pickup', priceCents: 3000, durationMin: 20 },
      { name: 'Pet hair removal', priceCents: 2500, durationMin: 15 },
    ],
  });
  for (const [name, date, time, address] of WEEK) {
    const client = await owner.createClient({ name, address });
    const job = await owner.createJob(client, service, toInstant(time, date), {
      allowConflict: true,
    });
    if (`${date} ${time}` < `${TODAY} 09:00`) {
      await owner.api.post('/payments', {
        jobId: job.id,
        amountCents: job.totalCents,
        method: 'cash',
      });
    }
  }
  await owner.api.post('/time-blocks', {
    title: 'Dentist',
    start: toInstant('12:30', '2027-01-13'),
    end: toInstant('14:00', '2027-01-13'),
  });
};

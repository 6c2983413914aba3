import fc from 'fast-check';

import type { Job } from '../src/services/api/models';
import { createJob, deleteJob, updateJob } from '../src/store/jobThunks';
import { compareByStart } from '../src/utils/jobs';
import {
  ADDRESSES,
  createOwner,
  expect,
  test,
  toInstant,
  TODAY,
} from './support';
import {
  startHeadlessPhone,
  type AcceptedWrite,
  type HeadlessPhone,
  type Network,
} from './support/headlessPhone';

const NETWORKS: Network[] = [
  'online',
  'offline',
  'losesRequests',
  'losesResponses',
];
const ACTIONS = [
  'create',
  'edit',
  'edit',
  'edit',
  'delete',
  'restart',
  'resume',
] as const;

const stepArbitrary = fc.record({
  isSecondPhone: fc.boolean(),
  network: fc.constantFrom(...NETWORKS),
  action: fc.constantFrom(...ACTIONS),
  jobIndex: fc.nat(1),
  start: fc
    .constantFrom('10:00', '10:30', '13:00')
    .map(time => toInstant(time)),
});

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const readNotes = ({ body }: AcceptedWrite): string | undefined =>
  body ? JSON.parse(body).notes : undefined;

/** Each edit has unique notes. Applying only its first arrival gives what the server must hold. */
const getExpectedNotesById = (writes: AcceptedWrite[]) => {
  const notesById: Record<string, string | undefined> = {};
  const seenNotes = new Set<string | undefined>();
  for (const write of writes) {
    const pathId = /^\/jobs\/([\w-]+)/.exec(write.path)?.[1];
    const id = pathId ?? JSON.parse(write.body).id;
    if (write.method === 'DELETE') {
      delete notesById[id];
    } else if (!seenNotes.has(readNotes(write))) {
      seenNotes.add(readNotes(write));
      notesById[id] = readNotes(write);
    }
  }
  return notesById;
};

const runScenario = async (steps: Step[]) => {
  const owner = await createOwner();
  const client = await owner.createClient();
  const service = await owner.createService();
  const writes: AcceptedWrite[] = [];
  const phones = [
    await startHeadlessPhone(owner, write => writes.push(write)),
    await startHeadlessPhone(owner, write => writes.push(write)),
  ] as const;
  const submittedNotes: string[] = [];
  const deletedIds: string[] = [];

  const runStep = async (phone: HeadlessPhone, step: Step, notes: string) => {
    const { start, action } = step;
    const job = phone.listJobs().at(step.jobIndex) ?? phone.listJobs()[0];
    if (action === 'restart' || action === 'resume') {
      await phone[action]();
    } else if (action === 'delete' && job) {
      await phone.store.dispatch(deleteJob(job.id));
      deletedIds.push(job.id);
    } else {
      const newJob = {
        clientId: client.id,
        serviceId: service.id,
        address: ADDRESSES.centro,
      };
      const result = await phone.store.dispatch(
        action === 'edit' && job
          ? updateJob(job.id, { notes, start })
          : createJob({ ...newJob, notes, start }),
      );
      if (result.status !== 'refused') {
        submittedNotes.push(notes);
      }
    }
  };

  try {
    for (const [index, step] of steps.entries()) {
      const phone = phones[step.isSecondPhone ? 1 : 0];
      phone.setNetwork(step.network);
      await runStep(phone, step, `edit ${index}`);
      await phone.waitUntilIdle();
    }
    for (const phone of [...phones, phones[0]]) {
      phone.setNetwork('online');
      await phone.resume();
    }
  } finally {
    await Promise.all(phones.map(phone => phone.stop()));
  }

  const { items } = await owner.api.get<{ items: Job[] }>(
    `/jobs?from=${TODAY}&to=${TODAY}`,
  );
  return { phones, writes, submittedNotes, deletedIds, serverJobs: items };
};

test('two phones converge on the server, with no edit lost or applied twice', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 15,
    maxLength: 25,
  });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { phones, writes, submittedNotes, deletedIds, serverJobs } =
      await runScenario(steps);
    const leftovers = phones.flatMap(phone => phone.store.getState().queue);
    const keptNotes = [
      ...writes.map(readNotes),
      ...leftovers.map(entry => entry.type !== 'delete' && entry.body.notes),
    ];

    for (const phone of phones) {
      expect([...phone.listJobs()].sort(compareByStart)).toEqual(
        [...serverJobs].sort(compareByStart),
      );
    }
    expect(
      Object.fromEntries(serverJobs.map(job => [job.id, job.notes])),
    ).toEqual(getExpectedNotesById(writes));
    expect(keptNotes).toEqual(expect.arrayContaining(submittedNotes));
    expect(serverJobs.filter(job => deletedIds.includes(job.id))).toEqual([]);
    // The only edits left are those of a job that the other phone deleted.
    expect(
      leftovers.filter(entry => entry.refusal?.code !== 'job_not_found'),
    ).toEqual([]);
  });

  await fc.assert(property, {
    seed: 20270112,
    numRuns: 12,
    endOnFailure: true,
  });
});

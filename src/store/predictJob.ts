/** Predicts what the server will make of a create or a patch. The next pull replaces the result. */
import type {
  Business,
  Job,
  JobCreate,
  JobPatch,
} from '../services/api/models';
import { calculateTax } from '../utils/money';
import { addMinutes, getMinutesBetween } from '../utils/time';
import type { Tables } from './recordsReducer';

export type Catalog = Pick<Tables, 'clients' | 'services'>;

const applyClient = (job: Job, patch: JobPatch, { clients }: Catalog): Job =>
  patch.clientId && patch.clientId !== job.clientId
    ? {
        ...job,
        clientId: patch.clientId,
        clientName: clients[patch.clientId]?.name ?? job.clientName,
        contact: null,
      }
    : job;

const hasOtherAddOns = (job: Job, addOnIds: string[]) =>
  addOnIds.length !== job.addOns.length ||
  job.addOns.some(addOn => !addOnIds.includes(addOn.id));

const applyService = (
  job: Job,
  patch: JobPatch,
  { services }: Catalog,
): Job => {
  const service = services[patch.serviceId ?? job.serviceId];
  const isChanged =
    service?.id !== job.serviceId ||
    (patch.addOnIds && hasOtherAddOns(job, patch.addOnIds));
  if (!service || !isChanged) {
    return job;
  }
  const addOns = service.addOns.filter(({ id }) =>
    patch.addOnIds?.includes(id),
  );
  const sumItems = (field: 'priceCents' | 'durationMin') =>
    addOns.reduce((sum, addOn) => sum + addOn[field], service[field]);
  return {
    ...job,
    serviceId: service.id,
    serviceName: service.name,
    bufferMin: service.bufferMin,
    addOns,
    priceCents: sumItems('priceCents'),
    end: addMinutes(job.start, sumItems('durationMin')),
  };
};

const applyPrice = (job: Job, priceCents: number): Job => {
  const taxCents = calculateTax(priceCents, job.taxRatePercent, job.taxMode);
  const totalCents = priceCents + (job.taxMode === 'added' ? taxCents : 0);
  return { ...job, priceCents, taxCents, totalCents };
};

const getStartedAt = (job: Job, { status, statusChangedAt }: JobPatch) => {
  if (status === 'in_progress') {
    return job.startedAt ?? statusChangedAt ?? null;
  }
  return status === 'scheduled' || status === 'en_route' ? null : job.startedAt;
};

export const predictPatchedJob = (
  savedJob: Job,
  patch: JobPatch,
  catalog: Catalog,
): Job => {
  const job = applyService(
    applyClient(savedJob, patch, catalog),
    patch,
    catalog,
  );
  const start = patch.start ?? job.start;
  return {
    ...applyPrice(job, patch.priceCents ?? job.priceCents),
    start,
    end: patch.end ?? addMinutes(start, getMinutesBetween(job.start, job.end)),
    address: patch.address ?? job.address,
    notes: patch.notes ?? job.notes,
    accessNotes: patch.accessNotes ?? job.accessNotes,
    isPinned: patch.isPinned ?? job.isPinned,
    status: patch.status ?? job.status,
    startedAt: getStartedAt(job, patch),
  };
};

/** Only the first job of a series is predicted. Its repeats arrive with the next pull. */
export const predictCreatedJob = (
  id: string,
  input: JobCreate,
  business: Business,
  catalog: Catalog,
): Job => {
  const emptyJob: Job = {
    id,
    businessId: business.id,
    clientId: null,
    clientName: '',
    contact: null,
    source: 'owner',
    serviceId: '',
    serviceName: '',
    bufferMin: 0,
    addOns: [],
    address: input.address,
    start: input.start,
    end: input.start,
    notes: '',
    accessNotes: '',
    seriesId: null,
    repeatEveryWeeks: input.repeat?.everyWeeks ?? null,
    isPinned: false,
    status: 'scheduled',
    startedAt: null,
    travelFromPrevMin: null,
    travelDistanceMeters: null,
    isTravelEstimated: false,
    leaveBy: null,
    priceCents: 0,
    taxRatePercent: business.taxRatePercent,
    taxMode: business.taxMode,
    taxCents: 0,
    totalCents: 0,
    paidCents: 0,
    paymentState: 'unpaid',
  };
  const patch: JobPatch = {
    ...input,
    end: input.end ?? undefined,
    priceCents: input.priceCents ?? undefined,
  };
  return predictPatchedJob(emptyJob, patch, catalog);
};

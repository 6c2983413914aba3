/** The job form's values, and their conversion from jobs and into requests. */
import {
  toAddressInput,
  type AddressInput,
} from '../../components/address/addressInput';
import type {
  Address,
  Job,
  JobCreate,
  JobPatch,
  SeriesScope,
  Service,
} from '../../services/api/models';
import type { Formatter } from '../../utils/formatter';
import { isJsonEqual } from '../../utils/json';
import { addMinutes, getMinutesBetween, toIsoString } from '../../utils/time';

export interface JobFormValues {
  clientId: string | null;
  serviceId: string | null;
  addOnIds: string[];
  address: AddressInput;
  accessNotes: string;
  date: string;
  time: string;
  durationMin: number;
  price: string;
  notes: string;
  /** 0 for a job that does not repeat. */
  repeatEveryWeeks: number;
  repeatJobCount: number;
  scope: SeriesScope;
  shouldNotifyClient: boolean;
}

/** Where and when the job would be. Null while the form cannot tell. */
interface Placement {
  address: Address;
  start: string;
  end: string;
}

export const createEmptyValues = (
  date: string,
  time: string,
): JobFormValues => ({
  clientId: null,
  serviceId: null,
  addOnIds: [],
  address: toAddressInput(),
  accessNotes: '',
  date,
  time,
  durationMin: 60,
  price: '',
  notes: '',
  repeatEveryWeeks: 0,
  repeatJobCount: 6,
  scope: 'this',
  shouldNotifyClient: true,
});

export const getJobValues = (
  job: Job,
  formatter: Formatter,
): JobFormValues => ({
  ...createEmptyValues(
    formatter.toDate(job.start),
    formatter.toClockTime(job.start),
  ),
  clientId: job.clientId,
  serviceId: job.serviceId,
  addOnIds: job.addOns.map(addOn => addOn.id),
  address: toAddressInput(job.address),
  accessNotes: job.accessNotes,
  durationMin: Math.round(getMinutesBetween(job.start, job.end)),
  price: formatter.formatMoneyInput(job.priceCents),
  notes: job.notes,
});

/** Returns the values that follow from a service and those of `addOnIds` that it offers. */
export const getServiceValues = (
  service: Service,
  addOnIds: string[],
  formatter: Formatter,
) => {
  const addOns = service.addOns.filter(addOn => addOnIds.includes(addOn.id));
  const parts = [service, ...addOns];
  return {
    serviceId: service.id,
    addOnIds: addOns.map(addOn => addOn.id),
    durationMin: parts.reduce((sum, part) => sum + part.durationMin, 0),
    price: formatter.formatMoneyInput(
      parts.reduce((sum, part) => sum + part.priceCents, 0),
    ),
  } satisfies Partial<JobFormValues>;
};

export const findOnlyActiveService = (
  services: Service[],
): Service | undefined => {
  const activeServices = services.filter(({ active }) => active);
  return activeServices.length === 1 ? activeServices[0] : undefined;
};

export const getPlacement = (
  values: JobFormValues,
  formatter: Formatter,
): Placement | null => {
  const start = formatter.toInstant(values.date, values.time);
  const { address } = values.address;
  return start && address
    ? { address, start, end: addMinutes(start, values.durationMin) }
    : null;
};

export const getRepeat = (values: JobFormValues): JobCreate['repeat'] =>
  values.repeatEveryWeeks > 0
    ? { everyWeeks: values.repeatEveryWeeks, jobCount: values.repeatJobCount }
    : null;

/** Returns only what differs from `initial`, so that edits made elsewhere since then are kept. */
export const buildJobPatch = (
  job: Job,
  initial: JobFormValues,
  values: JobFormValues,
  placement: Placement,
  formatter: Formatter,
): JobPatch => {
  const hasChanged = (...names: (keyof JobFormValues)[]) =>
    names.some(name => !isJsonEqual(values[name], initial[name]));
  const hasNewService = hasChanged('serviceId', 'addOnIds');
  const start = hasChanged('date', 'time')
    ? placement.start
    : toIsoString(job.start);

  return {
    ...(hasChanged('clientId') &&
      values.clientId && { clientId: values.clientId }),
    ...(hasNewService &&
      values.serviceId && {
        serviceId: values.serviceId,
        addOnIds: values.addOnIds,
      }),
    ...(hasChanged('address') && { address: placement.address }),
    ...(hasChanged('date', 'time') && { start }),
    ...((hasNewService || hasChanged('durationMin')) && {
      end: addMinutes(start, values.durationMin),
    }),
    ...((hasNewService || hasChanged('price')) && {
      priceCents: formatter.parseMoney(values.price) ?? job.priceCents,
    }),
    ...(hasChanged('notes') && { notes: values.notes }),
    ...(hasChanged('accessNotes') && { accessNotes: values.accessNotes }),
  };
};

import { useState } from 'react';

import { toAddressInput } from '../../components';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useFormatter } from '../../hooks/useFormatter';
import { useJob, useJobs } from '../../hooks/useJobs';
import { useClient, useServices } from '../../hooks/useRecords';
import type { RootStackParamList } from '../../navigation/routes';
import type { Client, Job } from '../../services/api/models';
import { addDays, countDaysBetween } from '../../utils/dates';
import { MINUTE_MS } from '../../utils/time';
import {
  createEmptyValues,
  findOnlyActiveService,
  getJobValues,
  getServiceValues,
  type JobFormValues,
} from './jobFormValues';

export type JobFormParams = NonNullable<RootStackParamList['JobForm']>;

const HALF_HOUR_MS = 30 * MINUTE_MS;
const DEFAULT_TIME = '09:00';
const DEFAULT_REBOOKING_WEEKS = 4;

/** Returns a function that fills in a client's address and the service of their latest job. */
export const useGetClientValues = () => {
  const formatter = useFormatter();
  const jobs = useJobs();
  const services = useServices();

  return (client: Client, templateJob?: Job): Partial<JobFormValues> => {
    const job =
      templateJob ??
      jobs.filter(({ clientId }) => clientId === client.id).at(-1);
    const service = services.find(
      ({ id, active }) => active && id === job?.serviceId,
    );
    const address = templateJob?.address ?? client.address ?? job?.address;
    const isSameAddress = job && job.address.text === address?.text;
    const addOnIds = job?.addOns.map(addOn => addOn.id) ?? [];
    return {
      clientId: client.id,
      address: toAddressInput(address),
      accessNotes: isSameAddress ? job.accessNotes : '',
      ...(service && getServiceValues(service, addOnIds, formatter)),
    };
  };
};

export const useInitialValues = (params: JobFormParams): JobFormValues => {
  const formatter = useFormatter();
  const { clock } = useDeviceServices();
  const editedJob = useJob(params.jobId);
  const templateJob = useJob(params.templateJobId);
  const client = useClient(params.clientId ?? templateJob?.clientId);
  const getClientValues = useGetClientValues();
  const onlyService = findOnlyActiveService(useServices());
  const { toClockTime, toDate } = formatter;

  const getStart = (): [date: string, time: string] => {
    const now = clock.now();
    if (templateJob) {
      const dayCount =
        7 * (templateJob.repeatEveryWeeks ?? DEFAULT_REBOOKING_WEEKS);
      const date = toDate(templateJob.start);
      const elapsedDays = Math.max(0, countDaysBetween(date, toDate(now)));
      const intervalCount = Math.floor(elapsedDays / dayCount) + 1;
      return [
        addDays(date, intervalCount * dayCount),
        toClockTime(templateJob.start),
      ];
    }
    if (params.date && params.date !== toDate(now)) {
      return [params.date, DEFAULT_TIME];
    }
    const start =
      params.start ?? (Math.ceil(now / HALF_HOUR_MS) + 1) * HALF_HOUR_MS;
    return [toDate(start), toClockTime(start)];
  };

  const [initialValues] = useState(() =>
    editedJob
      ? getJobValues(editedJob, formatter)
      : {
          ...createEmptyValues(...getStart()),
          ...(onlyService && getServiceValues(onlyService, [], formatter)),
          ...(client && getClientValues(client, templateJob)),
        },
  );
  return initialValues;
};

import { useEffect, useEffectEvent } from 'react';
import type { Path } from 'react-hook-form';

import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useJob } from '../../hooks/useJobs';
import { useClient, useServices } from '../../hooks/useRecords';
import {
  buildJobPatch,
  findOnlyActiveService,
  getPlacement,
  getServiceValues,
  type JobFormValues,
} from './jobFormValues';
import { useInitialValues, type JobFormParams } from './useInitialValues';

/** The state that the parts of the job form share. */
export const useJobForm = (params: JobFormParams) => {
  const formatter = useFormatter();
  const job = useJob(params.jobId);
  const initialValues = useInitialValues(params);
  const draftKey = params.jobId
    ? `job:${params.jobId}`
    : `new-job:${params.templateJobId ?? params.clientId ?? ''}`;
  const form = useDraftForm<JobFormValues>(draftKey, {
    defaultValues: initialValues,
  });
  const values = form.watch();
  const client = useClient(values.clientId);
  const services = useServices();
  const activeServices = services.filter(({ active }) => active);
  const service = services.find(({ id }) => id === values.serviceId);
  const placement = getPlacement(values, formatter);

  const changeValues = (changes: Partial<JobFormValues>) => {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as Path<JobFormValues>, value, {
        shouldValidate: name === 'price',
      });
    }
  };

  // A slot that was just tapped overrides the time in a restored draft.
  const applyTappedSlot = useEffectEvent(() => {
    if (params.start) {
      changeValues({ date: initialValues.date, time: initialValues.time });
    }
  });
  useEffect(() => applyTappedSlot(), []);

  // The first service may be created while this form is open.
  const onlyService = findOnlyActiveService(services);
  const selectOnlyService = useEffectEvent(() => {
    if (onlyService && !values.serviceId) {
      changeValues(getServiceValues(onlyService, [], formatter));
    }
  });
  useEffect(() => selectOnlyService(), [onlyService]);

  // An edited job keeps its snapshots of a deleted client or service.
  const keepsClient = job?.clientId === values.clientId;
  const keepsService = job?.serviceId === values.serviceId;
  return {
    form,
    initialValues,
    values,
    changeValues,
    job,
    client,
    clientName: keepsClient ? job.clientName : client?.name,
    service,
    serviceName: keepsService ? job.serviceName : service?.name,
    bufferMin: (keepsService ? job : service)?.bufferMin ?? 0,
    activeServices,
    placement,
    patch:
      job &&
      placement &&
      buildJobPatch(job, initialValues, values, placement, formatter),
  };
};

export type JobForm = ReturnType<typeof useJobForm>;

import { useTranslation } from 'react-i18next';

import type { JobPatch } from '../services/api/models';
import { useAppSelector } from '../store/hooks';
import type { Mutation } from '../store/queueSlice';
import { useFormatter } from './useFormatter';

type NullableFields = { [Name in keyof JobPatch]?: JobPatch[Name] | null };

/** Returns a function that lists what the user entered for a mutation, as labelled values. */
export const useMutationDescription = () => {
  const { t } = useTranslation();
  const { formatAddress, formatDateTime, formatMoney } = useFormatter();
  const services = useAppSelector(state => state.records.services);
  const clients = useAppSelector(state => state.records.clients);

  const formatFields = (body: NullableFields) => ({
    client: body.clientId && clients[body.clientId]?.name,
    service: body.serviceId && services[body.serviceId]?.name,
    addOns: Object.values(services)
      .flatMap(service => service.addOns)
      .filter(addOn => body.addOnIds?.includes(addOn.id))
      .map(addOn => addOn.name)
      .join(', '),
    start: body.start && formatDateTime(body.start),
    end: body.end && formatDateTime(body.end),
    address: body.address && formatAddress(body.address),
    price:
      typeof body.priceCents === 'number' ? formatMoney(body.priceCents) : null,
    status: body.status && t(`day.status.${body.status}`),
    accessNotes: body.accessNotes,
    notes: body.notes,
  });

  return (mutation: Mutation): { label: string; value: string }[] => {
    if (mutation.type === 'delete') {
      return [
        { label: t('day.refusal.change'), value: t('day.refusal.delete') },
      ];
    }
    const fields = formatFields(mutation.body);
    return (Object.keys(fields) as (keyof typeof fields)[]).flatMap(name => {
      const value = fields[name];
      return value ? { label: t(`day.refusal.field.${name}`), value } : [];
    });
  };
};

import type { Availability, Business } from '../services/api/models';
import { useAppSelector } from '../store/hooks';
import {
  selectBusiness,
  selectClients,
  selectPayments,
  selectServices,
  selectTimeBlocks,
} from '../store/recordSelectors';

type OptionalId = string | null | undefined;

const requireSynced = <Value>(value: Value | null, name: string): Value => {
  if (!value) {
    throw new Error(`${name} is not available before the first sync`);
  }
  return value;
};

export const useOptionalBusiness = () => useAppSelector(selectBusiness);

export const useBusiness = (): Business =>
  requireSynced(useOptionalBusiness(), 'business');

export const useAvailability = (): Availability =>
  requireSynced(
    useAppSelector(state => state.records.availability),
    'availability',
  );

/** Oldest first, inactive ones included. */
export const useServices = () => useAppSelector(selectServices);

export const useService = (id: OptionalId) =>
  useAppSelector(state => (id ? state.records.services[id] : undefined));

/** In no particular order. */
export const useClients = () => useAppSelector(selectClients);

export const useClient = (id: OptionalId) =>
  useAppSelector(state => (id ? state.records.clients[id] : undefined));

/** Those of the last 90 days, newest first. */
export const usePayments = () => useAppSelector(selectPayments);

export const usePayment = (id: OptionalId) =>
  useAppSelector(state => (id ? state.records.payments[id] : undefined));

export const useTimeBlocks = () => useAppSelector(selectTimeBlocks);

import { randomInt, randomUUID } from 'node:crypto';

import { createDevApi } from '../../dev/devApi';
import type {
  Business,
  Client,
  Job,
  Service,
} from '../../src/services/api/models';
import { API_URL } from './environment';
import { ADDRESSES, TIMEZONE } from './sampleData';

export const devApi = createDevApi(API_URL);

/** The database outlives a run, so contact details are random. */
export const generateEmail = (): string =>
  `${randomUUID().slice(0, 13)}@example.com`;

export const generatePhone = (): string =>
  `+59899${randomInt(100_000, 1_000_000)}`;

/** Signs in through the API, and returns helpers that act as that user. */
export const signInOwner = async (destination = generateEmail()) => {
  const session = await devApi.createSession(destination);
  const api = createDevApi(API_URL, session.token);

  return {
    session,
    api,
    getBusiness: () => api.get<Business>('/business'),
    setPlan: (plan: Business['plan']) => api.put('/dev/plan', { plan }),
    enablePayouts: () => api.post('/dev/payouts/enable'),
    createService: (fields: object = {}) =>
      api.post<Service>('/services', {
        name: 'Full detail',
        durationMin: 60,
        priceCents: 18000,
        bufferMin: 10,
        ...fields,
      }),
    createClient: (fields: object = {}) =>
      api.post<Client>('/clients', {
        name: 'Priya Nair',
        phoneE164: generatePhone(),
        address: ADDRESSES.pocitos,
        ...fields,
      }),
    createJob: (
      client: Client,
      service: Service,
      start: string,
      fields: object = {},
    ) =>
      api.post<Job>('/jobs', {
        clientId: client.id,
        serviceId: service.id,
        address: client.address,
        start,
        ...fields,
      }),
  };
};

export type Owner = Awaited<ReturnType<typeof signInOwner>>;

export const createOwnerAtLogoStep = async () => {
  const owner = await signInOwner();
  await owner.api.patch('/business', {
    name: 'Shine On Detailing',
    ownerName: 'Sam Rivera',
    baseAddress: ADDRESSES.base,
    timezone: TIMEZONE,
    currency: 'USD',
  });
  return owner;
};

/** Creates a business on the pro plan that has finished setup and has no other data. */
export const createOwner = async (): Promise<Owner> => {
  const owner = await createOwnerAtLogoStep();
  await owner.api.post('/business/setup/complete');
  await owner.setPlan('pro');
  return owner;
};

import type { Page } from '@playwright/test';

import type { Job, Payment, SyncResponse } from '../../src/services/api/models';
import { API_URL } from './environment';
import { devApi, type Owner } from './owner';
import type { Phone } from './phone';
import { toInstant } from './sampleData';

export interface CompletedJobFields {
  client?: object;
  service?: object;
  job?: object;
  clockTime?: string;
}

/** By default, a job of 180.00 for Priya Nair that ended this morning. */
export const createCompletedJob = async (
  owner: Owner,
  fields: CompletedJobFields = {},
) => {
  const client = await owner.createClient(fields.client);
  const { id } = await owner.createJob(
    client,
    await owner.createService(fields.service),
    toInstant(fields.clockTime ?? '08:00'),
    fields.job,
  );
  await owner.api.patch(`/jobs/${id}`, { status: 'completed' });
  return { client, job: await getJob(owner, id) };
};

export const getJob = (owner: Owner, jobId: string) =>
  owner.api.get<Job>(`/jobs/${jobId}`);

export const createPayment = (owner: Owner, fields: object = {}) =>
  owner.api.post<Payment>('/payments', {
    amountCents: 18000,
    method: 'qr',
    ...fields,
  });

export const confirmPayment = (owner: Owner, payment: Payment) =>
  owner.api.post(`/dev/payments/${payment.id}/confirm`);

/** The fake provider is shared, so a test that starts an outage must also end it. */
export const setProviderAvailability = (isAvailable: boolean) =>
  devApi.put('/dev/provider', { isAvailable });

export const getLatestPayment = async (owner: Owner): Promise<Payment> => {
  const { items } = await owner.api.get<{ items: Payment[] }>('/payments');
  if (!items[0]) {
    throw new Error('GET /payments returned no items');
  }
  return items[0];
};

/** A cash payment of 50.00 voids a job's charge of 180.00, which the provider then confirms. */
export const createOverpayment = async (owner: Owner) => {
  const jobId = (await createCompletedJob(owner)).job.id;
  const charge = await createPayment(owner, { jobId });
  await createPayment(owner, { jobId, amountCents: 5000, method: 'cash' });
  await confirmPayment(owner, charge);
};

/** Makes each sync describe receipts as the server does during an outage of the SMS gateway. */
export const reportReceiptsAsDelayed = (page: Page) =>
  page.route(`${API_URL}/sync*`, async route => {
    const response = await route.fetch();
    const json: SyncResponse = await response.json();
    for (const payment of json.payments) {
      payment.receipt &&= {
        ...payment.receipt,
        status: 'queued',
        isDelayed: true,
      };
    }
    await route.fulfill({ response, json });
  });

/** Makes each sync describe the business as a server without payment and billing adapters does. */
export const reportAdaptersAsMissing = (page: Page) =>
  page.route(`${API_URL}/{sync,session,business}*`, async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /"(cardPayments|billing)":true/g,
      '"$1":false',
    );
    await route.fulfill({ response, body });
  });

/** Opens Charge from Home, through the job of `clientName`. */
export const openCharge = async (phone: Phone, clientName = 'Priya Nair') => {
  await phone.press(clientName);
  await phone.page.getByRole('heading', { name: 'Full detail' }).waitFor();
  await phone.press(/^Charge$/);
};

/** Presses Show QR, and returns the charge that the code stands for. */
export const showQrCode = async (phone: Phone, owner: Owner) => {
  await phone.press('Show QR');
  await phone.page.getByRole('img', { name: 'QR code to pay' }).waitFor();
  return getLatestPayment(owner);
};

/** Pays on the client's payment page with the test card that succeeds. */
export const payWithTestCard = async (clientPage: Page, payment: Payment) => {
  await clientPage.goto(payment.url);
  await clientPage.getByRole('button', { name: /^Pay/ }).click();
  await clientPage.getByRole('button', { name: 'Succeeds' }).click();
  await clientPage.getByRole('heading', { name: /Paid/ }).waitFor();
};

export const getPaidHeading = (phone: Phone) =>
  phone.page.getByRole('heading', { name: 'Paid', exact: true });

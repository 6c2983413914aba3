/** Rows as the server returns them, for a business in New York. */
import type {
  Address,
  Business,
  Client,
  Job,
  Payment,
  Service,
  SyncResponse,
} from '../src/services/api/models';
import { calculateLeaveBy } from '../src/utils/scheduling';
import { addMinutes } from '../src/utils/time';

const BUSINESS_ID = 'business-1';
const CREATED_AT = '2027-06-01T12:00:00Z';

export const BASE_ADDRESS: Address = {
  text: '1 Depot Road',
  lat: 40.7,
  lng: -73.75,
};

/** 11.1 km north of the base: 17 minutes at 40 km/h. */
export const CLIENT_ADDRESS: Address = {
  text: '2150 Larch Street',
  lat: 40.8,
  lng: -73.75,
};

/** Returns the instant of `HH:mm` on Monday 2027-06-07 in New York. */
export const getMondayInstant = (clockTime: string): string =>
  new Date(`2027-06-07T${clockTime}:00-04:00`).toISOString();

export const buildBusiness = (overrides: Partial<Business> = {}): Business => ({
  id: BUSINESS_ID,
  ownerUserId: 'user-1',
  name: 'Rivera Detailing',
  ownerName: 'Sam Rivera',
  publicPhoneE164: null,
  privacyPolicyUrl: null,
  logoUrl: null,
  setupState: 'complete',
  baseAddress: BASE_ADDRESS,
  country: 'US',
  timezone: 'America/New_York',
  language: 'en',
  slug: 'rivera',
  bookingUrl: 'https://vanward.example/b/rivera',
  bookingEnabled: true,
  travelFactor: 1,
  plan: 'pro',
  planStatus: 'active',
  isPro: true,
  limits: null,
  currency: 'USD',
  isCurrencyLocked: false,
  taxRatePercent: 0,
  taxMode: 'added',
  receiptFooter: '',
  payoutAccountId: 'account-1',
  payoutsEnabled: true,
  payoutsStatus: 'enabled',
  capabilities: { sms: true, push: true, cardPayments: true, billing: true },
  ...overrides,
});

export const buildClient = (overrides: Partial<Client> = {}): Client => ({
  id: 'client-1',
  businessId: BUSINESS_ID,
  name: 'Priya Nair',
  phoneE164: '+12125550142',
  email: null,
  address: CLIENT_ADDRESS,
  notes: '',
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildService = (overrides: Partial<Service> = {}): Service => ({
  id: 'service-1',
  businessId: BUSINESS_ID,
  name: 'Full detail',
  description: '',
  durationMin: 60,
  priceCents: 18000,
  bufferMin: 0,
  addOns: [],
  active: true,
  createdAt: CREATED_AT,
  ...overrides,
});

/** By default, an hour at 10:00 on Monday with 25 minutes of travel. */
export const buildJob = ({
  start = getMondayInstant('10:00'),
  travelFromPrevMin = 25,
  ...overrides
}: Partial<Job> = {}): Job => ({
  id: 'job-1',
  businessId: BUSINESS_ID,
  clientId: 'client-1',
  clientName: 'Priya Nair',
  contact: null,
  source: 'owner',
  serviceId: 'service-1',
  serviceName: 'Full detail',
  bufferMin: 0,
  addOns: [],
  address: CLIENT_ADDRESS,
  start,
  end: addMinutes(start, 60),
  notes: '',
  accessNotes: '',
  seriesId: null,
  repeatEveryWeeks: null,
  isPinned: false,
  status: 'scheduled',
  startedAt: null,
  travelFromPrevMin,
  travelDistanceMeters: 14000,
  isTravelEstimated: false,
  leaveBy: calculateLeaveBy(start, travelFromPrevMin ?? 0),
  priceCents: 18000,
  taxRatePercent: 0,
  taxMode: 'added',
  taxCents: 0,
  totalCents: 18000,
  paidCents: 0,
  paymentState: 'unpaid',
  ...overrides,
});

/** By default, the default job paid in full by QR code at 11:00 on Monday. */
export const buildPayment = (overrides: Partial<Payment> = {}): Payment => ({
  id: 'payment-1',
  businessId: BUSINESS_ID,
  jobId: 'job-1',
  clientId: 'client-1',
  clientName: 'Priya Nair',
  url: 'https://vanward.example/p/token',
  method: 'qr',
  status: 'succeeded',
  providerRef: 'charge-1',
  wasDeclined: false,
  isProcessing: false,
  currency: 'USD',
  lineItems: [{ name: 'Full detail', amountCents: 18000 }],
  taxCents: 0,
  taxRatePercent: 0,
  taxMode: 'added',
  amountCents: 18000,
  tipCents: 0,
  allowsClientTip: false,
  totalCents: 18000,
  refunds: [],
  refundedCents: 0,
  overpaidCents: 0,
  jobBalanceCents: 18000,
  receiptNumber: 1,
  receipt: null,
  linkDelivery: null,
  createdAt: getMondayInstant('11:00'),
  expiresAt: null,
  paidAt: getMondayInstant('11:00'),
  ...overrides,
});

export const buildSyncResponse = (
  overrides: Partial<SyncResponse> = {},
): SyncResponse => ({
  revision: 1,
  epoch: 'epoch-1',
  isFull: true,
  business: buildBusiness(),
  availability: {
    weekly: [1, 2, 3, 4, 5].map(weekday => ({
      weekday,
      start: '09:00',
      end: '17:00',
    })),
  },
  services: [buildService()],
  clients: [buildClient()],
  jobs: [],
  timeBlocks: [],
  payments: [],
  deleted: {
    services: [],
    clients: [],
    jobs: [],
    timeBlocks: [],
    payments: [],
  },
  ...overrides,
});

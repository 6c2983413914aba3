import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

/** Dates are `YYYY-MM-DD` in the business's time zone; instants are ISO 8601. */
export type TabParamList = {
  Home: undefined;
  Calendar: { date?: string } | undefined;
  Clients: undefined;
  Earnings: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SetupProfile: undefined;
  SetupLocation: undefined;
  SetupLogo: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** `jobId` edits a job; `templateJobId` books that job again. */
  JobForm:
    | {
        jobId?: string;
        templateJobId?: string;
        clientId?: string;
        start?: string;
        date?: string;
      }
    | undefined;
  JobDetail: { jobId: string };
  TimeBlockForm: { blockId: string } | { date: string };
  RouteOfDay: { date?: string } | undefined;
  Mileage: undefined;

  ClientDetail: { clientId: string };
  /** `searchQuery` prefills the phone or name of a new client. */
  ClientForm: { clientId?: string; searchQuery?: string } | undefined;
  ClientImport: undefined;
  Services: undefined;
  ServiceForm: { serviceId?: string } | undefined;
  DataExport: undefined;

  Charge: { jobId?: string; clientId?: string } | undefined;
  /** `view` chooses how a pending charge opens. It defaults to the charge's method. */
  PaymentStatus: { paymentId: string; view?: 'qr' | 'link' };
  PaymentDetail: { paymentId: string };
  UnpaidJobs: undefined;
  Payouts: undefined;
  Tax: undefined;
  ReceiptBranding: undefined;

  Availability: undefined;
  DaysOff: undefined;
  BookingLink: undefined;

  Plan: undefined;
  BusinessProfile: undefined;
  Notifications: undefined;
  Appearance: undefined;
  Language: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

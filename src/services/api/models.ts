import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export type AddOn = Schemas['AddOn'];
export type Address = Schemas['Address'];
export type Availability = Schemas['Availability'];
export type Business = Schemas['BusinessResponse'];
export type Client = Schemas['ClientResponse'];
export type ErrorCode = Schemas['ErrorCode'];
export type Job = Schemas['JobResponse'];
export type JobCreate = Schemas['JobCreate'];
export type JobPatch = Schemas['JobPatch'];
export type Language = Schemas['Language'];
export type Payment = Schemas['PaymentResponse'];
export type SeriesScope = Schemas['SeriesScope'];
export type Service = Schemas['ServiceResponse'];
export type SyncResponse = Schemas['SyncResponse'];
export type TimeBlock = Schemas['TimeBlockResponse'];

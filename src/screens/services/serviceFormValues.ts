import type { Schemas, Service } from '../../services/api/models';

/** Amounts and minutes are the typed text. */
export interface ServiceFormValues {
  name: string;
  description: string;
  price: string;
  duration: string;
  buffer: string;
  isActive: boolean;
  /** `id` is reserved by useFieldArray. */
  addOns: { addOnId?: string; name: string; price: string; duration: string }[];
}

export const MAX_DURATION_MIN = 24 * 60;
export const MAX_BUFFER_MIN = 8 * 60;
export const MAX_ADD_ON_COUNT = 30;
const DEFAULT_DURATION_MIN = 60;

export const toFormValues = (
  service: Service | undefined,
  formatMoneyInput: (amountCents: number) => string,
): ServiceFormValues => ({
  name: service?.name ?? '',
  description: service?.description ?? '',
  price: service ? formatMoneyInput(service.priceCents) : '',
  duration: String(service?.durationMin ?? DEFAULT_DURATION_MIN),
  buffer: String(service?.bufferMin ?? 0),
  isActive: service?.active ?? true,
  addOns: (service?.addOns ?? []).map(addOn => ({
    addOnId: addOn.id,
    name: addOn.name,
    price: formatMoneyInput(addOn.priceCents),
    duration: String(addOn.durationMin),
  })),
});

/** `values` must have passed validation. A blank optional amount or duration is 0. */
export const toServiceBody = (
  values: ServiceFormValues,
  parseMoney: (text: string) => number | null,
): Schemas['ServiceCreate'] => ({
  name: values.name,
  description: values.description,
  priceCents: parseMoney(values.price) ?? 0,
  durationMin: Number(values.duration),
  bufferMin: Number(values.buffer),
  addOns: values.addOns.map(addOn => ({
    id: addOn.addOnId,
    name: addOn.name,
    priceCents: parseMoney(addOn.price) ?? 0,
    durationMin: Number(addOn.duration),
  })),
});

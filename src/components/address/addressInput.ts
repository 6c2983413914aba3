import type { Address, Schemas } from '../../services/api/models';

export type AddressSuggestion = Schemas['AddressSuggestion'];

/** The form value of an AddressField. It holds the text too, so that a draft keeps it. */
export interface AddressInput {
  query: string;
  /** Null until the user chooses a suggestion for `query`. */
  address: Address | null;
}

export const toAddressInput = (address?: Address | null): AddressInput => ({
  query: address?.text ?? '',
  address: address ?? null,
});

/** Removes the region's defaults, which are not part of a stored address. */
export const toAddress = ({
  text,
  lat,
  lng,
  unit,
  locality,
  precision,
}: AddressSuggestion): Address => ({
  text,
  lat,
  lng,
  unit,
  locality,
  precision,
});

export const isApproximate = ({ precision }: Address): boolean =>
  precision === 'interpolated' || precision === 'street';

export const findAddressError = (
  { query, address }: AddressInput,
  isOptional: boolean,
): 'notChosen' | 'required' | null => {
  if (address) {
    return null;
  }
  if (query.trim()) {
    return 'notChosen';
  }
  return isOptional ? null : 'required';
};

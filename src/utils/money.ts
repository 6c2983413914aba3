/** Amounts are integers in the currency's minor unit. No step multiplies a decimal fraction. */
import type { Schemas } from '../services/api/models';

// From the Unicode CLDR, like the server's. A phone's own data varies with its system version.
const ZERO_DECIMAL_CURRENCIES =
  'AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW LAK LBP MGA MMK PYG RWF SOS SYP UGX VND VUV XAF XOF XPF YER';

export const TAX_RATE_DECIMALS = 4;
const RATE_SCALE = BigInt(10 ** TAX_RATE_DECIMALS);

// A symbol or code may come before the digits or after them. A lone letter, as in `5k`, may not.
const AMOUNT_IN_TEXT = /^[^\d.,\-−]*([\d.,]+)(?![a-z]$)[^\d.,]*$/i;
const SPACES_AND_APOSTROPHES = /[\s'’\u200b-\u200f\u202a-\u202e]/g;
// The middle groups have two digits in India.
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:([.,])\d{2,3}(?=\1))*[.,]\d{3}$/;

export const getCurrencyDecimals = (currency: string): number =>
  ZERO_DECIMAL_CURRENCIES.split(' ').includes(currency) ? 0 : 2;

/**
 * Parses a non-negative number as people type it, and returns it times 10 ** `decimalCount`.
 * Either mark can be the decimal separator, because keypads do not always offer the locale's.
 * `decimalSeparator` settles the one ambiguous form, such as `1.250`.
 */
export const parseDecimal = (
  text: string,
  decimalCount: number,
  decimalSeparator = '.',
): number | null => {
  const digits = AMOUNT_IN_TEXT.exec(
    text.replace(SPACES_AND_APOSTROPHES, ''),
  )?.[1];
  if (!digits || !/\d/.test(digits)) {
    return null;
  }

  const [, head = '', mark = '', tail = ''] =
    /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  const isMarkGrouping =
    GROUPED_INTEGER.test(digits) &&
    (head.includes(mark) || (mark !== decimalSeparator && !/[.,]/.test(head)));
  const [integer, fraction] =
    !mark || isMarkGrouping ? [digits, ''] : [head, tail];

  const isIntegerValid =
    /^\d*$/.test(integer) ||
    (GROUPED_INTEGER.test(integer) &&
      (isMarkGrouping || !integer.includes(mark)));
  // `8000.00` is a whole number of yen, but `1.000` is more likely a thousand than 1.00.
  const significantFraction =
    fraction === '00' || fraction === '0' ? '' : fraction;
  if (!isIntegerValid || significantFraction.length > decimalCount) {
    return null;
  }
  const value = Number(
    integer.replace(/[.,]/g, '') +
      significantFraction.padEnd(decimalCount, '0'),
  );
  return Number.isSafeInteger(value) ? value : null;
};

/** Returns a percentage from 0 to 100, or null. Blank text means no tax. */
export const parseTaxRate = (text: string): number | null => {
  // No rate needs a thousands separator, so `8,875` is a decimal in every locale.
  const scaledRate = parseDecimal(
    text.trim().replace(',', '.') || '0',
    TAX_RATE_DECIMALS,
  );
  const scale = Number(RATE_SCALE);
  return scaledRate === null || scaledRate > 100 * scale
    ? null
    : scaledRate / scale;
};

const divideRoundingHalfUp = (dividend: bigint, divisor: bigint): number =>
  Number((2n * dividend + divisor) / (2n * divisor));

/** Returns the tax that is added to, or included in, `priceCents`. */
export const calculateTax = (
  priceCents: number,
  ratePercent: number,
  mode: Schemas['TaxMode'],
): number => {
  const rate = BigInt(Math.round(ratePercent * Number(RATE_SCALE)));
  const divisor = 100n * RATE_SCALE + (mode === 'included' ? rate : 0n);
  return divideRoundingHalfUp(BigInt(priceCents) * rate, divisor);
};

export const calculateTip = (amountCents: number, percent: number): number =>
  calculateTax(amountCents, percent, 'added');

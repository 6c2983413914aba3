import { getCurrencyDecimals, parseDecimal } from './money';

export const createMoneyFormatter = (
  businessCurrency: string,
  languageTag: string,
) => {
  const currencyDecimals = getCurrencyDecimals(businessCurrency);
  const formatsByKey = new Map<string, Intl.NumberFormat>();
  // iOS has no NumberFormat.formatToParts.
  const decimalSeparator = (1.5).toLocaleString(languageTag).includes(',')
    ? ','
    : '.';

  const formatAmount = (cents: number, currency: string, digits: number) => {
    const key = `${currency}:${digits}`;
    const format =
      formatsByKey.get(key) ??
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      });
    formatsByKey.set(key, format);
    return format.format(cents / 10 ** getCurrencyDecimals(currency));
  };

  const formatMoney = (cents: number, currency = businessCurrency): string =>
    formatAmount(cents, currency, getCurrencyDecimals(currency));

  return {
    currencyDecimals,
    decimalSeparator,
    currencySymbol: formatAmount(0, businessCurrency, 0).replace(/[0\s]/g, ''),
    formatMoney,
    /** Like formatMoney, without the decimals of a whole amount. */
    formatPrice: (cents: number): string =>
      cents % 10 ** currencyDecimals === 0
        ? formatAmount(cents, businessCurrency, 0)
        : formatMoney(cents),
    /** The text of an editable amount: no symbol and no grouping. */
    formatMoneyInput: (cents: number): string =>
      (cents / 10 ** currencyDecimals)
        .toFixed(currencyDecimals)
        .replace('.', decimalSeparator),
    /** Returns minor units, or null for text that is not an amount of this currency. */
    parseMoney: (text: string): number | null =>
      parseDecimal(text, currencyDecimals, decimalSeparator),
  };
};

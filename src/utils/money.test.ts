import fc from 'fast-check';

import {
  calculateTax,
  calculateTip,
  parseDecimal,
  parseTaxRate,
} from './money';
import { createMoneyFormatter } from './moneyFormatter';

test.each([
  ['de-DE', '89,50', 8950],
  ['de-DE', '89.50', 8950],
  ['de-DE', '1.250,00', 125000],
  ['de-DE', '1.250', 125000],
  ['de-DE', '1.250.000', 125000000],
  ['fr-FR', '1\u202f250,5 €', 125050],
  ['en-US', '1,250.00', 125000],
  ['en-US', '1,250', 125000],
  ['en-US', '89,50', 8950],
  ['en-US', '129.95', 12995],
  ['en-US', '64.35', 6435],
  ['en-US', ' $180 ', 18000],
  ['en-US', '.5', 50],
  ['en-US', '12.', 1200],
  ['en-IN', '1,25,000.00', 12500000],
])('a %s phone reads "%s" as %i cents', (languageTag, text, expectedCents) => {
  expect(createMoneyFormatter('USD', languageTag).parseMoney(text)).toBe(
    expectedCents,
  );
});

test.each([
  '',
  '.',
  'abc',
  '-5',
  '1.2.3',
  '1,2,3',
  '12.345',
  '1.000',
  '1e3',
  '5k',
  '10-20',
])('a US phone refuses "%s"', text => {
  expect(createMoneyFormatter('USD', 'en-US').parseMoney(text)).toBeNull();
});

test.each([
  ['8000', 8000],
  ['8,000', 8000],
  ['8000.00', 8000],
  ['80.5', null],
])('"%s" yen is %p', (text, expected) => {
  expect(createMoneyFormatter('JPY', 'en-US').parseMoney(text)).toBe(expected);
});

test('yen are shown without decimals', () => {
  expect(createMoneyFormatter('JPY', 'en-US').formatMoney(8000)).toBe('¥8,000');
});

test('a price drops the decimals only of a whole amount', () => {
  const { formatPrice } = createMoneyFormatter('USD', 'en-US');

  expect([18000, 18050].map(formatPrice)).toEqual(['$180', '$180.50']);
});

test('every formatted amount parses back to itself', () => {
  const formatters = ['en-US', 'es-UY', 'de-DE', 'de-CH', 'fr-FR'].flatMap(
    tag =>
      ['USD', 'EUR', 'CLP'].map(currency =>
        createMoneyFormatter(currency, tag),
      ),
  );
  const property = fc.property(
    fc.constantFrom(...formatters),
    fc.nat(1_000_000_000),
    ({ formatMoney, formatMoneyInput, parseMoney }, cents) => {
      expect(parseMoney(formatMoney(cents))).toBe(cents);
      expect(parseMoney(formatMoneyInput(cents))).toBe(cents);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a rate keeps its four decimals', () => {
  expect(parseDecimal('8.875 %', 4)).toBe(88750);
});

test('a 15% tip on 129.90 rounds half up', () => {
  expect(calculateTip(12990, 15)).toBe(1949);
});

test.each([
  ['added', 1072],
  ['included', 990],
])('8.25%% tax %s on 129.95 is %i cents', (mode, expectedCents) => {
  expect(calculateTax(12995, 8.25, mode)).toBe(expectedCents);
});

test.each([
  ['8.25', 8.25],
  ['8,875', 8.875],
  [' 22 % ', 22],
  ['', 0],
  ['101', null],
  ['-5', null],
  ['8.12345', null],
])('the tax rate %p is read as %p', (text, expectedPercent) => {
  expect(parseTaxRate(text)).toBe(expectedPercent);
});

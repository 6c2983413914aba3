import { createFormatter } from './formatter';
import { parsePhone } from './phone';

const US_LOCALE = {
  languageTag: 'en-US',
  country: 'US',
  uses24HourClock: false,
  usesMetricSystem: false,
};
const URUGUAY_LOCALE = {
  languageTag: 'es-UY',
  country: 'UY',
  uses24HourClock: true,
  usesMetricSystem: true,
};

const buildFormatter = (overrides = {}) =>
  createFormatter({
    timezone: 'America/New_York',
    currency: 'USD',
    phoneCountry: 'US',
    language: 'en',
    locale: US_LOCALE,
    ...overrides,
  });

const us = buildFormatter();
const uruguay = buildFormatter({ language: 'es', locale: URUGUAY_LOCALE });

test('an instant belongs to the date of the business zone', () => {
  expect(us.toDate('2027-06-08T03:30:00Z')).toBe('2027-06-07');
});

test('the same wall-clock time has two offsets across a clock change', () => {
  expect(us.toInstant('2027-03-12', '09:00')).toBe('2027-03-12T14:00:00.000Z');
  expect(us.toInstant('2027-03-15', '09:00')).toBe('2027-03-15T13:00:00.000Z');
});

test('a time that a clock change skips has no instant', () => {
  expect(us.toInstant('2027-03-14', '02:30')).toBeNull();
});

test('a repeated time means its first occurrence', () => {
  expect(us.toInstant('2027-11-07', '01:30')).toBe('2027-11-07T05:30:00.000Z');
});

test('24:00 is the start of the next day', () => {
  expect(us.toInstant('2027-06-07', '24:00')).toBe('2027-06-08T04:00:00.000Z');
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const santiago = buildFormatter({ timezone: 'America/Santiago' });

  expect(santiago.toClockTime(santiago.getDayStart('2027-09-05'))).toBe(
    '01:00',
  );
});

test.each([
  ['00:05', '12:05\u00a0AM', '0:05'],
  ['12:00', '12:00\u00a0PM', '12:00'],
  ['15:30', '3:30\u00a0PM', '15:30'],
  ['24:00', '12:00\u00a0AM', '24:00'],
])('%s follows the clock format of the phone', (time, usText, uruguayText) => {
  expect(us.formatClockTime(time)).toBe(usText);
  expect(uruguay.formatClockTime(time)).toBe(uruguayText);
});

test('the week starts on the first weekday of the country', () => {
  expect(us.getWeekStart('2027-06-09')).toBe('2027-06-06');
  expect(uruguay.getWeekStart('2027-06-09')).toBe('2027-06-07');
});

test('dates follow the chosen language, not the phone', () => {
  const formatter = buildFormatter({ language: 'es' });

  expect(formatter.formatDate('2027-06-07', 'long')).toBe('lunes, 7 de junio');
});

test('distances follow the units of the phone', () => {
  expect(us.formatDistance(11400)).toBe('7.1\u00a0mi');
  expect(uruguay.formatDistance(11400)).toBe('11,4\u00a0km');
});

test('a time, a distance and a duration cannot break before their unit', () => {
  const texts = [
    us.formatClockTime('14:00'),
    uruguay.formatDistance(4200),
    us.formatDuration(25),
  ];

  expect(texts.filter(text => text.includes(' '))).toEqual([]);
});

test('a duration omits its empty part', () => {
  expect([45, 60, 90].map(us.formatDuration)).toEqual([
    '45\u00a0min',
    '1\u00a0h',
    '1\u00a0h 30\u00a0min',
  ]);
});

test('only a foreign phone number shows its country code', () => {
  expect(us.formatPhone('+12125550142')).toBe('(212) 555-0142');
  expect(us.formatPhone('+442079460123')).toBe('+44 20 7946 0123');
});

test.each([
  ['US', '\u202d(212) 555-0142\u202c', '+12125550142'],
  ['US', '212.555.0142', '+12125550142'],
  ['US', '1\u00a0212\u00a0555\u00a00142', '+12125550142'],
  ['US', '(840) 555-0142', '+18405550142'],
  ['GB', '+44 (0)20 7946 0123', '+442079460123'],
  ['IT', '06 5550 0142', '+390655500142'],
  ['US', '555-0142', null],
])('in %s, the phone "%s" is %p', (country, text, expected) => {
  expect(parsePhone(text, country)).toBe(expected);
});

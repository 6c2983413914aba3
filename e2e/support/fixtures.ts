import { test as baseTest, expect } from '@playwright/test';

import { createOwner, devApi, type Owner } from './owner';
import { Phone } from './phone';
import { START_TIME, toInstant } from './sampleData';

/** Chromium logs refusals and lost connections, both of which the app handles. */
const EXPECTED_CONSOLE_ERRORS = [
  /^Failed to load resource: (net::ERR_|.* status of (4\d\d|503))/,
  /^WebSocket connection to .* failed/,
];

interface Fixtures {
  /** A new business on the pro plan, with setup complete. */
  owner: Owner;
  phone: Phone;
  /** A console error that the test causes on purpose. */
  expectedConsoleError: RegExp | undefined;
  serverClock: void;
  consoleErrorCheck: void;
}

export const test = baseTest.extend<Fixtures>({
  serverClock: [
    async ({ context: _context }, runTest) => {
      await devApi.put('/dev/clock', { now: toInstant(START_TIME) });
      await runTest();
      await devApi.put('/dev/clock', { now: null });
    },
    { auto: true },
  ],

  expectedConsoleError: [undefined, { option: true }],

  consoleErrorCheck: [
    async ({ context, expectedConsoleError }, runTest) => {
      const errors: string[] = [];
      context.on('weberror', webError =>
        errors.push(String(webError.error().stack)),
      );
      context.on('console', message => {
        const text = message.text();
        if (
          message.type() === 'error' &&
          !expectedConsoleError?.test(text) &&
          !EXPECTED_CONSOLE_ERRORS.some(pattern => pattern.test(text))
        ) {
          errors.push(text);
        }
      });
      await runTest();
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  owner: async ({ serverClock: _serverClock }, runTest) =>
    runTest(await createOwner()),

  phone: ({ page }, runTest) => runTest(new Phone(page)),
});

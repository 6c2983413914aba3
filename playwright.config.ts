import { defineConfig } from '@playwright/test';

import {
  API_URL,
  findChromium,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
  SHOULD_REUSE_SERVERS,
} from './e2e/support/environment';

const SERVER_START_TIMEOUT_MS = 300_000;

const serverOptions = {
  env: SERVER_ENVIRONMENT,
  reuseExistingServer: SHOULD_REUSE_SERVERS,
  timeout: SERVER_START_TIMEOUT_MS,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  // Tests share the server's clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    locale: 'en-US',
    // Differs from the business's zone, so that a use of the phone's zone fails a test.
    timezoneId: 'Asia/Tokyo',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Lets the map use WebGL on a machine without a GPU.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    {
      name: 'benchmark',
      testDir: 'benchmarks',
      testMatch: '*.bench.ts',
      timeout: 600_000,
    },
    {
      name: 'screenshots',
      testMatch: '*.screens.ts',
      timeout: 240_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
  webServer: [
    {
      ...serverOptions,
      name: 'api',
      command: 'npm run dev:server',
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      name: 'preview',
      command:
        'vite build -c dev/vite.config.mts -l error && vite preview -c dev/vite.config.mts',
      url: PREVIEW_URL,
    },
  ],
});

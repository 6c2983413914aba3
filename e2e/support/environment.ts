import { existsSync } from 'node:fs';
import path from 'node:path';

const API_PORT = Number(process.env.PORT ?? 8000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? API_PORT + 1);
// The headless shell opens a page with much less work than the full browser.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** When set, tests use the API and preview of a running `npm run dev`. */
export const SHOULD_REUSE_SERVERS = Boolean(process.env.REUSE_SERVERS);

const portOffset = SHOULD_REUSE_SERVERS ? 0 : 2;
const apiPort = API_PORT + portOffset;
const previewPort = PREVIEW_PORT + portOffset;

export const API_URL = `http://localhost:${apiPort}`;
export const PREVIEW_URL = `http://localhost:${previewPort}`;

const databaseUrl = new URL(
  process.env.DATABASE_URL || 'postgresql://localhost/vanward_dev',
);
// The database is kept between runs, so that the region is imported once.
databaseUrl.pathname += '_e2e';

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  PORT: String(apiPort),
  PREVIEW_PORT: String(previewPort),
  PUBLIC_URL: API_URL,
};

export const findChromium = (): string => {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
};

/** Runs the map page as the phone's WebView does: on the API's origin, with scenes as messages. */

import type { Page } from '@playwright/test';

import { MAP_PAGE_HTML } from '../map-page/build/mapPage.generated';
import type { MapScene } from '../src/components/map/mapScene';
import { getMapColors } from '../src/theme/mapColors';
import { ADDRESSES, API_URL, expect, test } from './support';

const PAGE_URL = `${API_URL}/map-page`;
const TILE_URL_PATTERN = `${API_URL}/tiles/**`;
const { base, pocitos, centro } = ADDRESSES;

const SCENE: MapScene = {
  origin: base,
  pins: [
    { ...pocitos, label: '1' },
    { ...centro, label: '2' },
  ],
  lines: [
    { points: [base, pocitos], isEstimated: false },
    { points: [pocitos, centro], isEstimated: true },
  ],
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
  colors: { ...getMapColors(false), route: 'orange' },
  tileUrlTemplate: `${API_URL}/tiles/{z}/{x}/{y}`,
  creditText: '© OpenStreetMap contributors',
  noStreetsText: 'Streets unavailable',
};

// Without a GPU, rendering time grows with the number of pixels.
test.use({ viewport: { width: 320, height: 400 } });

const openMap = async (page: Page, changes: Partial<MapScene> = {}) => {
  await page.route(PAGE_URL, route =>
    route.fulfill({ contentType: 'text/html', body: MAP_PAGE_HTML }),
  );
  await page.goto(PAGE_URL);
  await page.evaluate(
    message => window.postMessage(message),
    JSON.stringify({ ...SCENE, ...changes }),
  );
};

const expectStreets = (page: Page) =>
  expect(page.locator('#streets')).toHaveCSS('opacity', '1');

const expectNotice = (page: Page) =>
  expect(page.getByText(SCENE.noStreetsText)).toBeVisible();

const expectPinsAndCredit = async (page: Page) => {
  for (const label of ['1', '2']) {
    await expect(page.getByText(label, { exact: true })).toBeInViewport();
  }
  await expect(page.locator('.origin')).toBeInViewport();
  await expect(page.getByText(SCENE.creditText)).toBeInViewport();
};

const expectPinsAndLines = async (page: Page) => {
  await expectPinsAndCredit(page);
  await expect(page.locator('.route:not(.dashed)')).toBeVisible();
  await expect(page.locator('.route.dashed')).toBeVisible();
};

test('streets from our tiles show under the pins', async ({ page }) => {
  await openMap(page);

  await expectStreets(page);
  await expectPinsAndCredit(page);
});

test('without WebGL, pins and lines still show', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  await openMap(page);

  await expectNotice(page);
  await expectPinsAndLines(page);
});

test('offline, pins and lines still show', async ({ page, context }) => {
  await context.route(TILE_URL_PATTERN, route => route.abort());

  await openMap(page);

  await expectNotice(page);
  await expectPinsAndLines(page);
});

test('streets appear once the connection returns', async ({
  page,
  context,
}) => {
  await page.clock.install();
  await context.route(TILE_URL_PATTERN, route => route.abort());
  await openMap(page);
  await expectNotice(page);

  await context.unroute(TILE_URL_PATTERN);
  await page.clock.fastForward('00:30');

  await expectStreets(page);
});

test('pins and the credit stay clear of the padding', async ({ page }) => {
  await openMap(page, { padding: { ...SCENE.padding, top: 100, bottom: 150 } });
  await expectPinsAndCredit(page);

  const boxes = await page
    .locator('.pin, .origin, #credit')
    .evaluateAll(elements =>
      elements.map(element => element.getBoundingClientRect()),
    );

  const uncoveredBottom = page.viewportSize()!.height - 150;
  expect(Math.min(...boxes.map(box => box.top))).toBeGreaterThan(100);
  expect(Math.max(...boxes.map(box => box.bottom))).toBeLessThan(
    uncoveredBottom,
  );
});

test('pins follow the streets when the map is dragged', async ({ page }) => {
  await openMap(page);
  await expectStreets(page);
  const getPinTop = async () =>
    (await page.getByText('1', { exact: true }).boundingBox())!.y;
  const initialTop = await getPinTop();

  await page.mouse.move(200, 20);
  await page.mouse.down();
  await page.mouse.move(200, 120, { steps: 2 });

  await expect.poll(getPinTop).toBeCloseTo(initialTop + 100, 0);
});

test('markup in a label is shown as text', async ({ page }) => {
  await openMap(page, { pins: [{ ...pocitos, label: '<b>1</b>' }] });

  await expect(page.locator('.pin')).toHaveText('<b>1</b>');
});

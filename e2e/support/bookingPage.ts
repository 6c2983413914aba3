import type { Page } from '@playwright/test';

import type { Language } from '../../src/services/api/models';
import { API_URL } from './environment';
import { generatePhone, type Owner } from './owner';
import { getPageText } from './pageTexts';
import { ADDRESSES, toInstant } from './sampleData';
import { captureScreen } from './screenshots';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

export const ADD_ONS = [
  { id: 'suv', name: 'SUV or truck', priceCents: 3000, durationMin: 20 },
  { id: 'pet', name: 'Pet hair', priceCents: 2500, durationMin: 15 },
];

/** Books through the API, as another visitor would. */
export const createBooking = async (
  owner: Owner,
  serviceId: string,
  clockTime: string,
  date: string,
) => {
  const { slug } = await owner.getBusiness();
  return owner.api.post<{ id: string; manageUrl: string }>(
    `/public/${slug}/bookings`,
    {
      serviceId,
      start: toInstant(clockTime, date),
      name: 'Tom Becker',
      phone: generatePhone(),
      address: ADDRESSES.centro,
    },
  );
};

/** Drives the public booking and manage pages in `page`. */
export class BookingPage {
  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {}

  getText(key: string, namespace = 'booking') {
    return getPageText(this.language, namespace, key);
  }

  async open(owner: Owner) {
    const { slug } = await owner.getBusiness();
    await this.page.goto(`${API_URL}/b/${slug}`);
  }

  press(name: string | RegExp) {
    const { page } = this;
    return page
      .getByRole('button', { name })
      .or(page.getByRole('link', { name }))
      .click();
  }

  /** `name` is the start of a day's or a time's label. */
  getChoice(name: string) {
    return this.page.getByRole('radio', { name: new RegExp(`^${name}`) });
  }

  async chooseTime(name: string) {
    await this.getChoice(name).check();
    await this.page.locator('#confirm-time').click();
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name });
  }

  async chooseAddress(text: string) {
    await this.page.getByRole('combobox').fill(text);
    await this.page.getByRole('option', { name: text }).first().click();
  }

  async fillDetails(phone = generatePhone()) {
    await this.getField(this.getText('nameLabel')).fill('Priya Nair');
    await this.getField(this.getText('phoneLabel')).fill(phone);
    await this.chooseAddress(ADDRESSES.pocitos.text);
  }

  /** Saves every variant, and in English also `screenshots/NAME.desktop.png`. */
  async capture(name: string, options?: { height: number }) {
    // The pointer would otherwise hover over whatever each variant moves under it.
    await this.page.mouse.move(0, 0);
    await captureScreen(this.page, name, options);
    if (this.language === 'en') {
      const phoneViewport = this.page.viewportSize()!;
      await this.page.setViewportSize(DESKTOP_VIEWPORT);
      await this.page.screenshot({
        path: `screenshots/${name}.desktop.png`,
        animations: 'disabled',
      });
      await this.page.setViewportSize(phoneViewport);
    }
  }

  getHeading() {
    return this.page.getByRole('heading', { level: 1 });
  }
}

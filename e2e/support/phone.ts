import type { FileChooser, Page } from '@playwright/test';

import {
  DEVICE_STATE_KEY,
  type DeviceState,
} from '../../dev/device/deviceState';
import { devApi, type Owner } from './owner';

/** Drives the simulated phone that runs the app in `page`. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Launches the app for the first time: signed in as `owner`, or signed out. */
  async launch(owner?: Owner, deviceState: Partial<DeviceState> = {}) {
    const { now } = await devApi.get<{ now: string }>('/dev/clock');
    const initialState: Partial<DeviceState> = {
      clockOffsetMs: Date.parse(now) - Date.now(),
      pendingSignIn: owner?.session,
      ...deviceState,
    };
    await this.page.addInitScript(
      ([key, json]) => {
        if (window === window.top) {
          localStorage[key] ??= json;
        }
      },
      [DEVICE_STATE_KEY, JSON.stringify(initialState)] as const,
    );
    await this.page.goto('/');
    await this.waitForFirstScreen();
  }

  /** A cold start that keeps the phone's storage. */
  async restart() {
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  /** Sends the app to the background and back. */
  resume() {
    return this.page.evaluate(() => window.device.simulateResume());
  }

  getState() {
    return this.page.evaluate(() => window.device.getState());
  }

  updateState(changes: Partial<DeviceState>) {
    return this.page.evaluate(
      state => window.device.updateState(state),
      changes,
    );
  }

  setOffline(isOffline: boolean) {
    return this.updateState({ isOffline });
  }

  /** Moves the clocks of the server and the phone, then resumes the app. */
  async setClock(now: string) {
    await devApi.put('/dev/clock', { now });
    await this.updateState({ clockOffsetMs: Date.parse(now) - Date.now() });
    await this.resume();
  }

  /** Presses the button whose accessible name contains `name`. */
  press(name: string | RegExp) {
    return this.page.getByRole('button', { name }).last().click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  async swipeLeft() {
    await this.page.mouse.move(330, 500);
    await this.page.mouse.down();
    await this.page.mouse.move(120, 500, { steps: 6 });
    await this.page.mouse.up();
  }

  fill(label: string, text: string) {
    return this.page
      .getByRole('textbox', { name: label, exact: true })
      .fill(text);
  }

  /** Answers the open date or time picker with `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(value: string) {
    const input = this.page.getByLabel('Picker value');
    await input.fill(value);
    await input.press('Enter');
  }

  /** Presses a button that opens a picker, and chooses `file` in it. */
  async pickFile(
    buttonName: string,
    file: Parameters<FileChooser['setFiles']>[0],
  ) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (await fileChooser).setFiles(file);
  }

  /** Matches only the screen in front, not the mounted screens behind it. */
  getText(text: string | RegExp, options?: { exact: boolean }) {
    return this.page
      .getByText(text, options)
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  private waitForFirstScreen() {
    return this.page
      .getByRole('button')
      .or(this.page.getByRole('tab'))
      .first()
      .waitFor({ timeout: 60_000 });
  }
}

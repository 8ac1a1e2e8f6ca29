import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';
import { createI18n } from '../../src/i18n/createI18n';
import { resolveLocale } from '../../src/i18n/locale';
import type { SwitchName } from '../preview/switches';
import type { Preview } from './launchPreview';

export const PREVIEW_TODAY = '2026-09-15';

const ACTION_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 120_000;

type PhoneOptions = {
  width?: number;
  height?: number;
  locale?: string;
  pixelRatio?: number;
};

/** Drives a fresh install of the preview as a user would, by roles and labels. */
export class PhoneDriver {
  /** Uncaught errors of the page. */
  readonly errors: string[] = [];

  private constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {
    page.on('pageerror', error => this.errors.push(error.message));
  }

  static async open(
    { browser, url }: Preview,
    { width = 390, height = 844, locale = 'en-US', pixelRatio = 1 }: PhoneOptions = {},
  ): Promise<PhoneDriver> {
    const page = await browser.newPage({
      viewport: { width, height },
      locale,
      deviceScaleFactor: pixelRatio,
      reducedMotion: 'reduce',
    });
    const phone = new PhoneDriver(page, createI18n(resolveLocale(null, [locale])).t);
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await page.clock.setSystemTime(`${PREVIEW_TODAY}T15:41`);
    await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
    await phone.findControl(phone.t('launch.start')).waitFor({ timeout: LOAD_TIMEOUT_MS });
    return phone;
  }

  /** Finds the last visible control whose name starts with `name`; a sheet's come last. */
  findControl(name: string, role: 'button' | 'tab' | 'radio' | 'switch' = 'button'): Locator {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.page.getByRole(role, { name: new RegExp(`^${escapedName}`) }).last();
  }

  tap(name: string, role?: 'tab' | 'radio' | 'switch'): Promise<void> {
    return this.findControl(name, role).click();
  }

  fill(label: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label }).first().fill(text);
  }

  waitForText(text: string): Promise<void> {
    return this.page.locator('#phone').getByText(text).filter({ visible: true }).first().waitFor();
  }

  async pickFile(controlName: string, fileName: string, text: string): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(controlName);
    await (
      await chooser
    ).setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
  }

  /** Passes the first launch and restores a backup from the empty Overview. */
  async startWithBackup(backupText: string): Promise<void> {
    await this.tap(this.t('launch.start'));
    await this.pickFile(this.t('overview.restore'), 'backup.json', backupText);
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.t('backup.restore') })
      .click();
    await this.waitForText(this.t('figures.totalValue'));
  }

  /** The panel is hidden at phone size, hence `force`. */
  async setSwitch(name: SwitchName, value: string): Promise<void> {
    await this.page.locator(`select[name=${name}]`).selectOption(value, { force: true });
  }

  /** Presses on `target` and drags sideways, leaving the pointer down. */
  async dragSideways(target: Locator, distance: number): Promise<void> {
    await target.scrollIntoViewIfNeeded();
    const box = await target.boundingBox();
    if (!box) throw new Error(`target ${String(target)} has no bounding box`);
    const [x, y] = [box.x + box.width * 0.7, box.y + box.height / 2];
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + distance, y, { steps: 8 });
  }

  async scrollBy(distance: number): Promise<void> {
    await this.page.mouse.move(8, 400);
    await this.page.mouse.wheel(0, distance);
  }
}

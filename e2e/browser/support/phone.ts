import { expect, type Locator, type Page } from '@playwright/test';
import type { AppState, Settings } from '@remote-mac/client';

import type { Companion } from '../../../apps/companion/src/companion';
import {
  openNodeClient,
  pairNodeClient,
  type NodeClient,
} from '../../../dev/node-client/node-client';
import {
  STORAGE_PREFIXES,
  type PreviewClipboard,
  type PreviewOptions,
  type PreviewRecord,
} from '../../../dev/phone/preview-api';

interface PairedOptions extends Partial<PreviewOptions> {
  settings?: Partial<Settings>;
}

/** The phone app in the preview, and the stand-in device around it. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly defaultOptions: Partial<PreviewOptions> = {},
  ) {}

  /** Starts the app with whatever the page has stored. In a new page that is a fresh install. */
  async openApp(options: Partial<PreviewOptions> = {}): Promise<void> {
    const previewUrl = process.env.PREVIEW_URL;
    if (!previewUrl) throw new Error('PREVIEW_URL is not set. Use createBrowserConfig.');
    await this.page.addInitScript(
      (initialOptions) => {
        window.initialPreviewOptions = initialOptions;
      },
      { ...this.defaultOptions, ...options },
    );
    await this.page.goto(previewUrl);
  }

  /** Starts the app on the Hosts tab, paired with `companion`. */
  async openPaired(
    companion: Companion,
    { settings, ...options }: PairedOptions = {},
  ): Promise<void> {
    const nodeClient = await openNodeClient();
    await nodeClient.client.settings.updateSettings({
      displayName: 'iPhone 17 Pro',
      hasSeenGestureGuide: true,
      ...settings,
    });
    await pairNodeClient(companion, nodeClient);
    await this.copyStorage(nodeClient);
    await this.openApp(options);
  }

  /** Makes the next start of the app continue with the identity and hosts of `nodeClient`. */
  async copyStorage({ services }: NodeClient): Promise<void> {
    const entries = (['secureStorage', 'appStorage'] as const).flatMap((store) =>
      [...services[store].items].map(([key, value]) => ({
        key: STORAGE_PREFIXES[store] + key,
        value,
      })),
    );
    await this.page.addInitScript((initialEntries) => {
      // The script runs again on a reload, which must keep what the app has stored since.
      if (localStorage.length > 0) return;
      for (const { key, value } of initialEntries) localStorage.setItem(key, value);
    }, entries);
  }

  /** A string must be the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** From the Hosts tab, opens the first online host and waits for its windows. */
  async openPicker(): Promise<void> {
    await this.getButton(/, Online, /)
      .first()
      .click();
    await expect(this.page.getByRole('searchbox')).toBeVisible();
  }

  /** From the picker, opens the window named "<appName>, <title>" and waits for its picture. */
  async openWindow(name: string | RegExp): Promise<void> {
    const { decodedFrameCount } = await this.readRecord();
    await this.page.getByRole('button', { name }).last().click();
    await this.page.waitForFunction(
      (previousCount) => window.preview.record.decodedFrameCount > previousCount,
      decodedFrameCount,
    );
  }

  /** Holds a QR code in front of the camera. Null takes it away. */
  showCode(text: string | null): Promise<void> {
    return this.updateOptions({ visibleCode: text });
  }

  async updateOptions(patch: Partial<PreviewOptions>): Promise<void> {
    await this.page.evaluate((options) => Object.assign(window.preview.options, options), patch);
  }

  setAppState(state: AppState): Promise<void> {
    return this.page.evaluate((nextState) => window.preview.setAppState(nextState), state);
  }

  setHasLocalNetwork(hasLocalNetwork: boolean): Promise<void> {
    return this.page.evaluate((value) => window.preview.setHasLocalNetwork(value), hasLocalNetwork);
  }

  /** Reports a move to another local network. */
  changeNetwork(): Promise<void> {
    return this.setHasLocalNetwork(true);
  }

  async setClipboard(content: PreviewClipboard): Promise<void> {
    await this.page.evaluate((value) => (window.preview.record.clipboard = value), content);
  }

  readRecord(): Promise<PreviewRecord> {
    return this.page.evaluate(() => window.preview.record);
  }
}

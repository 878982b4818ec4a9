import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Locator, Page } from '@playwright/test';
import decodeQrCode from 'jsqr';

/** The size of the macOS app's window. */
export const COMPANION_VIEWPORT = { width: 860, height: 600 };

/** The companion window in a browser page. */
export class CompanionWindow {
  readonly dialog: Locator;
  readonly qrCode: Locator;

  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {
    this.dialog = page.getByRole('dialog');
    this.qrCode = page.getByRole('img', { name: 'Pairing code' });
  }

  /** Without `pageName`, the window selects its start page. */
  async openWindow(pageName?: 'pair' | 'devices' | 'history' | 'permissions'): Promise<void> {
    await this.page.goto(pageName ? `${this.url}&page=${pageName}` : this.url);
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getRows(listName: string): Locator {
    return this.page.getByRole('list', { name: listName }).getByRole('listitem');
  }

  /** Decodes the pixels on screen, as a phone's camera does. */
  async scanCode(): Promise<string> {
    const image = await loadImage(await this.qrCode.screenshot());
    const { width, height } = image;
    const context = createCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const result = decodeQrCode(context.getImageData(0, 0, width, height).data, width, height);
    if (!result) throw new Error(`The ${width}x${height} image holds no readable QR code`);
    return result.data;
  }
}

import type { Page } from '@playwright/test';

export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The disk is full');
    };
  });
}

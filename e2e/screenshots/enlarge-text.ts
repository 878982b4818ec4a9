import type { Page } from '@playwright/test';

/**
 * Imitates a system text size of 200%, which react-native-web ignores. The limits for titles and
 * headings are those of the app's Text component. Call the result to undo it.
 */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const styleElement = await page.evaluateHandle(() => {
    const textElements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input',
    );
    const rules = [...textElements].map((element, elementIndex) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const size = parseFloat(fontSize);
      let scale = 2;
      if (size >= 22) scale = 1.5;
      if (size >= 32) scale = 1.3;
      if (element.closest('[role="tablist"]')) scale = 1;
      element.dataset.textIndex = String(elementIndex);
      return `[data-text-index="${elementIndex}"] {
        font-size: ${size * scale}px !important;
        line-height: ${parseFloat(lineHeight) * scale}px !important;
      }`;
    });
    const style = document.createElement('style');
    style.textContent = rules.join('\n');
    return document.head.appendChild(style);
  });
  return () => styleElement.evaluate((element) => element.remove());
}

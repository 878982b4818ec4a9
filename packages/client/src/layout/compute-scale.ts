import type { LayoutMode, Size } from '@remote-mac/protocol';

/** Phone points per window point. */
export function computeScale(layoutMode: LayoutMode, viewportSize: Size, windowSize: Size): number {
  const fitWidthScale = viewportSize.width / windowSize.width;
  switch (layoutMode) {
    case 'fitWidth':
      return fitWidthScale;
    case 'fitHeight':
      return viewportSize.height / windowSize.height;
    case 'readable':
      return Math.max(1, fitWidthScale);
  }
}

import { expect } from '@playwright/test';
import type { Point } from '@remote-mac/protocol';

import type { FakeDesktop } from '../../../dev/fakes/desktop/fake-desktop';

/** Window points. The picture that a test measures includes up to a pixel of padding. */
const POINT_TOLERANCE = 3;

export function listPresses(desktop: FakeDesktop) {
  return desktop.inputLog.flatMap((record) =>
    record.kind === 'pointer' && record.type === 'down' ? [record] : [],
  );
}

/** Runs `performGesture`, and expects it to cause one press, at `windowPoint`. */
export async function expectPressAt(
  desktop: FakeDesktop,
  windowPoint: Point,
  performGesture: () => Promise<void>,
): Promise<void> {
  const previousCount = listPresses(desktop).length;
  await performGesture();
  await expect.poll(() => listPresses(desktop).length).toBe(previousCount + 1);
  const point = listPresses(desktop).at(-1)?.point ?? { x: NaN, y: NaN };
  const distance = Math.hypot(point.x - windowPoint.x, point.y - windowPoint.y);
  expect(distance, `press at ${JSON.stringify(point)}`).toBeLessThan(POINT_TOLERANCE);
}

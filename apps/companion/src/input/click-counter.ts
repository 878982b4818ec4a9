import type { Point } from '@remote-mac/protocol';

const MULTI_CLICK_INTERVAL_MS = 500;
const MULTI_CLICK_DISTANCE_POINTS = 16;

interface Click {
  point: Point;
  clickCount: number;
}

/** Recognizes double and triple clicks, so that the phone can send each tap without a delay. */
export class ClickCounter {
  private previous: { click: Click; timeMs: number } | null = null;

  /** A repeated click keeps the first one's point, because apps tolerate less than a finger moves. */
  countClick(point: Point, timeMs: number): Click {
    const { previous } = this;
    const isRepeated =
      previous !== null &&
      timeMs - previous.timeMs <= MULTI_CLICK_INTERVAL_MS &&
      isNearPoint(previous.click.point, point);
    const click = isRepeated
      ? { point: previous.click.point, clickCount: previous.click.clickCount + 1 }
      : { point, clickCount: 1 };
    this.previous = { click, timeMs };
    return click;
  }

  resetCount(): void {
    this.previous = null;
  }
}

function isNearPoint(first: Point, second: Point): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) <= MULTI_CLICK_DISTANCE_POINTS;
}

import type { Clock, Point } from '@remote-mac/protocol';

import { clampToRect, containsPoint, mapToViewport, measureDistance } from '../layout';
import type { Gesture } from './gesture-recognizer';
import { Scroller } from './scroller';
import {
  createPointerMessage,
  type GestureFeedback,
  type GestureOutput,
  type TouchSample,
} from './touch-input';

const REPEAT_TAP_TIMEOUT_MS = 350;
const REPEAT_TAP_DISTANCE_POINTS = 16;
const CLICK_KINDS = ['click', 'doubleClick', 'tripleClick'] as const;

interface Click {
  point: Point;
  timeMs: number;
  repeatCount: number;
}

/** The host's mouse. Points are window points, and a press outside the content sends nothing. */
export class RemoteMouse {
  private lastClick: Click | null = null;
  private dragPoint: Point | null = null;
  private scroller: Scroller | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly output: GestureOutput,
  ) {}

  get isDragging(): boolean {
    return this.dragPoint !== null;
  }

  /**
   * The host counts clicks by distance in window points, which a small scale magnifies. A repeated
   * tap is therefore sent at the point of the first.
   */
  clickAt(point: Point, sample: TouchSample): void {
    if (!containsPoint(sample.contentRect, point)) return;
    const timeMs = this.clock.getMonotonicMs();
    const previous = this.lastClick;
    const isRepeat =
      previous !== null &&
      timeMs - previous.timeMs <= REPEAT_TAP_TIMEOUT_MS &&
      measureDistance(previous.point, point) * sample.transform.scale <= REPEAT_TAP_DISTANCE_POINTS;
    const click = isRepeat
      ? { point: previous.point, timeMs, repeatCount: previous.repeatCount + 1 }
      : { point, timeMs, repeatCount: 0 };
    this.lastClick = click;
    this.output.sendInput(createPointerMessage('tap', click.point));
    this.showFeedback(CLICK_KINDS[click.repeatCount] ?? 'click', click.point, sample);
  }

  rightClickAt(point: Point, sample: TouchSample): void {
    if (!containsPoint(sample.contentRect, point)) return;
    this.output.sendInput(createPointerMessage('rightClick', point));
    this.showFeedback('rightClick', point, sample);
  }

  pressButton(point: Point, sample: TouchSample): void {
    if (!containsPoint(sample.contentRect, point)) return;
    this.dragPoint = point;
    this.output.sendInput(createPointerMessage('down', point));
  }

  /** Stays inside the content, so that nothing is dropped on another app's window. */
  dragTo(point: Point, sample: TouchSample): void {
    if (!this.dragPoint) return;
    const dragPoint = clampToRect(sample.contentRect, point);
    this.dragPoint = dragPoint;
    this.output.sendInput(createPointerMessage('move', dragPoint));
    this.showFeedback('drag', dragPoint, sample);
  }

  releaseButton(): void {
    // Cleared first: a message that cannot be sent cancels the gesture, which calls this again.
    const point = this.dragPoint;
    this.dragPoint = null;
    if (point) this.output.sendInput(createPointerMessage('up', point));
  }

  /** `fingerPosition` is in viewport points. */
  startScroll(point: Point, fingerPosition: Point, sample: TouchSample): void {
    this.stopScroll();
    if (!containsPoint(sample.contentRect, point)) return;
    const { scale } = sample.transform;
    this.scroller = new Scroller(this.clock, this.output, point, scale, fingerPosition);
  }

  /** Handles the gestures whose effect does not depend on where the mouse is. */
  continueGesture(gesture: Gesture): void {
    switch (gesture.type) {
      case 'dragEnd':
        return this.releaseButton();
      case 'panMove':
        return this.scroller?.moveFingers(gesture.position);
      case 'panEnd':
        return this.scroller?.releaseFingers();
      case 'touchStart':
      case 'cancel':
        this.releaseButton();
        return this.stopScroll();
    }
  }

  showFeedback(kind: GestureFeedback['kind'], point: Point, { transform }: TouchSample): void {
    this.output.showFeedback({ kind, position: mapToViewport(point, transform) });
  }

  private stopScroll(): void {
    this.scroller?.stopMomentum();
    this.scroller = null;
  }
}

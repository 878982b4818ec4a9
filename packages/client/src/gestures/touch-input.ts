import type { InputMessage, Point, Rect } from '@remote-mac/protocol';

import type { ViewTransform } from '../layout';
import type { TouchState } from './touch-tracker';

/** The fingers after one touch event, with the view that was on screen at that moment. */
export interface TouchSample extends TouchState {
  transform: ViewTransform;
  contentRect: Rect;
}

export interface TouchInput {
  handleSample(sample: TouchSample): void;
  /** Releases a held button, stops momentum, and ignores the fingers that are still down. */
  cancelGesture(): void;
}

export interface GestureFeedback {
  kind: 'click' | 'doubleClick' | 'tripleClick' | 'rightClick' | 'hold' | 'drag' | 'scroll';
  /** Viewport points. */
  position: Point;
}

export interface GestureOutput {
  sendInput(message: InputMessage): void;
  showFeedback(feedback: GestureFeedback): void;
  /** Trackpad mode only. */
  movePointer(windowPoint: Point): void;
}

export function createPointerMessage(
  kind: Extract<InputMessage, { t: 'input' }>['kind'],
  { x, y }: Point,
): InputMessage {
  return { t: 'input', kind, x, y };
}

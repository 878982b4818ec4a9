import type { Point } from '@remote-mac/protocol';

import { clampToRect } from '../layout';
import type { Gesture, GestureHandler } from './gesture-recognizer';
import type { RemoteMouse } from './remote-mouse';
import { createPointerMessage, type GestureOutput, type TouchSample } from './touch-input';

/** The finger moves a pointer, and the mouse acts at the pointer. */
export class TrackpadMode implements GestureHandler {
  private fingerPosition: Point = { x: 0, y: 0 };

  /** `pointer` is the initial window point. */
  constructor(
    private readonly mouse: RemoteMouse,
    private readonly output: GestureOutput,
    private pointer: Point,
  ) {}

  handleGesture(gesture: Gesture, sample: TouchSample): void {
    const { mouse } = this;
    // The window can have shrunk since the last gesture.
    const pointer = clampToRect(sample.contentRect, this.pointer);
    this.pointer = pointer;
    switch (gesture.type) {
      case 'tap':
        return mouse.clickAt(pointer, sample);
      case 'longPress':
        return mouse.showFeedback('hold', pointer, sample);
      case 'longPressRelease':
      case 'twoFingerTap':
        return mouse.rightClickAt(pointer, sample);
      case 'dragStart':
        this.fingerPosition = gesture.position;
        if (gesture.isAfterLongPress) mouse.pressButton(pointer, sample);
        return;
      case 'dragMove':
        return this.followFinger(gesture.position, sample);
      case 'panStart':
        return mouse.startScroll(pointer, gesture.position, sample);
      default:
        return mouse.continueGesture(gesture);
    }
  }

  private followFinger(position: Point, sample: TouchSample): void {
    const { scale } = sample.transform;
    this.pointer = clampToRect(sample.contentRect, {
      x: this.pointer.x + (position.x - this.fingerPosition.x) / scale,
      y: this.pointer.y + (position.y - this.fingerPosition.y) / scale,
    });
    this.fingerPosition = position;
    this.output.movePointer(this.pointer);
    if (this.mouse.isDragging) this.mouse.dragTo(this.pointer, sample);
    else this.output.sendInput(createPointerMessage('move', this.pointer));
  }
}

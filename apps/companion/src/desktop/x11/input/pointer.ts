import type { Point } from '@remote-mac/protocol';

import type { PointerAction } from '../../desktop';
import type { XConnection } from '../connection/x-connection';
import { BUTTON, sendButtonEvent, sendKeyEvent, sendMotionEvent } from './fake-input';
import { getModifierKeycodes, readKeymap } from './keymap';

/** XTEST scrolls in whole wheel steps. Most apps move about three lines of text for one. */
const POINTS_PER_WHEEL_STEP = 50;
const MAX_WHEEL_STEPS_PER_CALL = 100;

/** Positions are in pixels from the root window's origin. Apps count clicks themselves. */
export class Pointer {
  private readonly heldButtons = new Set<number>();
  private readonly heldKeycodes = new Set<number>();
  private readonly scrollRemainder: Point = { x: 0, y: 0 };

  constructor(private readonly connection: XConnection) {}

  /**
   * Does not wait for the server, so that a tap's press and release leave in one write. After a
   * stall between them, GTK would close the menu that the press opened.
   */
  async sendAction(action: PointerAction, position: Point): Promise<void> {
    const button = BUTTON[action.button];
    if (action.type === 'down' && action.modifiers.length > 0) {
      const keymap = await readKeymap(this.connection);
      for (const keycode of getModifierKeycodes(keymap, action.modifiers)) {
        this.heldKeycodes.add(keycode);
        sendKeyEvent(this.connection, keycode, 'down');
      }
    }
    sendMotionEvent(this.connection, position);
    if (action.type === 'down') {
      this.heldButtons.add(button);
      sendButtonEvent(this.connection, button, 'down');
    } else if (action.type === 'up') {
      this.releaseAll();
    }
  }

  /** `delta` is in points. */
  async sendScroll(position: Point, delta: Point): Promise<void> {
    sendMotionEvent(this.connection, position);
    this.scrollAxis('y', delta.y, BUTTON.wheelUp, BUTTON.wheelDown);
    this.scrollAxis('x', delta.x, BUTTON.wheelLeft, BUTTON.wheelRight);
    await this.connection.synchronize();
  }

  releaseAll(): void {
    for (const button of this.heldButtons) sendButtonEvent(this.connection, button, 'up');
    for (const keycode of this.heldKeycodes) sendKeyEvent(this.connection, keycode, 'up');
    this.heldButtons.clear();
    this.heldKeycodes.clear();
  }

  private scrollAxis(
    axis: 'x' | 'y',
    delta: number,
    positiveButton: number,
    negativeButton: number,
  ) {
    const distance = this.scrollRemainder[axis] + delta;
    const stepCount = Math.trunc(distance / POINTS_PER_WHEEL_STEP);
    this.scrollRemainder[axis] = distance - stepCount * POINTS_PER_WHEEL_STEP;
    const button = stepCount > 0 ? positiveButton : negativeButton;
    for (let step = 0; step < Math.min(Math.abs(stepCount), MAX_WHEEL_STEPS_PER_CALL); step++) {
      sendButtonEvent(this.connection, button, 'down');
      sendButtonEvent(this.connection, button, 'up');
    }
  }
}

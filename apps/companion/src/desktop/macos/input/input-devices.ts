import { isNamedKey, type Modifier, type Point } from '@remote-mac/protocol';

import type { PointerAction } from '../../desktop';
import { DesktopError } from '../../desktop-error';
import type { Bridge } from '../bridge/bridge';
import type { InputEvent, MouseAction } from '../bridge/message-values';
import { computeFlags, NAMED_KEY_CODES } from './key-codes';
import {
  createKeystrokeEvents,
  createModifierEvents,
  createTextEvents,
  createUnicodeEvents,
} from './key-events';
import { findShortcutKeystroke, readKeystrokes } from './keyboard-layout';

/** Lets the app see the pointer arrive before the press. */
const HOVER_DELAY_MS = 5;
/** A release or drag that follows its press sooner can be lost. */
const PRESS_DELAY_MS = 50;

interface HeldPress extends Omit<PointerAction, 'type' | 'point'> {
  /** The content's origin at the press. Dragging a title bar moves it, which must not feed back. */
  origin: Point;
  location: Point;
  eventNumber: number;
}

/** Posts mouse and keyboard events to whatever is in front. A location is in global points. */
export class InputDevices {
  private heldPress: HeldPress | null = null;
  private latestEventNumber = 0;
  private scrollRemainder = { x: 0, y: 0 };

  constructor(private readonly bridge: Bridge) {}

  /** `getOrigin` gives the global point that `action.point` is relative to. */
  async sendPointer(action: PointerAction, getOrigin: () => Promise<Point>): Promise<void> {
    if (action.type === 'down') return this.pressButton(action, await getOrigin());
    if (!this.heldPress) {
      if (action.type === 'up') return;
      return this.postEvents([createHoverEvent(addPoints(await getOrigin(), action.point))]);
    }
    const location = addPoints(this.heldPress.origin, action.point);
    const { x, y } = this.heldPress.location;
    // Drag and drop never starts without deltas.
    const delta = { x: Math.round(location.x - x), y: Math.round(location.y - y) };
    this.heldPress = { ...this.heldPress, location };
    if (action.type === 'up') return this.releaseInput();
    return this.postEvents([createButtonEvent(this.heldPress, 'Dragged', delta)]);
  }

  async sendScroll(location: Point, delta: Point): Promise<void> {
    const { x, y } = addPoints(this.scrollRemainder, delta);
    const scroll = { location, deltaX: Math.trunc(x), deltaY: Math.trunc(y) };
    this.scrollRemainder = { x: x - scroll.deltaX, y: y - scroll.deltaY };
    if (scroll.deltaX === 0 && scroll.deltaY === 0) return;
    const hoverEvent = { ...createHoverEvent(location), delayAfterMs: 0 };
    await this.postEvents([hoverEvent, { action: { scroll }, flags: 0, delayAfterMs: 0 }]);
  }

  async typeText(text: string): Promise<void> {
    await this.postEvents(createTextEvents(text, await readKeystrokes(this.bridge, 'text')));
  }

  /** Needs up to 20 times fewer events than `typeText`, but only a text field accepts them. */
  insertText(text: string): Promise<void> {
    return this.postEvents(createUnicodeEvents(text));
  }

  async pressKey(key: string, modifiers: readonly Modifier[]): Promise<void> {
    const keystroke = isNamedKey(key)
      ? { keyCode: NAMED_KEY_CODES[key], modifiers }
      : await findShortcutKeystroke(this.bridge, key, modifiers);
    if (keystroke) return this.postEvents(createKeystrokeEvents(keystroke));
    if (modifiers.some((modifier) => modifier !== 'shift')) {
      throw new DesktopError('UNSUPPORTED', 'The keyboard layout has no key for the shortcut');
    }
    await this.typeText(modifiers.length > 0 ? key.toUpperCase() : key);
  }

  async releaseInput(): Promise<void> {
    if (!this.heldPress) return;
    const events = this.createReleaseEvents();
    this.heldPress = null;
    await this.postEvents(events);
  }

  private async pressButton(action: PointerAction, origin: Point): Promise<void> {
    await this.releaseInput();
    // macOS 27 raises and drags windows only for a number above that of every earlier press.
    const { systemState } = await this.bridge.sendRequest('getSystemState', {});
    this.latestEventNumber = Math.max(this.latestEventNumber, systemState.mouseDownCount) + 1;
    const { button, clickCount, modifiers } = action;
    const location = addPoints(origin, action.point);
    const eventNumber = this.latestEventNumber;
    this.heldPress = { button, clickCount, modifiers, origin, location, eventNumber };
    await this.postEvents([
      ...createModifierEvents(modifiers).pressEvents,
      { ...createHoverEvent(location), flags: computeFlags(modifiers) },
      { ...createButtonEvent(this.heldPress, 'Down'), delayAfterMs: PRESS_DELAY_MS },
    ]);
  }

  private createReleaseEvents(): InputEvent[] {
    if (!this.heldPress) return [];
    const { releaseEvents } = createModifierEvents(this.heldPress.modifiers);
    return [createButtonEvent(this.heldPress, 'Up'), ...releaseEvents];
  }

  private async postEvents(events: InputEvent[]): Promise<void> {
    await this.bridge.sendRequest('postEvents', {
      events,
      releaseEvents: this.createReleaseEvents(),
    });
  }
}

function createHoverEvent(location: Point): InputEvent {
  const mouse: MouseAction = {
    type: 'moved',
    location,
    deltaX: 0,
    deltaY: 0,
    clickCount: 0,
    eventNumber: 0,
  };
  return { action: { mouse }, flags: 0, delayAfterMs: HOVER_DELAY_MS };
}

function createButtonEvent(
  { button, location, clickCount, eventNumber, modifiers }: HeldPress,
  phase: 'Down' | 'Dragged' | 'Up',
  delta: Point = { x: 0, y: 0 },
): InputEvent {
  const type = `${button}${phase}` as const;
  const mouse = { type, location, deltaX: delta.x, deltaY: delta.y, clickCount, eventNumber };
  return { action: { mouse }, flags: computeFlags(modifiers), delayAfterMs: 0 };
}

function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

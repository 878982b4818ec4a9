import type { Modifier, Point } from '@remote-mac/protocol';

import type {
  InputEvent,
  MouseAction,
} from '../../../apps/companion/src/desktop/macos/bridge/message-values';
import { NAMED_KEY_CODES } from '../../../apps/companion/src/desktop/macos/input/key-codes';
import type { FakeWindow } from '../desktop/fake-window';
import { translateKeys, US_LAYOUT } from './fake-keyboard-layouts';
import type { FakeWindowServer } from './fake-window-server';

const FLAG_MASKS: [Modifier, number][] = [
  ['control', 0x4_0000],
  ['alt', 0x8_0000],
  ['shift', 0x2_0000],
  ['meta', 0x10_0000],
];
const MAX_CODE_UNIT_COUNT = 20;

/** Delivers events as macOS does: a press to the window under it, and keys to the front window. */
export class FakeInput {
  layout = US_LAYOUT;
  private pressedWindow: FakeWindow | undefined;

  constructor(private readonly server: FakeWindowServer) {}

  async postEvent({ action, flags }: InputEvent): Promise<void> {
    const modifiers = FLAG_MASKS.filter(([, mask]) => flags & mask).map(([modifier]) => modifier);
    if ('mouse' in action) return this.postMouse(action.mouse, modifiers);
    if ('scroll' in action) {
      const { location, deltaX, deltaY } = action.scroll;
      const window = this.server.findTarget(location);
      if (!window) return;
      const point = convertToWindow(window, location);
      return this.server.desktop.sendScroll(window.windowId, point, { x: deltaX, y: deltaY });
    }
    if (action.key.isDown) await this.postKey(action.key.keyCode, action.key.codeUnits, modifiers);
  }

  private async postMouse({ type, location, clickCount }: MouseAction, modifiers: Modifier[]) {
    if (type === 'moved') return;
    if (type.endsWith('Down')) this.pressedWindow = this.server.findTarget(location);
    const window = this.pressedWindow;
    if (!window || !this.server.desktop.windows.includes(window)) return;
    const releaseOrDrag = type.endsWith('Up') ? 'up' : 'move';
    await this.server.desktop.sendPointer(window.windowId, {
      type: type.endsWith('Down') ? 'down' : releaseOrDrag,
      point: convertToWindow(window, location),
      button: type.startsWith('left') ? 'left' : 'right',
      clickCount,
      modifiers,
    });
  }

  private async postKey(keyCode: number, codeUnits: number[], modifiers: Modifier[]) {
    const { desktop, visibleWindows } = this.server;
    const [window] = visibleWindows;
    if (!window) return;
    const { windowId } = window;
    // A simulator ignores the event's text.
    if (codeUnits.length > 0 && !window.isSimulator) {
      return desktop.typeText(
        windowId,
        String.fromCharCode(...codeUnits.slice(0, MAX_CODE_UNIT_COUNT)),
      );
    }
    const [namedKey] = Object.entries(NAMED_KEY_CODES).find(([, code]) => code === keyCode) ?? [];
    if (namedKey) return desktop.pressKey(windowId, namedKey, modifiers);
    const isText = modifiers.every((modifier) => modifier === 'shift');
    const textState = modifiers.length > 0 ? 2 : 0;
    const shortcutState = modifiers.includes('meta') ? 1 : 0;
    const character = translateKeys(this.layout, isText ? textState : shortcutState)[keyCode];
    if (!character) return;
    await (isText
      ? desktop.typeText(windowId, character)
      : desktop.pressKey(windowId, character, modifiers));
  }
}

function convertToWindow({ frame }: FakeWindow, location: Point): Point {
  return { x: location.x - frame.x, y: location.y - frame.y };
}

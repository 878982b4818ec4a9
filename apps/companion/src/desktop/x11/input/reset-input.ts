import type { XConnection } from '../connection/x-connection';
import { BUTTON, sendButtonEvent, sendKeyEvent } from './fake-input';
import { freeRemappedKeycodes } from './remapped-keycodes';

/** Releases whatever XTEST holds, which outlives the client that pressed it, and restores the keymap. */
export async function resetInput(connection: XConnection): Promise<void> {
  const { min_keycode: minKeycode, max_keycode: maxKeycode } = connection.display;
  for (const button of Object.values(BUTTON)) sendButtonEvent(connection, button, 'up');
  for (let keycode = minKeycode; keycode <= maxKeycode; keycode++) {
    sendKeyEvent(connection, keycode, 'up');
  }
  await freeRemappedKeycodes(connection);
  await connection.synchronize();
}

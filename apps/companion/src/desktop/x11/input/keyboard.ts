import type { Modifier } from '@remote-mac/protocol';

import { DesktopError } from '../../desktop-error';
import type { XConnection } from '../connection/x-connection';
import { sendKeyEvent } from './fake-input';
import {
  findKeyStroke,
  getModifierKeycodes,
  type Keymap,
  type KeyStroke,
  readKeymap,
} from './keymap';
import { getCharacterKeysym, getKeysym } from './keysyms';
import { RemappedKeycodes } from './remapped-keycodes';
import { waitForApp } from './wait-for-app';

/** Types keysyms on any layout. No key stays down between two calls. */
export class Keyboard {
  private readonly remappedKeycodes: RemappedKeycodes;

  /** `verifyFocus` rejects unless keys reach the window. */
  constructor(
    private readonly connection: XConnection,
    private readonly verifyFocus: (windowId: number) => Promise<void>,
  ) {
    this.remappedKeycodes = new RemappedKeycodes(connection);
  }

  typeText(windowId: number, text: string): Promise<void> {
    return this.typeKeysyms(windowId, Array.from(text, getCharacterKeysym), []);
  }

  pressKey(windowId: number, key: string, modifiers: readonly Modifier[]): Promise<void> {
    return this.typeKeysyms(windowId, [getKeysym(key)], modifiers);
  }

  private async typeKeysyms(windowId: number, keysyms: number[], modifiers: readonly Modifier[]) {
    let remainingKeysyms = keysyms;
    while (remainingKeysyms.length > 0) {
      const keymap = await readKeymap(this.connection);
      const slots = this.remappedKeycodes.copySlots(keymap);
      const batch = slots.planBatch(remainingKeysyms, (keysym) => findKeyStroke(keymap, keysym));
      if (batch.strokes.length === 0) {
        throw new DesktopError('UNSUPPORTED', 'The keymap has no unused keycode for a character');
      }
      if (batch.hasEviction) {
        // An app looks a key up when it handles the event, in the keymap of that moment.
        await waitForApp(this.connection, windowId);
        await this.verifyFocus(windowId);
      }
      this.remappedKeycodes.commitSlots(keymap, slots, [...batch.changedKeycodes]);
      this.sendStrokes(keymap, batch.strokes, modifiers);
      remainingKeysyms = remainingKeysyms.slice(batch.strokes.length);
    }
    await this.connection.synchronize();
  }

  /** Selects each stroke's group, with Caps Lock off, and then restores both. */
  private sendStrokes(keymap: Keymap, strokes: KeyStroke[], modifiers: readonly Modifier[]): void {
    const heldKeycodes = getModifierKeycodes(keymap, modifiers);
    const shiftedKeycodes = getModifierKeycodes(keymap, [...modifiers, 'shift']);
    const capsLock = keymap.lockedModifiers & this.connection.extensions.xkb.ModMask.Lock;
    let lockedGroup: number | null = null;
    for (const { keycode, isShifted, group } of strokes) {
      if (group !== lockedGroup) this.setLocks(0, group);
      lockedGroup = group;
      const chord = [...(isShifted ? shiftedKeycodes : heldKeycodes), keycode];
      for (const code of chord) sendKeyEvent(this.connection, code, 'down');
      for (const code of chord.toReversed()) sendKeyEvent(this.connection, code, 'up');
    }
    this.setLocks(capsLock, keymap.lockedGroup);
  }

  private setLocks(capsLock: number, group: number): void {
    const { xkb } = this.connection.extensions;
    xkb.LatchLockState(xkb.UseCoreKbd, xkb.ModMask.Lock, capsLock, true, group, 0, 0, false, 0);
  }
}

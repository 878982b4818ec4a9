import type { Modifier } from '@remote-mac/protocol';

import { DesktopError } from '../../desktop-error';
import type { XConnection } from '../connection/x-connection';
import { BorrowedKeycodes } from './borrowed-keycodes';
import { sendKeyEvent } from './fake-input';
import { findKeyStroke, getModifierKeycodes, type Keymap, readKeymap } from './keymap';
import { getCharacterKeysym, getKeysym } from './keysyms';
import { planTypingBatch } from './plan-typing';
import { waitForApp } from './wait-for-app';

/** Types keysyms on any layout. No key stays down between two calls. */
export class Keyboard {
  private readonly borrowedKeycodes: BorrowedKeycodes;

  /** `verifyFocus` rejects unless keys reach the window. */
  constructor(
    private readonly connection: XConnection,
    private readonly verifyFocus: (windowId: number) => Promise<void>,
  ) {
    this.borrowedKeycodes = new BorrowedKeycodes(connection);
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
      const availableKeycodes = this.borrowedKeycodes.listAvailable(keymap);
      const batch = planTypingBatch(keymap, availableKeycodes, remainingKeysyms);
      if (batch.keysymCount === 0) {
        throw new DesktopError('UNSUPPORTED', 'The keymap has no unused keycode for a character');
      }
      if (batch.assignments.some(({ keycode }) => this.borrowedKeycodes.isAssigned(keycode))) {
        // An app looks a key up when it handles the event, in the keymap of that moment.
        await waitForApp(this.connection, windowId);
        await this.verifyFocus(windowId);
      }
      for (const { keycode, unshifted, shifted } of batch.assignments) {
        this.borrowedKeycodes.assignKeysyms(keymap, keycode, unshifted, shifted);
      }
      this.sendKeysyms(keymap, remainingKeysyms.slice(0, batch.keysymCount), modifiers);
      remainingKeysyms = remainingKeysyms.slice(batch.keysymCount);
    }
    await this.connection.synchronize();
  }

  private sendKeysyms(keymap: Keymap, keysyms: number[], modifiers: readonly Modifier[]): void {
    const chords = keysyms.flatMap((keysym) => {
      const stroke = findKeyStroke(keymap, keysym);
      if (!stroke) return [];
      const allModifiers: readonly Modifier[] = stroke.isShifted
        ? [...modifiers, 'shift']
        : modifiers;
      return [[...getModifierKeycodes(keymap, allModifiers), stroke.keycode]];
    });

    // The strokes assume the first layout, with Caps Lock off.
    const capsLock = keymap.lockedModifiers & this.connection.extensions.xkb.ModMask.Lock;
    const hasLocks = capsLock !== 0 || keymap.lockedGroup !== 0;
    if (hasLocks) this.setLocks(0, 0);
    for (const chord of chords) {
      for (const keycode of chord) sendKeyEvent(this.connection, keycode, 'down');
      for (const keycode of chord.toReversed()) sendKeyEvent(this.connection, keycode, 'up');
    }
    if (hasLocks) this.setLocks(capsLock, keymap.lockedGroup);
  }

  private setLocks(capsLock: number, group: number): void {
    const { xkb } = this.connection.extensions;
    xkb.LatchLockState(xkb.UseCoreKbd, xkb.ModMask.Lock, capsLock, true, group, 0, 0, false, 0);
  }
}

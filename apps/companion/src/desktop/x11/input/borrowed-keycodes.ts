import { PROPERTY_MODE, readNumbers } from '../connection/properties';
import type { XConnection } from '../connection/x-connection';
import { type Keymap, listUnusedKeycodes, readKeymap } from './keymap';
import { NO_SYMBOL } from './keysyms';

/** One without Shift and one with it. */
export const KEYSYMS_PER_KEYCODE = 2;

/**
 * X can only type what is on a key, so other characters are put on keycodes that the layout leaves
 * unused. A property of the root window lists these, so that they can be freed after a crash.
 */
export class BorrowedKeycodes {
  /** The first keysym that was put on each keycode, least recently assigned first. */
  private readonly assignments = new Map<number, number>();

  constructor(private readonly connection: XConnection) {}

  /** The keycodes that may be assigned, the unused ones first. */
  listAvailable(keymap: Keymap): number[] {
    for (const [keycode, keysym] of this.assignments) {
      // Loading a layout replaces the whole keymap.
      if (keymap.keysymRows.get(keycode)?.[0] !== keysym) this.assignments.delete(keycode);
    }
    return [...listUnusedKeycodes(keymap), ...this.assignments.keys()];
  }

  isAssigned(keycode: number): boolean {
    return this.assignments.has(keycode);
  }

  /** Updates the server's keymap and `keymap`. */
  assignKeysyms(keymap: Keymap, keycode: number, unshifted: number, shifted: number): void {
    const { client, root, getAtom } = this.connection;
    this.assignments.delete(keycode);
    this.assignments.set(keycode, unshifted);
    client.ChangeProperty(
      PROPERTY_MODE.replace,
      root,
      getAtom('_REMOTE_MAC_KEYCODES'),
      getAtom('CARDINAL'),
      32,
      [...this.assignments].flat(),
    );
    client.ChangeKeyboardMapping(keycode, KEYSYMS_PER_KEYCODE, [unshifted, shifted]);
    keymap.keysymRows.set(keycode, [unshifted, shifted]);
  }
}

/** Frees the keycodes that this process, or an earlier one, has borrowed. */
export async function freeBorrowedKeycodes(connection: XConnection): Promise<void> {
  const { client, root, getAtom } = connection;
  const record = await readNumbers(connection, root, '_REMOTE_MAC_KEYCODES');
  if (record.length === 0) return;
  const { keysymRows } = await readKeymap(connection);
  for (let index = 0; index < record.length; index += 2) {
    const [keycode = 0, keysym] = record.slice(index, index + 2);
    if (keysymRows.get(keycode)?.[0] === keysym)
      client.ChangeKeyboardMapping(keycode, 1, [NO_SYMBOL]);
  }
  client.DeleteProperty(root, getAtom('_REMOTE_MAC_KEYCODES'));
}

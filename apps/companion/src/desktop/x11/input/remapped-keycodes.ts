import { PROPERTY_MODE, readNumbers } from '../connection/properties';
import type { XConnection } from '../connection/x-connection';
import { type Keymap, listUnusedKeycodes, readKeymap } from './keymap';
import { KeysymSlots, SLOTS_PER_KEYCODE } from './keysym-slots';
import { NO_SYMBOL } from './keysyms';

/**
 * From here on, the keys are multimedia keys with at most two levels. The core protocol writes those
 * back unchanged, so one request can span them.
 */
const FIRST_MULTIMEDIA_KEYCODE = 136;
/** These carry virtual modifiers, and can have an action without a keysym. */
const VIRTUAL_MODIFIER_KEYCODES = [203, 204, 205, 206, 207];

/**
 * X can only type what is on a key, so other characters are put on keycodes that the layout leaves
 * unused. A property of the root window lists these, so that they can be freed after a crash.
 */
export class RemappedKeycodes {
  private slots = KeysymSlots.create([]);

  constructor(private readonly connection: XConnection) {}

  /** Empty slots when `keymap` lacks a remapped key, as it does after a layout was loaded. */
  copySlots(keymap: Keymap): KeysymSlots {
    const rows = [...this.slots.getRows()];
    const isIntact = rows.every(([keycode, row]) => keymap.keysymRows.get(keycode)?.[0] === row[0]);
    if (rows.length > 0 && isIntact) return this.slots.clone();
    const keycodes = listUnusedKeycodes(keymap).filter(
      (keycode) => !VIRTUAL_MODIFIER_KEYCODES.includes(keycode),
    );
    return KeysymSlots.create([
      keycodes.filter(isMultimediaKeycode),
      keycodes.filter((keycode) => !isMultimediaKeycode(keycode)),
    ]);
  }

  /** Adopts a changed copy, and makes the server's keymap agree with it. */
  commitSlots(keymap: Keymap, slots: KeysymSlots, changedKeycodes: number[]): void {
    this.slots = slots;
    if (changedKeycodes.length === 0) return;
    const { client, root, getAtom } = this.connection;
    const rows = slots.getRows();
    const record = [...rows].flatMap(([keycode, [keysym = NO_SYMBOL]]) => [keycode, keysym]);
    const [name, type] = [getAtom('_REMOTE_MAC_KEYCODES'), getAtom('CARDINAL')];
    client.ChangeProperty(PROPERTY_MODE.replace, root, name, type, 32, record);
    writeRows(this.connection, keymap, rows, changedKeycodes);
  }
}

/** Frees the keycodes that this process, or an earlier one, has remapped. */
export async function freeRemappedKeycodes(connection: XConnection): Promise<void> {
  const { client, root, getAtom } = connection;
  const record = await readNumbers(connection, root, '_REMOTE_MAC_KEYCODES');
  if (record.length === 0) return;
  const keymap = await readKeymap(connection);
  const emptyRows = new Map<number, number[]>();
  for (let index = 0; index < record.length; index += 2) {
    const [keycode = 0, keysym] = record.slice(index, index + 2);
    if (keymap.keysymRows.get(keycode)?.[0] === keysym) emptyRows.set(keycode, []);
  }
  writeRows(connection, keymap, emptyRows, [...emptyRows.keys()]);
  client.DeleteProperty(root, getAtom('_REMOTE_MAC_KEYCODES'));
}

function isMultimediaKeycode(keycode: number): boolean {
  return keycode >= FIRST_MULTIMEDIA_KEYCODE;
}

/** Uses few requests, because each makes the window manager rebuild its key bindings. */
function writeRows(
  { client }: XConnection,
  keymap: Keymap,
  rows: Map<number, number[]>,
  changedKeycodes: number[],
) {
  function writeRange(firstKeycode: number, lastKeycode: number): void {
    const keysyms: number[] = [];
    for (let keycode = firstKeycode; keycode <= lastKeycode; keycode++) {
      const row = rows.get(keycode) ?? keymap.keysymRows.get(keycode)?.slice(0, 2) ?? [];
      for (let column = 0; column < SLOTS_PER_KEYCODE; column++)
        keysyms.push(row[column] ?? NO_SYMBOL);
    }
    client.ChangeKeyboardMapping(firstKeycode, SLOTS_PER_KEYCODE, keysyms);
  }

  const spannedKeycodes = changedKeycodes.filter(isMultimediaKeycode);
  if (spannedKeycodes.length > 0)
    writeRange(Math.min(...spannedKeycodes), Math.max(...spannedKeycodes));
  for (const keycode of changedKeycodes) {
    if (!isMultimediaKeycode(keycode)) writeRange(keycode, keycode);
  }
}

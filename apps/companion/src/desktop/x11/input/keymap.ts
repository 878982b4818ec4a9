import type { Modifier } from '@remote-mac/protocol';

import { DesktopError } from '../../desktop-error';
import type { XConnection } from '../connection/x-connection';
import { sendKeyEvent } from './fake-input';
import { MODIFIER_KEYSYMS, NO_SYMBOL } from './keysyms';

export interface KeyStroke {
  keycode: number;
  isShifted: boolean;
  /** The index of the layout that must be active. */
  group: number;
}

export interface Keymap {
  /** By keycode. A row starts with the first layout's keysyms without and with Shift. */
  keysymRows: Map<number, number[]>;
  /** Caps Lock and Num Lock, as a modifier mask. */
  lockedModifiers: number;
  /** The index of the active layout. */
  lockedGroup: number;
}

/** One round trip. Not cached, because the user can switch layouts at any time. */
export async function readKeymap(connection: XConnection): Promise<Keymap> {
  const { client, display, extensions } = connection;
  const { min_keycode: minKeycode, max_keycode: maxKeycode } = display;
  // The core keymap is that of the keyboard that sent the latest event, and the XTEST keyboard may
  // have another layout than the physical one. This release selects it and reaches no app.
  sendKeyEvent(connection, minKeycode, 'up');
  const [rows, state] = await Promise.all([
    connection.sendRequest<number[][]>((done) =>
      client.GetKeyboardMapping(minKeycode, maxKeycode - minKeycode + 1, done),
    ),
    connection.sendRequest<{ lockedMods: number; lockedGroup: number }>((done) =>
      extensions.xkb.GetState(extensions.xkb.UseCoreKbd, done),
    ),
  ]);
  return {
    keysymRows: new Map(rows.map((row, index) => [minKeycode + index, row])),
    lockedModifiers: state.lockedMods,
    lockedGroup: state.lockedGroup,
  };
}

/** Prefers a key that needs no Shift. Keysyms behind AltGr or a dead key count as missing. */
export function findKeyStroke({ keysymRows }: Keymap, keysym: number): KeyStroke | null {
  for (const level of [0, 1]) {
    for (const [keycode, row] of keysymRows) {
      if (row[level] === keysym) return { keycode, isShifted: level === 1, group: 0 };
    }
  }
  return null;
}

export function listUnusedKeycodes({ keysymRows }: Keymap): number[] {
  return [...keysymRows]
    .filter(([, row]) => row.every((keysym) => keysym === NO_SYMBOL))
    .map(([keycode]) => keycode);
}

export function getModifierKeycodes(keymap: Keymap, modifiers: readonly Modifier[]): number[] {
  return [...new Set(modifiers)].map((modifier) => {
    const strokes = MODIFIER_KEYSYMS[modifier].map((keysym) => findKeyStroke(keymap, keysym));
    const stroke = strokes.find((candidate) => candidate?.isShifted === false);
    if (!stroke) throw new DesktopError('UNSUPPORTED', `The keymap has no ${modifier} key`);
    return stroke.keycode;
  });
}

import { KEYSYMS_PER_KEYCODE } from './borrowed-keycodes';
import { findKeyStroke, type Keymap } from './keymap';

export interface KeycodeAssignment {
  keycode: number;
  unshifted: number;
  shifted: number;
}

export interface TypingBatch {
  /** How many of the leading keysyms can be typed after `assignments` are made. */
  keysymCount: number;
  assignments: KeycodeAssignment[];
}

/**
 * Finds the longest prefix of `keysyms` that can be on the keyboard at once. `availableKeycodes`
 * are in order of preference; those that already hold a keysym of the prefix are kept.
 */
export function planTypingBatch(
  keymap: Keymap,
  availableKeycodes: number[],
  keysyms: number[],
): TypingBatch {
  let freeKeycodes = availableKeycodes;
  const missingKeysyms: number[] = [];
  let keysymCount = 0;
  for (const keysym of keysyms) {
    const stroke = findKeyStroke(keymap, keysym);
    const remainingKeycodes = freeKeycodes.filter((keycode) => keycode !== stroke?.keycode);
    const isNewlyMissing = !stroke && !missingKeysyms.includes(keysym);
    const missingCount = missingKeysyms.length + Number(isNewlyMissing);
    if (missingCount > remainingKeycodes.length * KEYSYMS_PER_KEYCODE) break;
    freeKeycodes = remainingKeycodes;
    if (isNewlyMissing) missingKeysyms.push(keysym);
    keysymCount++;
  }

  const assignments = freeKeycodes.flatMap((keycode, index) => {
    const unshifted = missingKeysyms[index * KEYSYMS_PER_KEYCODE];
    if (unshifted === undefined) return [];
    // With an empty shifted level the server would derive a lowercase and uppercase pair.
    const shifted = missingKeysyms[index * KEYSYMS_PER_KEYCODE + 1] ?? unshifted;
    return [{ keycode, unshifted, shifted }];
  });
  return { keysymCount, assignments };
}

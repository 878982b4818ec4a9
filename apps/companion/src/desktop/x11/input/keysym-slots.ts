import type { KeyStroke } from './keymap';

const LEVEL_COUNT = 2;
/** XKB allows four groups (layouts) on a key, each with a level without Shift and one with it. */
export const SLOTS_PER_KEYCODE = 4 * LEVEL_COUNT;

const VOID_SYMBOL = 0xffffff;

interface Slot {
  keycode: number;
  column: number;
  keysym: number | null;
}

interface TypingBatch {
  /** One for each of the leading keysyms that can be on the keyboard at once. */
  strokes: KeyStroke[];
  changedKeycodes: Set<number>;
  /** Whether a slot lost its earlier keysym. */
  hasEviction: boolean;
}

/** Assigns keysyms to the positions of spare keycodes, and evicts the least recently used. */
export class KeysymSlots {
  /** `slots` are in eviction order. */
  private constructor(private readonly slots: Slot[]) {}

  /** Each list of keycodes is filled before the next one, and its first group before the others. */
  static create(keycodeLists: number[][]): KeysymSlots {
    const columns = Array.from({ length: SLOTS_PER_KEYCODE }, (_, column) => column);
    return new KeysymSlots(
      keycodeLists.flatMap((keycodes) =>
        columns.flatMap((column) => keycodes.map((keycode) => ({ keycode, column, keysym: null }))),
      ),
    );
  }

  clone(): KeysymSlots {
    return new KeysymSlots(this.slots.map((slot) => ({ ...slot })));
  }

  /** `findLayoutStroke` looks a keysym up on the keys of the layout. */
  planBatch(
    keysyms: number[],
    findLayoutStroke: (keysym: number) => KeyStroke | null,
  ): TypingBatch {
    const batch: TypingBatch = { strokes: [], changedKeycodes: new Set(), hasEviction: false };
    const usedSlots = new Set<Slot>();
    for (const keysym of keysyms) {
      const assignedSlot = this.slots.find((slot) => slot.keysym === keysym);
      const layoutStroke = assignedSlot ? null : findLayoutStroke(keysym);
      if (layoutStroke) {
        batch.strokes.push(layoutStroke);
        continue;
      }
      const slot = assignedSlot ?? this.slots[0];
      if (!slot || (!assignedSlot && usedSlots.has(slot))) break;
      if (!assignedSlot) {
        batch.hasEviction ||= slot.keysym !== null;
        batch.changedKeycodes.add(slot.keycode);
        slot.keysym = keysym;
      }
      usedSlots.add(slot);
      this.slots.push(...this.slots.splice(this.slots.indexOf(slot), 1));
      batch.strokes.push({
        keycode: slot.keycode,
        isShifted: slot.column % LEVEL_COUNT === 1,
        group: Math.floor(slot.column / LEVEL_COUNT),
      });
    }
    return batch;
  }

  /** The keysyms of each keycode that has any, in the order of the core protocol. */
  getRows(): Map<number, number[]> {
    const rows = new Map<number, number[]>();
    for (const { keycode, column, keysym } of this.slots) {
      if (keysym === null) continue;
      const row = rows.get(keycode) ?? [];
      row[column] = keysym;
      // From an empty shifted level the server would derive a lowercase and uppercase pair.
      if (column % LEVEL_COUNT === 0) row[column + 1] ??= VOID_SYMBOL;
      rows.set(keycode, row);
    }
    return rows;
  }
}

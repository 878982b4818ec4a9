import { describe, expect, it } from 'vitest';

import { KeysymSlots } from './keysym-slots';

const LAYOUT_KEYSYM = 0x61;
const LAYOUT_STROKE = { keycode: 38, isShifted: false, group: 0 };
const EIGHT_KEYSYMS = [1, 2, 3, 4, 5, 6, 7, 8];

function planBatch(slots, keysyms) {
  return slots.planBatch(keysyms, (keysym) => (keysym === LAYOUT_KEYSYM ? LAYOUT_STROKE : null));
}

describe('KeysymSlots', () => {
  it('uses the key of the layout when there is one', () => {
    const batch = planBatch(KeysymSlots.create([[200]]), [LAYOUT_KEYSYM]);
    expect(batch).toEqual({
      strokes: [LAYOUT_STROKE],
      changedKeycodes: new Set(),
      hasEviction: false,
    });
  });

  it('fills the shifted level before the next group', () => {
    expect(planBatch(KeysymSlots.create([[200]]), [1, 2, 3]).strokes).toEqual([
      { keycode: 200, isShifted: false, group: 0 },
      { keycode: 200, isShifted: true, group: 0 },
      { keycode: 200, isShifted: false, group: 1 },
    ]);
  });

  it('pads an empty shifted level with VoidSymbol', () => {
    const slots = KeysymSlots.create([[200]]);
    planBatch(slots, [0xc9]);
    expect(slots.getRows()).toEqual(new Map([[200, [0xc9, 0xffffff]]]));
  });

  it('changes nothing for a keysym that has a slot', () => {
    const slots = KeysymSlots.create([[200]]);
    planBatch(slots, [1]);
    expect(planBatch(slots, [1]).changedKeycodes.size).toBe(0);
  });

  it('ends a batch before it would evict one of its own keysyms', () => {
    expect(
      planBatch(KeysymSlots.create([[200]]), [...EIGHT_KEYSYMS, 1, 9, 2]).strokes,
    ).toHaveLength(9);
  });

  it('evicts the least recently used keysym', () => {
    const slots = KeysymSlots.create([[200]]);
    planBatch(slots, [...EIGHT_KEYSYMS, 1]);
    expect(planBatch(slots, [9]).hasEviction).toBe(true);
    expect(slots.getRows().get(200)).toEqual([1, 9, 3, 4, 5, 6, 7, 8]);
  });

  it('plans no stroke without a spare keycode', () => {
    expect(planBatch(KeysymSlots.create([]), [1]).strokes).toEqual([]);
  });
});

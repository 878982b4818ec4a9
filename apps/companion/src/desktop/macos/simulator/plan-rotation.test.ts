import { expect, it } from 'vitest';

import { planRotation } from './plan-rotation';

const SIZES = { portrait: { width: 402, height: 874 }, landscape: { width: 874, height: 402 } };
const ALL_TITLES = ['Rotate Left', 'Rotate Right', 'Portrait', 'Landscape Left'];

it.each([
  ['simulator', 'portrait', 'portrait', ALL_TITLES, { type: 'none' }],
  ['simulator', 'portrait', 'landscape', ALL_TITLES, { type: 'menu', elementId: 3 }],
  ['simulator', 'landscape', 'portrait', ALL_TITLES, { type: 'menu', elementId: 2 }],
  [
    'deviceHub',
    'portrait',
    'landscape',
    ['Rotate Left', 'Rotate Right'],
    { type: 'menu', elementId: 0 },
  ],
  ['deviceHub', 'portrait', 'landscape', [], { type: 'devicectl', orientation: 'landscapeLeft' }],
  ['simulator', 'portrait', 'landscape', [], { type: 'unsupported' }],
  ['android', 'portrait', 'landscape', [], { type: 'adb', stepCount: 1 }],
  ['android', 'landscape', 'portrait', [], { type: 'adb', stepCount: 3 }],
] as const)(
  'turns %s from %s to %s with the commands %j',
  (type, current, target, titles, expected) => {
    const commands = titles.map((title, index) => ({ title, index, isEnabled: true }));
    expect(planRotation(type, SIZES[current], target, commands)).toEqual(expected);
  },
);

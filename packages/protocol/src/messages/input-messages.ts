import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '../limits';
import { coordinateSchema, orientationSchema } from './common';

/** `meta` is Command on macOS and Super on Linux. `alt` is Option on macOS. */
const modifierSchema = z.enum(['control', 'alt', 'shift', 'meta']);
export type Modifier = z.infer<typeof modifierSchema>;

const namedKeySchema = z.enum([
  'Escape',
  'Tab',
  'Enter',
  'Backspace',
  'Delete',
  'ArrowLeft',
  'ArrowRight',
  'ArrowUp',
  'ArrowDown',
  'Home',
  'End',
  'PageUp',
  'PageDown',
]);
export type NamedKey = z.infer<typeof namedKeySchema>;

export function isNamedKey(key: string): key is NamedKey {
  return namedKeySchema.safeParse(key).success;
}

const CHARACTER_KEY_PATTERN = /^[^\p{Cc}\p{Cs}]$/u;

/** Whether `text` is one printable code point, which a `key` message can carry. */
export function isCharacterKey(text: string): boolean {
  return CHARACTER_KEY_PATTERN.test(text);
}

const modifiersSchema = z.array(modifierSchema).max(4).optional();
/** The host drops input whose epoch is older than that of its latest `input.refused`. */
const inputEpochSchema = z.int().nonnegative().optional();

/** `x` and `y` are window points. `move` drags while the button is down, and otherwise hovers. */
const pointerMessageSchema = z.object({
  t: z.literal('input'),
  kind: z.enum(['tap', 'rightClick', 'down', 'move', 'up']),
  x: coordinateSchema,
  y: coordinateSchema,
  modifiers: modifiersSchema,
  geometryGeneration: z.int().nonnegative().optional(),
  inputEpoch: inputEpochSchema,
});

/** Deltas are window points in the fingers' direction: positive `deltaY` moves content down. */
const scrollMessageSchema = z.object({
  t: z.literal('scroll'),
  x: coordinateSchema,
  y: coordinateSchema,
  deltaX: coordinateSchema,
  deltaY: coordinateSchema,
  inputEpoch: inputEpochSchema,
});

/** Presses Backspace `deleteCount` times, then types `s`. */
const textMessageSchema = z.object({
  t: z.literal('text'),
  s: z.string().max(MAX_TEXT_LENGTH),
  deleteCount: z.int().min(0).max(MAX_TEXT_LENGTH).optional(),
  inputEpoch: inputEpochSchema,
});

/** One press and release of a named key, or of the key that types the character `key`. */
const keyMessageSchema = z.object({
  t: z.literal('key'),
  key: z.union([namedKeySchema, z.string().regex(CHARACTER_KEY_PATTERN)]),
  modifiers: modifiersSchema,
  inputEpoch: inputEpochSchema,
});

const simulatorRotateMessageSchema = z.object({
  t: z.literal('simulator.rotate'),
  orientation: orientationSchema,
  inputEpoch: inputEpochSchema,
});

const simulatorHomeMessageSchema = z.object({
  t: z.literal('simulator.home'),
  inputEpoch: inputEpochSchema,
});

/** `scale` is the finger distance relative to its value at `begin`. */
const simulatorPinchMessageSchema = z.object({
  t: z.literal('simulator.pinch'),
  phase: z.enum(['begin', 'move', 'end']),
  scale: z.number().min(0.01).max(100),
  inputEpoch: inputEpochSchema,
});

export const inputMessageSchemas = [
  pointerMessageSchema,
  scrollMessageSchema,
  textMessageSchema,
  keyMessageSchema,
  simulatorRotateMessageSchema,
  simulatorHomeMessageSchema,
  simulatorPinchMessageSchema,
] as const;

export type InputMessage = z.infer<(typeof inputMessageSchemas)[number]>;

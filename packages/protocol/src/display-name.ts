import { MAX_NAME_LENGTH } from './limits';

// Control characters, and the bidirectional marks, embeddings, overrides and isolates.
const INVISIBLE_CHARACTERS = /[\p{Cc}\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

/** Reduces a device or host name to one line of at most `MAX_NAME_LENGTH` code points. */
export function sanitizeDisplayName(name: string): string {
  const singleLine = name.replace(/[\t\n\r]/g, ' ').replace(INVISIBLE_CHARACTERS, '');
  const codePoints = Array.from(singleLine.replace(/\s+/g, ' ').trim());
  return codePoints.slice(0, MAX_NAME_LENGTH).join('').trimEnd();
}

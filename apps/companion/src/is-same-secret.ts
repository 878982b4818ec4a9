import { timingSafeEqual } from 'node:crypto';

/** Compares in constant time, so that the duration reveals only whether the lengths match. */
export function isSameSecret(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}

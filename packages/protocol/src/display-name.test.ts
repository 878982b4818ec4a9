import { expect, it } from 'vitest';

import { sanitizeDisplayName } from './display-name';

it('joins lines into one', () => {
  expect(sanitizeDisplayName(' Work\r\nphone\u2028two ')).toBe('Work phone two');
});

it('removes control and bidirectional-override characters', () => {
  expect(sanitizeDisplayName('a\u0000b\u202ec\u2066d\u001b')).toBe('abcd');
});

it('truncates to 64 characters without splitting one', () => {
  expect(sanitizeDisplayName('👋'.repeat(70))).toBe('👋'.repeat(64));
});

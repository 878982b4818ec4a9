import { pino } from 'pino';
import { expect, it } from 'vitest';

import { logFailure } from './errors';

function captureLog(error) {
  const lines = [];
  logFailure(pino({}, { write: (line) => lines.push(line) }), 'Typing', error);
  return lines.join('');
}

it('logs the code of a system error', () => {
  const error = Object.assign(new Error('connect failed'), { code: 'ECONNREFUSED' });
  expect(JSON.parse(captureLog(error))).toMatchObject({ code: 'ECONNREFUSED' });
});

it('omits a message whose lines look like stack frames', () => {
  expect(captureLog(new Error('Meet me\n  at the lighthouse'))).not.toContain('lighthouse');
});

import { expect, it } from 'vitest';

import { runProgram } from './run-program';

it('passes arguments without a shell', async () => {
  expect(await runProgram('/bin/echo', ['$(id); *'])).toBe('$(id); *\n');
});

it('passes the input as UTF-8', async () => {
  expect(await runProgram('/bin/cat', [], 'héllo 👋')).toBe('héllo 👋');
});

it('keeps what a failed program printed out of the error', async () => {
  await expect(runProgram('/bin/sh', ['-c', 'cat >&2; exit 3'], 'secret')).rejects.toThrow(
    /^sh failed with 3$/,
  );
});

it('reports a missing program as unsupported', async () => {
  await expect(runProgram('/missing/adb', [], 'text')).rejects.toMatchObject({
    code: 'UNSUPPORTED',
  });
});

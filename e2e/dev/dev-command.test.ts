import { expect, it, onTestFinished } from 'vitest';

import { occupyPort } from '../../apps/companion/test/occupy-port';
import { startDevProcess } from './dev-process';

async function runUntilExit(devArguments) {
  const devProcess = await startDevProcess(devArguments);
  onTestFinished(() => devProcess.pressControlC());
  const { exitCode, stderr } = await devProcess.closed;
  return { exitCode, errorLines: stderr.trimEnd().split('\n') };
}

it('names a busy port and the way around it in one line', async () => {
  const port = await occupyPort();
  expect(await runUntilExit(['--port', String(port)])).toEqual({
    exitCode: 1,
    errorLines: [expect.stringMatching(`^Port ${port} is not available.*--port`)],
  });
});

it('says in one line that --desktop x11 needs a display', async () => {
  expect(await runUntilExit(['--port', '0', '--desktop', 'x11'])).toEqual({
    exitCode: 1,
    errorLines: [expect.stringMatching(/display/i)],
  });
});

import { expect, it } from 'vitest';

import { openTestMac } from '../../apps/companion/test/open-test-mac';
import { listContractChecks } from '../desktop-contract/desktop-contract';
import { runSelfTest } from './self-test';
import { TEXT_EDIT_CHECKS } from './text-edit-checks';

async function runOnDouble(prepareApp) {
  const { app, context, desktop } = await openTestMac({ prepareApp });
  const lines: string[] = [];
  await runSelfTest(context, desktop, (line) => lines.push(line));
  return { app, lines };
}

it('prints a line for each check, and goes on after a failure', async () => {
  const { lines } = await runOnDouble((app) => {
    app.handlers.captureThumbnail = () => Promise.resolve({ payload: Buffer.from('not a JPEG') });
  });
  const checkCount = listContractChecks().length + Object.keys(TEXT_EDIT_CHECKS).length;
  expect(lines.filter((line) => !line.startsWith('PASS'))).toEqual([
    expect.stringMatching(/^FAIL {2}returns a thumbnail in the shape of the window: /),
    `${checkCount - 1} passed, 1 failed`,
  ]);
  expect(lines).toHaveLength(checkCount + 1);
});

it('asks for a missing permission instead of running', async () => {
  const { app, lines } = await runOnDouble((app) =>
    app.desktop.setPermission('accessibility', 'denied'),
  );
  expect(lines).toEqual([
    'FAIL  has the Accessibility permission',
    expect.stringContaining('run the same command again'),
  ]);
  expect(app.listRequests('requestPermission')).toEqual([{ permission: 'accessibility' }]);
});

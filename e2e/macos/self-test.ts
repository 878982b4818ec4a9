import type { Permission } from '../../apps/companion/src/desktop/desktop';
import type { MacContext } from '../../apps/companion/src/desktop/macos/mac-context';
import type { MacDesktop } from '../../apps/companion/src/desktop/macos/mac-desktop';
import { listContractChecks } from '../desktop-contract/desktop-contract';
import { runTextEditCheck, TEXT_EDIT_CHECKS } from './text-edit-checks';
import { createTextEditFixture } from './text-edit-fixture';

const PERMISSION_NAMES: [Permission, string][] = [
  ['accessibility', 'Accessibility'],
  ['screenRecording', 'Screen Recording'],
];
const TEMPORARY_TEXT = 'Remote Mac self-test';

type PrintLine = (line: string) => void;

/** Runs the `Desktop` contract and `TEXT_EDIT_CHECKS` against TextEdit, and prints one line for each check. */
export async function runSelfTest(
  context: MacContext,
  desktop: MacDesktop,
  printLine: PrintLine,
): Promise<void> {
  if (!(await verifyPermissions(desktop, printLine))) {
    printLine('Switch Remote Mac on in System Settings, then run the same command again.');
    return;
  }
  const fixture = createTextEditFixture(context, desktop);
  const checks = [
    ...listContractChecks().map(({ name, run }) => ({ name, run: () => run(fixture) })),
    ...Object.entries(TEXT_EDIT_CHECKS).map(([name, check]) => ({
      name,
      run: () => runTextEditCheck(context, desktop, check),
    })),
  ];
  // The checks overwrite the clipboard, and it is restored only while it holds the temporary text.
  await context.bridge.sendRequest('writeTemporaryClipboard', {}, Buffer.from(TEMPORARY_TEXT));
  let failureCount = 0;
  for (const { name, run } of checks) {
    try {
      await run();
      printLine(`PASS  ${name}`);
    } catch (error) {
      failureCount += 1;
      printLine(`FAIL  ${name}: ${String(error).replace(/\s+/g, ' ')}`);
    }
  }
  await desktop.writeClipboard(TEMPORARY_TEXT);
  await context.bridge.sendRequest('restoreClipboard', {});
  printLine(`${checks.length - failureCount} passed, ${failureCount} failed`);
}

/** Asks for what is missing. A Screen Recording grant takes effect only at the next launch. */
async function verifyPermissions(desktop: MacDesktop, printLine: PrintLine): Promise<boolean> {
  const { permissions } = await desktop.getStatus();
  const missingPermissions = PERMISSION_NAMES.filter(
    ([permission]) => permissions[permission] !== 'granted',
  );
  for (const [permission, name] of missingPermissions) {
    printLine(`FAIL  has the ${name} permission`);
    await desktop.requestPermission(
      permission,
      permissions[permission] === 'stale' ? 'reset' : 'request',
    );
  }
  return missingPermissions.length === 0;
}

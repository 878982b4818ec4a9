import type { Permission } from '../../apps/companion/src/desktop/desktop';
import type { MacContext } from '../../apps/companion/src/desktop/macos/mac-context';
import type { MacDesktop } from '../../apps/companion/src/desktop/macos/mac-desktop';
import { listContractChecks } from '../desktop-contract/desktop-contract';
import { createTextEditFixture } from './text-edit-fixture';

const PERMISSION_NAMES: [Permission, string][] = [
  ['accessibility', 'Accessibility'],
  ['screenRecording', 'Screen Recording'],
];

type PrintLine = (line: string) => void;

/** Runs the `Desktop` contract against TextEdit, and prints one line for each check. */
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
  // The checks overwrite the clipboard. Only text can be put back.
  const clipboardText = await desktop.readClipboard().catch(() => '');
  const checks = listContractChecks();
  let failureCount = 0;
  for (const { name, run } of checks) {
    try {
      await run(fixture);
      printLine(`PASS  ${name}`);
    } catch (error) {
      failureCount += 1;
      printLine(`FAIL  ${name}: ${String(error).replace(/\s+/g, ' ')}`);
    }
  }
  await desktop.writeClipboard(clipboardText);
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

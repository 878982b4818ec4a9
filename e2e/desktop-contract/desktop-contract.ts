import { CAPTURE_CHECKS, createPictureChecks } from './capture-checks';
import type { Check, ContractDecoder, ContractFixture } from './contract-fixture';
import { INPUT_CHECKS } from './input-checks';
import { MENU_CHECKS } from './menu-checks';
import { WINDOW_CHECKS } from './window-checks';

interface ContractCheck {
  name: string;
  /** Opens an editor, verifies one behavior and closes the editor. Overwrites the clipboard. */
  run(fixture: ContractFixture): Promise<void>;
}

/**
 * What every `Desktop` backend must do, as plain functions that need no test runner. Run them one
 * at a time. The checks of decoded pixels are included when `createDecoder` is given.
 */
export function listContractChecks(createDecoder?: () => ContractDecoder): ContractCheck[] {
  const checks = {
    ...WINDOW_CHECKS,
    ...CAPTURE_CHECKS,
    ...(createDecoder && createPictureChecks(createDecoder)),
    ...INPUT_CHECKS,
    ...MENU_CHECKS,
  };
  return Object.entries(checks).map(([name, check]) => ({
    name,
    run: (fixture) => runCheck(check, fixture),
  }));
}

async function runCheck(check: Check, fixture: ContractFixture): Promise<void> {
  const editor = await fixture.openEditor();
  let closing: Promise<void> | null = null;
  const closeEditor = () => (closing ??= editor.close());
  const cleanups: (() => void | Promise<void>)[] = [
    closeEditor,
    () => fixture.desktop.releaseInput(),
  ];
  try {
    await check({
      ...fixture,
      windowId: editor.windowId,
      readText: () => editor.readText(),
      closeEditor,
      addCleanup: (cleanup) => cleanups.push(cleanup),
    });
  } finally {
    for (const cleanup of cleanups.reverse()) await cleanup();
  }
}

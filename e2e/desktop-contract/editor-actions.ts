import assert from 'node:assert/strict';

import type { ErrorCode, Modifier } from '@remote-mac/protocol';

import { waitUntil } from '../../dev/fakes/wait-until';
import type { CheckContext } from './contract-fixture';

export async function typeText({ desktop, windowId }: CheckContext, text: string): Promise<void> {
  await desktop.focusWindow(windowId);
  await desktop.typeText(windowId, text);
}

export async function pressKey(context: CheckContext, key: string, modifiers: Modifier[] = []) {
  await context.desktop.focusWindow(context.windowId);
  await context.desktop.pressKey(context.windowId, key, modifiers);
}

export function pressShortcut(context: CheckContext, key: string): Promise<void> {
  return pressKey(context, key, [context.shortcutModifier]);
}

async function assertTextBecomes(readText: () => Promise<string>, expectedText: string) {
  let actualText = '';
  try {
    await waitUntil(
      'the text is as expected',
      async () => (actualText = await readText()) === expectedText,
    );
  } catch (error) {
    assert.equal(actualText, expectedText);
    throw error;
  }
}

export function assertEditorText(context: CheckContext, expectedText: string): Promise<void> {
  return assertTextBecomes(context.readText, expectedText);
}

/** Copies the selection until the clipboard holds `expectedText`. */
export async function assertSelectedText(context: CheckContext, expectedText: string) {
  await context.desktop.writeClipboard('(nothing was copied)');
  await assertTextBecomes(async () => {
    await pressShortcut(context, 'c');
    return context.desktop.readClipboard();
  }, expectedText);
}

export function assertRejectsWith(
  operation: () => Promise<unknown>,
  code: ErrorCode,
): Promise<void> {
  return assert.rejects(operation, { name: 'DesktopError', code });
}

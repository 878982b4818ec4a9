import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_CLIPBOARD_BYTES } from '@remote-mac/protocol';
import { expect } from 'vitest';

import { waitUntil } from '../../dev/fakes/wait-until';
import { launchEditor } from './support/editors';
import { test } from './support/fixtures';
import { runTool } from './support/x-tools';

const LARGEST_TEXT = `${'é👋x'.repeat(9)}\n`.repeat(MAX_CLIPBOARD_BYTES / 64);

function pasteWithXclip(virtualDesktop, target = 'UTF8_STRING') {
  return runTool(virtualDesktop, 'xclip', '-selection', 'clipboard', '-o', '-t', target);
}

async function copyWithXclip(virtualDesktop, content, target = 'UTF8_STRING') {
  const filePath = join(virtualDesktop.homeDirectory, 'copied');
  await writeFile(filePath, content);
  virtualDesktop.startProcess('xclip', [
    '-quiet',
    '-selection',
    'clipboard',
    '-t',
    target,
    filePath,
  ]);
  await waitUntil('xclip owns the clipboard', () =>
    pasteWithXclip(virtualDesktop, 'TARGETS').catch(() => null),
  );
}

test('reads an empty clipboard as empty text', async ({ desktop }) => {
  expect(await desktop.readClipboard()).toBe('');
});

test('gives 1 MB to another app', async ({ virtualDesktop, desktop }) => {
  await desktop.writeClipboard(LARGEST_TEXT);
  expect((await pasteWithXclip(virtualDesktop)) === LARGEST_TEXT).toBe(true);
});

// GTK sends more than 256 KiB in increments.
test('reads 1 MB that a GTK app copied', async ({ virtualDesktop, desktop }) => {
  const text = `${'é'.repeat(31)}.\n`.repeat(MAX_CLIPBOARD_BYTES / 64);
  const { windowId } = await launchEditor(virtualDesktop, desktop, 'mousepad', text);
  await waitUntil('the copied text is read', async () => {
    await desktop.focusWindow(windowId);
    await desktop.pressKey(windowId, 'a', ['control']);
    await desktop.pressKey(windowId, 'c', ['control']);
    return (await desktop.readClipboard()) === text;
  });
});

test('refuses text one byte over the limit', async ({ virtualDesktop, desktop }) => {
  await copyWithXclip(virtualDesktop, `${LARGEST_TEXT}x`);
  await expect(desktop.readClipboard()).rejects.toMatchObject({ code: 'CLIPBOARD_TOO_LARGE' });
});

test('leaves the owner of an oversized text able to paste', async ({ virtualDesktop, desktop }) => {
  await copyWithXclip(virtualDesktop, 'x'.repeat(5_000_000));
  await expect(desktop.readClipboard()).rejects.toMatchObject({ code: 'CLIPBOARD_TOO_LARGE' });
  expect(await pasteWithXclip(virtualDesktop)).toHaveLength(5_000_000);
});

test('refuses an image', async ({ virtualDesktop, desktop }) => {
  await copyWithXclip(virtualDesktop, Buffer.from([0x89, 0x50, 0x4e, 0x47]), 'image/png');
  await expect(desktop.readClipboard()).rejects.toMatchObject({ code: 'CLIPBOARD_NOT_TEXT' });
});

test('reads Latin-1 text from an app without UTF-8', async ({ virtualDesktop, desktop }) => {
  await copyWithXclip(virtualDesktop, Buffer.from('déjà', 'latin1'), 'STRING');
  expect(await desktop.readClipboard()).toBe('déjà');
});

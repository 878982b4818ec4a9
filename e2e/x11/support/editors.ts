import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { Desktop } from '../../../apps/companion/src/desktop/desktop';
import { waitUntil } from '../../../dev/fakes/wait-until';
import { type LaunchedApp, launchApp } from './open-desktop';
import { stopProcess, type VirtualDesktop } from './virtual-desktop';

/** Two GTK editors and a Qt editor, each started as a process of its own. */
const EDITOR_COMMANDS = {
  mousepad: ['mousepad', '--disable-server'],
  geany: ['geany', '--new-instance'],
  featherpad: ['featherpad', '--standalone'],
};

export type EditorName = keyof typeof EDITOR_COMMANDS;

export interface Editor extends LaunchedApp {
  fileName: string;
  readSavedText(): Promise<string>;
  /** Presses Ctrl+S and reads the file, which may not have been written yet. */
  readText(): Promise<string>;
  close(): Promise<void>;
}

export async function launchEditor(
  virtualDesktop: VirtualDesktop,
  desktop: Desktop,
  editorName: EditorName,
  initialText = '',
): Promise<Editor> {
  const filePath = join(virtualDesktop.homeDirectory, `notes-${randomUUID().slice(0, 8)}.txt`);
  const fileName = basename(filePath);
  await writeFile(filePath, initialText);
  const command = [...EDITOR_COMMANDS[editorName], filePath];
  const app = await launchApp(virtualDesktop, desktop, command, new RegExp(fileName));
  // An editor replaces the file when it saves, so the file can be missing for a moment.
  const readSavedText = () =>
    waitUntil('the file exists', () => readFile(filePath, 'utf8').catch(() => null));
  return {
    ...app,
    fileName,
    readSavedText,
    async readText() {
      await desktop.focusWindow(app.windowId);
      await desktop.pressKey(app.windowId, 's', ['control']);
      return readSavedText();
    },
    close: () => stopProcess(app.child),
  };
}

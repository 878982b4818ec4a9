import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import {
  attributeTypes,
  findDescendant,
  readElement,
} from '../../apps/companion/src/desktop/macos/accessibility';
import type { MacContext } from '../../apps/companion/src/desktop/macos/mac-context';
import type { MacDesktop } from '../../apps/companion/src/desktop/macos/mac-desktop';
import { WindowElements } from '../../apps/companion/src/desktop/macos/windows/window-elements';
import { waitUntil } from '../../dev/fakes/wait-until';
import type { ContractEditor, ContractFixture } from '../desktop-contract/contract-fixture';

/** User defaults for this launch only: English menus, no restored windows, text left as typed. */
const TEXT_EDIT_DEFAULTS = {
  AppleLanguages: '(en)',
  ApplePersistenceIgnoreState: 'YES',
  CorrectSpellingAutomatically: 'NO',
  NSAutomaticCapitalizationEnabled: 'NO',
  NSAutomaticInlinePredictionEnabled: 'NO',
  NSAutomaticSpellingCorrectionEnabled: 'NO',
  SmartCopyPaste: 'NO',
};

const textAreaSchema = z.object({
  AXValue: attributeTypes.string,
  AXPosition: attributeTypes.point,
});

export interface TextEditDocument extends ContractEditor {
  /** The global y coordinate of the document's top edge, which moves as it scrolls. */
  readContentTop(): Promise<number>;
}

export function createTextEditFixture(context: MacContext, desktop: MacDesktop): ContractFixture {
  return {
    desktop,
    openEditor: () => openTextEdit(context, desktop),
    shortcutModifier: 'meta',
    menuTitles: { selectAll: 'Select All', disabled: 'Cut' },
  };
}

/** Each document gets a TextEdit process of its own, so the owner's documents are never touched. */
export async function openTextEdit(
  { bridge, runProgram }: MacContext,
  desktop: MacDesktop,
): Promise<TextEditDocument> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'remote-mac-self-test-'));
  const documentName = randomUUID();
  const documentPath = path.join(directory, `${documentName}.txt`);
  await writeFile(documentPath, '');
  const defaults = Object.entries(TEXT_EDIT_DEFAULTS).flatMap(([key, value]) => [`-${key}`, value]);
  await runProgram('/usr/bin/open', ['-n', '-a', 'TextEdit', documentPath, '--args', ...defaults]);

  // While the window's opening animation runs, its two frames differ.
  const elements = new WindowElements(bridge);
  const { window, element } = await waitUntil('TextEdit has opened the document', async () => {
    const { windows } = await bridge.sendRequest('listWindows', { isOnScreenOnly: true });
    const window = windows.find(({ title }) => title.startsWith(documentName));
    const element = window && (await elements.findElement(window));
    return element && element.AXSize.width === window.frame.width && { window, element };
  });

  await waitUntil('the window is listed', async () =>
    (await desktop.listWindows()).some(({ windowId }) => windowId === window.windowId),
  );

  async function readTextArea() {
    const textArea = await findDescendant(
      bridge,
      element.elementId,
      ({ AXRole }) => AXRole === 'AXTextArea',
    );
    return readElement(bridge, textArea?.elementId ?? null, textAreaSchema);
  }

  return {
    windowId: window.windowId,
    readText: async () => (await readTextArea())?.AXValue ?? '',
    readContentTop: async () => (await readTextArea())?.AXPosition.y ?? 0,
    async close() {
      await runProgram('/bin/kill', ['-KILL', String(window.processId)]);
      await rm(directory, { recursive: true, force: true });
    },
  };
}

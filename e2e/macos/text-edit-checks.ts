import type { MacContext } from '../../apps/companion/src/desktop/macos/mac-context';
import type { MacDesktop } from '../../apps/companion/src/desktop/macos/mac-desktop';
import { waitUntil } from '../../dev/fakes/wait-until';
import { openTextEdit, type TextEditDocument } from './text-edit-fixture';

const SCROLL_POINTS = 100;
const LONG_DOCUMENT = 'line\n'.repeat(300);
/** As long as one `typeText` call gets, which takes several key events. */
const TEXT_CHUNK = 'héllo 👋 Привет 你好 and 12345 in a chunk of sixty four code units';
const TEXT_CHUNK_COUNT = 32;

type TextEditCheck = (desktop: MacDesktop, document: TextEditDocument) => Promise<void>;

/** What the `Desktop` contract cannot observe, or leaves to each backend. */
export const TEXT_EDIT_CHECKS: Record<string, TextEditCheck> = {
  'scrolls content down for a positive delta': async (desktop, document) => {
    const { windowId } = document;
    const initialTop = await document.readContentTop();
    await desktop.writeClipboard(LONG_DOCUMENT);
    await desktop.focusWindow(windowId);
    await desktop.pressKey(windowId, 'v', ['meta']);
    await waitUntil(
      'the paste has scrolled to the end',
      async () => (await document.readContentTop()) < initialTop - SCROLL_POINTS,
    );

    const previousTop = await document.readContentTop();
    const { width, height } = await desktop.getWindowFrame(windowId);
    const point = { x: width / 2, y: height / 2 };
    await desktop.focusWindow(windowId, point);
    await desktop.sendScroll(windowId, point, { x: 0, y: SCROLL_POINTS });
    await waitUntil(
      'the content has moved down',
      async () => (await document.readContentTop()) > previousTop + SCROLL_POINTS / 2,
    );
  },

  'types long text in order': async (desktop, { windowId, readText }) => {
    for (let chunkIndex = 0; chunkIndex < TEXT_CHUNK_COUNT; chunkIndex += 1) {
      await desktop.focusWindow(windowId);
      await desktop.typeText(windowId, TEXT_CHUNK);
    }
    await waitUntil(
      'all of the text has arrived',
      async () => (await readText()) === TEXT_CHUNK.repeat(TEXT_CHUNK_COUNT),
    );
  },
};

/** Runs `check` on a new, empty document. */
export async function runTextEditCheck(
  context: MacContext,
  desktop: MacDesktop,
  check: TextEditCheck,
): Promise<void> {
  const document = await openTextEdit(context, desktop);
  try {
    await check(desktop, document);
  } finally {
    await document.close();
  }
}

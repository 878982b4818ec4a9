import { MAX_CLIPBOARD_BYTES } from '@remote-mac/protocol';

import type { MessageOfType, Reply } from '../connections/answer-request';
import { RefusalError } from '../errors';
import type { Session } from './session';
import type { SessionResources } from './session-resources';

type SessionRequest = MessageOfType<'menu.list' | 'menu.run' | 'clip.set' | 'clip.get'>;

/** `session` is null when the requesting connection has none. */
export async function runSessionRequest(
  { context, hostStatus }: SessionResources,
  session: Session | null,
  request: SessionRequest,
): Promise<Reply> {
  hostStatus.assertNotBlocked();
  const input = session?.input;
  if (!session || !input) throw new RefusalError('SESSION_NOT_FOUND');
  const { desktop } = context;
  const { windowId } = session.window;

  switch (request.t) {
    // Not queued: a slow read must not hold up the input.
    case 'menu.list':
      return { t: 'menu.items', ...(await session.menus.listItems()) };
    case 'menu.run':
      return input.enqueueCommand(async (signal) => {
        const reference = await session.menus.resolveReference(request.id);
        signal.throwIfAborted();
        await desktop.focusWindow(windowId);
        signal.throwIfAborted();
        await desktop.runMenuItem(windowId, reference);
        return { t: 'ok' };
      }, request.id.length);
    case 'clip.set':
      assertClipboardSize(request.s);
      return input.enqueueCommand(async () => {
        await desktop.writeClipboard(request.s);
        return { t: 'ok' };
      }, request.s.length);
    // Queued, so that it follows an earlier copy shortcut.
    case 'clip.get':
      return input.enqueueCommand(async (signal) => {
        const text = await desktop.readClipboard();
        signal.throwIfAborted();
        assertClipboardSize(text);
        return { t: 'clip.text', text };
      });
  }
}

function assertClipboardSize(text: string): void {
  if (Buffer.byteLength(text) > MAX_CLIPBOARD_BYTES) throw new RefusalError('CLIPBOARD_TOO_LARGE');
}

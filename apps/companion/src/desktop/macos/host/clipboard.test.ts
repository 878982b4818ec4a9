import { MAX_CLIPBOARD_BYTES } from '@remote-mac/protocol';
import { expect, it } from 'vitest';

import { openTestMac } from '../../../../test/open-test-mac';

it('reads an empty clipboard as empty text', async () => {
  const { app, desktop } = await openTestMac();
  app.handlers.listClipboardTypes = () => ({ types: [] });
  expect(await desktop.readClipboard()).toBe('');
});

it.each([
  ['an image', ['public.png']],
  ['a concealed password', ['public.utf8-plain-text', 'org.nspasteboard.ConcealedType']],
])('refuses %s without reading it', async (_, types) => {
  const { app, desktop } = await openTestMac();
  app.handlers.listClipboardTypes = () => ({ types });
  await expect(desktop.readClipboard()).rejects.toMatchObject({ code: 'CLIPBOARD_NOT_TEXT' });
  expect(app.listRequests('readClipboard')).toEqual([]);
});

it('refuses text one byte over the limit', async () => {
  const { desktop, fake } = await openTestMac();
  fake.clipboard = 'a'.repeat(MAX_CLIPBOARD_BYTES + 1);
  await expect(desktop.readClipboard()).rejects.toMatchObject({ code: 'CLIPBOARD_TOO_LARGE' });
});

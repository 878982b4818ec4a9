import { encodeUtf8, MAX_CLIPBOARD_BYTES } from '@remote-mac/protocol';
import { describe, expect, it } from 'vitest';

import { startStreamingHost, startTestHost, suspendCalls } from '../../test/test-host';

describe('menus', () => {
  it('lists the commands on the bulk channel', async () => {
    const { host, phone } = await startStreamingHost();
    const reply = await host.sendRequest(phone, { t: 'menu.list' });
    expect(reply.items[0]).toEqual({
      id: 'file.save',
      path: ['File'],
      title: 'Save',
      shortcut: '⌘S',
      enabled: true,
      checked: false,
    });
    expect(phone.channels.get(reply)).toBe('bulk');
  });

  it('runs a command after the text that was sent before it', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    phone.sendMessage({ t: 'text', s: 'one\ntwo' });
    await host.sendRequest(phone, { t: 'menu.run', id: 'file.save' });
    expect(desktop.editor.savedText).toBe('one\ntwo');
  });

  it.each([
    ['file.save-all', 'MENU_ITEM_DISABLED'],
    ['file.print', 'MENU_ITEM_STALE'],
  ])('refuses %s with %s', async (id, code) => {
    const { host, phone, desktop } = await startStreamingHost();
    expect(await host.sendRequest(phone, { t: 'menu.run', id })).toMatchObject({ code });
    expect(desktop.commandLog).toEqual([]);
  });

  it('refuses a listed command that has been renamed', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    await host.sendRequest(phone, { t: 'menu.list' });
    desktop.editor.customMenus = [{ title: 'File', children: [{ title: 'Delete Everything' }] }];
    const reply = await host.sendRequest(phone, { t: 'menu.run', id: 'file.save' });
    expect(reply).toMatchObject({ code: 'MENU_ITEM_STALE' });
    expect(desktop.commandLog).toEqual([]);
  });

  it('runs a command that was disabled when it was listed and is enabled now', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    await host.sendRequest(phone, { t: 'menu.list' });
    phone.sendMessage({ t: 'text', s: 'edit' });
    await host.sendRequest(phone, { t: 'menu.run', id: 'edit.undo' });
    expect(desktop.commandLog).toEqual(['Edit > Undo']);
  });

  it('runs a command from the cached palette while the list refreshes', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    await host.sendRequest(phone, { t: 'menu.list' });
    const { resumeCalls } = suspendCalls(desktop, 'readMenus');
    phone.sendMessage({ t: 'menu.list' });
    const replying = host.sendRequest(phone, { t: 'menu.run', id: 'file.save' });
    await host.waitForRoundTrip(phone);
    resumeCalls();
    expect(await replying).toMatchObject({ t: 'ok' });
  });

  it('runs no command when the window cannot take the focus', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    desktop.shouldFailFocus = true;
    const reply = await host.sendRequest(phone, { t: 'menu.run', id: 'file.save' });
    expect(reply).toMatchObject({ code: 'FOCUS_FAILED' });
    expect(desktop.commandLog).toEqual([]);
  });
});

describe('clipboard', () => {
  it('carries exactly 1 MB in each direction', async () => {
    const { host, phone } = await startStreamingHost();
    const text = '👋'.repeat(MAX_CLIPBOARD_BYTES / 4);
    await host.sendRequest(phone, { t: 'clip.set', s: text });
    const reply = await host.sendRequest(phone, { t: 'clip.get' });
    expect(reply.text === text).toBe(true);
    expect(phone.channels.get(reply)).toBe('bulk');
  });

  it('refuses one byte more, and keeps the old text', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    desktop.clipboard = 'old';
    const text = `${'é'.repeat(MAX_CLIPBOARD_BYTES / 2)}a`;
    const reply = await host.sendRequest(phone, { t: 'clip.set', s: text });
    expect(reply).toMatchObject({ code: 'CLIPBOARD_TOO_LARGE' });
    expect(desktop.clipboard).toBe('old');
  });

  it('pastes the new text when the write is slow', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    desktop.clipboard = 'old';
    const { spy, resumeCalls } = suspendCalls(desktop, 'writeClipboard');
    phone.sendMessage({ t: 'clip.set', s: 'new' });
    await host.waitUntil('the write is running', () => spy.mock.calls.length > 0);
    phone.sendMessage({ t: 'key', key: 'v', modifiers: ['meta'] });
    await host.waitForRoundTrip(phone);
    resumeCalls();
    await host.sendInput(phone);
    expect(desktop.editor.text).toBe('new');
  });

  it('reports content that is not text', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    desktop.clipboard = null;
    const reply = await host.sendRequest(phone, { t: 'clip.get' });
    expect(reply).toMatchObject({ code: 'CLIPBOARD_NOT_TEXT' });
  });

  it('is not readable without a session, which the history would not show', async () => {
    const host = await startTestHost();
    const reply = await host.sendRequest(await host.pairPhone(), { t: 'clip.get' });
    expect(reply).toMatchObject({ code: 'SESSION_NOT_FOUND' });
  });
});

describe('messages without optional fields, as literal JSON', () => {
  const sendJson = (phone, json) => phone.link.sendMessage('control', encodeUtf8(json));

  it('answers list', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    sendJson(phone, '{"t":"list"}');
    expect((await host.waitForMessage(phone, 'windows')).items[0]).toMatchObject({
      windowId: desktop.editor.windowId,
      appName: 'Editor',
      title: 'trail-list.tsx',
      width: 900,
      height: 700,
      isSimulator: false,
    });
  });

  it('taps, types, saves and sets the clipboard', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    sendJson(phone, '{"t":"input","kind":"tap","x":120.5,"y":80}');
    sendJson(phone, '{"t":"text","s":"héllo"}');
    sendJson(phone, '{"t":"menu.run","id":"file.save"}');
    sendJson(phone, '{"t":"clip.set","s":"..."}');
    await host.sendInput(phone);

    expect(desktop.inputLog[0]).toMatchObject({ type: 'down', point: { x: 120.5, y: 80 } });
    expect([desktop.editor.savedText, desktop.clipboard]).toEqual(['héllo', '...']);
  });

  it('answers with HOST_LOCKED', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    desktop.setLocked(true);
    sendJson(phone, '{"t":"list"}');
    const reply = await host.waitForMessage(phone, 'error');
    expect(JSON.stringify(reply)).toBe('{"t":"error","code":"HOST_LOCKED"}');
  });

  it('accepts a hello with a pub field and without a name', async () => {
    const host = await startTestHost();
    const { keyPair } = await host.pairPhone();
    const fields = { keyPair, pub: '...', displayName: undefined, model: undefined };
    expect((await host.connectPhone(fields)).messages[0].result).toBe('accepted');
  });

  it('ignores an unknown type', async () => {
    const { host, phone } = await startStreamingHost();
    sendJson(phone, '{"t":"audio.start"}');
    expect(await host.sendRequest(phone, { t: 'list' })).toMatchObject({ t: 'windows' });
  });
});

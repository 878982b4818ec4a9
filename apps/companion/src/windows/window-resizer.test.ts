import { pino } from 'pino';
import { describe, expect, it, vi } from 'vitest';

import { MemorySecretStore } from '../../../../dev/fakes/companion/memory-secret-store';
import { FakeDesktop } from '../../../../dev/fakes/desktop/fake-desktop';
import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { DISPLAY, startStreamingHost } from '../../test/test-host';
import { DesktopError } from '../desktop/desktop-error';
import { openStoredRecord } from '../storage/stored-record';
import { resizedWindowsSchema, WindowResizer } from './window-resizer';

const ORIGINAL_FRAME = { x: 120, y: 80, width: 900, height: 700 };
const PORTRAIT = { width: 390, height: 760 };
const LANDSCAPE = { width: 760, height: 390 };
const PHONE_FRAME = { ...ORIGINAL_FRAME, ...PORTRAIT };

async function createResizer(
  desktop = new FakeDesktop({ clock: new FakeClock() }),
  store = new MemorySecretStore(),
) {
  const logger = pino({ enabled: false });
  const context = { desktop, clock: desktop.clock, logger, notifyChange: () => undefined };
  const location = { store, name: 'windows' };
  const record = await openStoredRecord(context, location, resizedWindowsSchema, []);
  const resizer = new WindowResizer(context, record);
  const fitWindow = ({ windowId }, size = PORTRAIT) => resizer.setTarget({ windowId, size });
  return { desktop, editor: desktop.editor, store, record, resizer, fitWindow };
}

describe('resizing and restoring', () => {
  it('restores the first frame after a rotation that the app clamped', async () => {
    const { editor, record, resizer, fitWindow } = await createResizer();
    await fitWindow(editor);
    await fitWindow(editor, LANDSCAPE);
    expect(editor.frame).toMatchObject({ width: 760, height: 420 });
    await resizer.setTarget(null);
    expect([editor.frame, record.value]).toEqual([ORIGINAL_FRAME, []]);
  });

  it('restores the previous window when the target changes', async () => {
    const { desktop, editor, fitWindow } = await createResizer();
    await fitWindow(editor);
    await fitWindow(desktop.terminal);
    expect(editor.frame).toEqual(ORIGINAL_FRAME);
    expect(desktop.terminal.frame).toMatchObject(PORTRAIT);
  });

  it('leaves alone a window that the owner has resized since', async () => {
    const { editor, resizer, fitWindow } = await createResizer();
    await fitWindow(editor);
    editor.setFrame({ width: 555 });
    await fitWindow(editor);
    await resizer.setTarget(null);
    expect(editor.frame).toEqual({ ...PHONE_FRAME, width: 555 });
  });

  it('never resizes a simulator or a full-screen window', async () => {
    const { desktop, editor, fitWindow } = await createResizer();
    const setWindowFrame = vi.spyOn(desktop, 'setWindowFrame');
    editor.isFullScreen = true;
    await fitWindow(editor);
    await fitWindow(desktop.simulator, LANDSCAPE);
    expect(setWindowFrame).not.toHaveBeenCalled();
  });

  it('does not resize when the original frame cannot be saved', async () => {
    const { editor, store, record, fitWindow } = await createResizer();
    store.writeError = new Error('ENOSPC');
    await fitWindow(editor);
    expect([editor.frame, record.value]).toEqual([ORIGINAL_FRAME, []]);
  });

  it('retries a restore that failed', async () => {
    const { desktop, editor, resizer, fitWindow } = await createResizer();
    await fitWindow(editor);
    vi.spyOn(desktop, 'setWindowFrame').mockRejectedValueOnce(new DesktopError('TIMEOUT', 'Hung'));
    await resizer.setTarget(null);
    await resizer.reconcileWindows();
    expect(editor.frame).toEqual(ORIGINAL_FRAME);
  });

  it('restores after a crash that came before the clamped size was saved', async () => {
    const { desktop, editor, store, fitWindow } = await createResizer();
    editor.events.once('infoChanged', () => (store.writeError = new Error('Crashed')));
    await fitWindow(editor, LANDSCAPE);
    await (await createResizer(desktop, store)).resizer.reconcileWindows();
    expect(editor.frame).toEqual(ORIGINAL_FRAME);
  });
});

describe('an app that quits while resized', () => {
  async function quitWhileResized() {
    const fixture = await createResizer();
    await fixture.fitWindow(fixture.editor);
    fixture.editor.close();
    await fixture.resizer.setTarget(null);
    return fixture;
  }

  it("is restored when it relaunches at the phone's size", async () => {
    const { desktop, resizer } = await quitWhileResized();
    const relaunchedEditor = desktop.launchEditor({ frame: PHONE_FRAME });
    await resizer.reconcileWindows();
    expect(relaunchedEditor.frame).toEqual(ORIGINAL_FRAME);
  });

  it('keeps its first frame when the relaunched window is streamed at once', async () => {
    const { desktop, resizer, fitWindow } = await quitWhileResized();
    const relaunchedEditor = desktop.launchEditor({ frame: PHONE_FRAME });
    await fitWindow(relaunchedEditor);
    expect(relaunchedEditor.frame).toEqual(PHONE_FRAME);
    await resizer.setTarget(null);
    expect(relaunchedEditor.frame).toEqual(ORIGINAL_FRAME);
  });

  it('is not confused with another app or another size', async () => {
    const { desktop, resizer } = await quitWhileResized();
    const setWindowFrame = vi.spyOn(desktop, 'setWindowFrame');
    desktop.launchWindow({ frame: PHONE_FRAME });
    desktop.launchEditor({ frame: { ...PHONE_FRAME, width: 500 } });
    await resizer.reconcileWindows();
    expect(setWindowFrame).not.toHaveBeenCalled();
  });
});

describe('in a session', () => {
  const display = { ...DISPLAY, shouldResizeWindow: true };
  const waitForWidth = (host, window, width) =>
    host.waitUntil(`the width is ${width}`, () => window.frame.width === width && window.frame);

  it("sends the first frame at the phone's size", async () => {
    const { phone } = await startStreamingHost({ display });
    expect(phone.frames[0].geometry.windowSize).toEqual(PORTRAIT);
  });

  it('follows a rotation, and restores when the switch is turned off', async () => {
    const { host, phone, desktop } = await startStreamingHost({ display });
    phone.sendMessage({ t: 'display.update', display: { ...display, viewportSize: LANDSCAPE } });
    await waitForWidth(host, desktop.editor, 760);
    phone.sendMessage({ t: 'display.update', display: DISPLAY });
    expect(await waitForWidth(host, desktop.editor, 900)).toEqual(ORIGINAL_FRAME);
  });

  it('does not resize for a reconnection', async () => {
    const { host, phone, desktop, sessionId } = await startStreamingHost({ display });
    const setWindowFrame = vi.spyOn(desktop, 'setWindowFrame');
    await host.dropConnection(phone);
    const nextPhone = await host.connectPhone({ keyPair: phone.keyPair });
    await host.sendRequest(nextPhone, { t: 'session.resume', sessionId, display });
    await host.waitForKeyframe(nextPhone);
    expect(setWindowFrame).not.toHaveBeenCalled();
  });

  it('restores when a disconnected session expires', async () => {
    const { host, phone, desktop } = await startStreamingHost({ display });
    await host.dropConnection(phone);
    await host.jumpTime(30_000);
    expect(await waitForWidth(host, desktop.editor, 900)).toEqual(ORIGINAL_FRAME);
  });

  it('restores before the companion has closed', async () => {
    const { host, desktop } = await startStreamingHost({ display });
    await host.close();
    expect(desktop.editor.frame).toEqual(ORIGINAL_FRAME);
  });

  it('restores a relaunched app without a further session', async () => {
    const { host, phone, desktop } = await startStreamingHost({ display });
    desktop.editor.close();
    await host.waitForMessage(phone, 'session.ended');
    const relaunchedEditor = desktop.launchEditor({ frame: PHONE_FRAME });
    expect(await waitForWidth(host, relaunchedEditor, 900)).toEqual(ORIGINAL_FRAME);
  });
});

import { describe, expect, it, vi } from 'vitest';

import { startTestHost, suspendCalls } from '../../test/test-host';

async function startListing() {
  const host = await startTestHost();
  const phone = await host.pairPhone();
  await host.sendRequest(phone, { t: 'list' });
  const waitForList = (isMatch) =>
    host.waitUntil('the list is updated', () => {
      const list = phone.listMessages('windows').at(-1);
      return isMatch(list.items) && list;
    });
  return { host, phone, desktop: host.desktop, waitForList };
}

describe('window list', () => {
  it('is sent again when an app launches, with only that app marked', async () => {
    const { desktop, waitForList } = await startListing();
    desktop.launchWindow();
    const { items } = await waitForList((windows) => windows.length === 4);
    expect(items.map(({ isJustLaunched }) => isJustLaunched)).toEqual([true, false, false, false]);
  });

  it('drops the mark a minute after the launch', async () => {
    const { host, desktop, waitForList } = await startListing();
    desktop.launchWindow();
    await waitForList(([window]) => window.isJustLaunched);
    await host.jumpTime(60_000);
    expect((await waitForList(([window]) => !window.isJustLaunched)).items).toHaveLength(4);
  });

  it('sends a phone that does not read the latest list, and no backlog', async () => {
    const { host, phone, desktop, waitForList } = await startListing();
    phone.socket.pause();
    for (let index = 1; index <= 50; index += 1) {
      desktop.editor.setTitle(`Build ${index}`);
      await host.clock.advanceTime(1);
    }
    phone.socket.resume();
    await waitForList(([window]) => window.title === 'Build 50');
    expect(phone.listMessages('windows').length).toBeLessThanOrEqual(3);
  });

  it('is not sent to a connection that never requested it', async () => {
    const { host, phone, desktop, waitForList } = await startListing();
    const probe = await host.connectPhone({ keyPair: phone.keyPair });
    desktop.launchWindow();
    await waitForList((windows) => windows.length === 4);
    await host.sendRequest(probe, { t: 'clip.get' });
    expect(probe.listMessages('windows')).toEqual([]);
  });

  it('follows a refused request once the host is unlocked', async () => {
    const host = await startTestHost();
    const phone = await host.pairPhone();
    host.desktop.setLocked(true);
    await host.sendRequest(phone, { t: 'list' });
    host.desktop.setLocked(false);
    expect((await host.waitForMessage(phone, 'windows')).items).toHaveLength(3);
  });

  it('is truncated at 500 windows', async () => {
    const { host, phone, desktop } = await startListing();
    const window = desktop.editor.getInfo();
    desktop.listWindows = async () =>
      Array.from({ length: 501 }, (_, windowId) => ({ ...window, windowId }));
    const { items, isTruncated } = await host.sendRequest(phone, { t: 'list' });
    expect([items.length, isTruncated]).toEqual([500, true]);
  });

  it('cuts a long title between code points', async () => {
    const { desktop, waitForList } = await startListing();
    desktop.editor.setTitle(`a${'👋'.repeat(1000)}`);
    const { items } = await waitForList(([window]) => window.title.startsWith('a'));
    expect(items[0].title).toBe(`a${'👋'.repeat(255)}`);
  });
});

describe('images', () => {
  it.each(['icon', 'thumbnail'])('sends the %s as a data URI on the bulk channel', async (kind) => {
    const { host, phone, desktop } = await startListing();
    const { windowId } = desktop.editor;
    const reply = await host.sendRequest(phone, { t: 'image.get', kind, windowId });
    expect(reply.dataUri).toMatch(/^data:image\/(png|jpeg);base64,.{100}/);
    expect(phone.channels.get(reply)).toBe('bulk');
  });

  it('captures one thumbnail at a time', async () => {
    const { host, phone, desktop } = await startListing();
    const { spy, resumeCalls } = suspendCalls(desktop, 'captureThumbnail');
    for (const { windowId } of desktop.windows) {
      phone.sendMessage({ t: 'image.get', kind: 'thumbnail', windowId });
    }
    await host.waitForRoundTrip(phone);
    expect(spy).toHaveBeenCalledOnce();
    resumeCalls();
    await host.waitUntil('all arrive', () => phone.listMessages('image').length === 3);
  });

  it('answers INTERNAL for an unexpected failure, and stays connected', async () => {
    const { host, phone, desktop } = await startListing();
    vi.spyOn(desktop, 'getAppIcon').mockRejectedValue(new TypeError('Defect'));
    const reply = await host.sendRequest(phone, { t: 'image.get', kind: 'icon', windowId: 1 });
    expect(reply).toMatchObject({ code: 'INTERNAL' });
    await host.waitForRoundTrip(phone);
  });
});

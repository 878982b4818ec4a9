import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { encodeUtf8 } from '@remote-mac/protocol';
import { describe, expect, it, vi } from 'vitest';

import { MemorySecretStore } from '../../../dev/fakes/companion/memory-secret-store';
import { writeHistory } from '../../../dev/fakes/companion/write-history';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { createTemporaryDirectory } from '../test/temporary-directory';
import { DISPLAY, getPublicKey, startTestHost } from '../test/test-host';

const DAY_MS = 24 * 60 * 60 * 1000;

async function readFiles(directory) {
  const names = await readdir(directory);
  return Promise.all(names.map((name) => readFile(path.join(directory, name), 'utf8')));
}

describe('stores', () => {
  it('keeps the host key and the settings across a restart', async () => {
    const dataDirectory = await createTemporaryDirectory();
    const host = await startTestHost({ dataDirectory });
    await host.companion.updateSettings({ shouldKeepAwake: true });
    const restartedHost = await startTestHost({ dataDirectory, secretStore: host.secretStore });

    const [first, second] = [host, restartedHost].map(({ companion }) => {
      companion.createOffer();
      const { hostId, hostPublicKey } = JSON.parse(companion.getState().offer.code);
      return { hostId, hostPublicKey };
    });
    expect(second).toEqual(first);
    expect(restartedHost.state.settings).toEqual({ shouldKeepAwake: true });
  });

  it('creates the directory and its files for the user only', async () => {
    const dataDirectory = path.join(await createTemporaryDirectory(), 'data');
    const host = await startTestHost({ dataDirectory });
    await host.companion.updateSettings({ shouldKeepAwake: true });
    expect((await stat(dataDirectory)).mode & 0o777).toBe(0o700);
    expect((await stat(path.join(dataDirectory, 'settings.json'))).mode & 0o777).toBe(0o600);
  });

  it('names the cause of a locked keychain, and creates no identity', async () => {
    const secretStore = new MemorySecretStore();
    secretStore.readError = new Error('The keychain is locked');
    await expect(startTestHost({ secretStore })).rejects.toMatchObject({
      reason: 'unavailable',
      message: expect.stringContaining('The keychain is locked'),
    });
    expect(secretStore.entries.size).toBe(0);
  });

  it('creates no new identity while phones are paired with the missing one', async () => {
    const host = await startTestHost();
    await host.pairPhone();
    const { secretStore } = host;
    secretStore.entries.delete('identity');
    await expect(startTestHost({ secretStore })).rejects.toThrow('"identity" is missing');
    expect(secretStore.entries.has('identity')).toBe(false);
  });

  it.each([
    ['', 'corrupt'],
    ['{"version":1,"value":[{"devi', 'corrupt'],
    ['{"version":1,"value":[{}]}', 'corrupt'],
    ['{"version":1,"value":null}', 'corrupt'],
    ['[]', 'corrupt'],
    ['{"version":2,"entries":[]}', 'newerVersion'],
  ])('refuses the history %j as %s, and leaves the file alone', async (text, reason) => {
    const dataDirectory = await createTemporaryDirectory();
    const filePath = path.join(dataDirectory, 'history.json');
    await writeFile(filePath, text);
    const message = expect.stringContaining(filePath);
    await expect(startTestHost({ dataDirectory })).rejects.toMatchObject({ reason, message });
    expect(await readFiles(dataDirectory)).toEqual([text]);
  });

  it('does not take an unreadable file for a missing one', async () => {
    const dataDirectory = await createTemporaryDirectory();
    await mkdir(path.join(dataDirectory, 'settings.json'));
    await expect(startTestHost({ dataDirectory })).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('deletes expired history from the file at the start and while it runs', async () => {
    const clock = new FakeClock();
    const dataDirectory = await createTemporaryDirectory();
    const entries = [31, 29.5].map((ageDays) => {
      const endedAt = new Date(clock.getEpochMs() - ageDays * DAY_MS).toISOString();
      return { deviceId: 'a', deviceName: 'Phone', startedAt: endedAt, endedAt, appNames: [] };
    });
    await writeHistory(dataDirectory, entries);
    const host = await startTestHost({ dataDirectory, clock });
    const waitForStoredCount = (entryCount) =>
      host.waitUntil(`${entryCount} entries are stored`, async () => {
        const { value } = JSON.parse(await readFile(path.join(dataDirectory, 'history.json')));
        return value.length === entryCount && value;
      });

    expect(await waitForStoredCount(1)).toEqual([entries[1]]);
    await host.jumpTime(DAY_MS);
    await waitForStoredCount(0);
  });
});

describe('state', () => {
  it('notifies a subscriber once for one command, until it unsubscribes', async () => {
    const host = await startTestHost();
    await host.clock.advanceTime(0);
    const listener = vi.fn();
    const unsubscribe = host.companion.subscribe(listener);
    host.companion.createOffer();
    await host.clock.advanceTime(0);
    unsubscribe();
    host.companion.cancelOffer();
    await host.clock.advanceTime(0);
    expect(listener).toHaveBeenCalledOnce();
  });

  it('shows a permission once it is granted', async () => {
    const host = await startTestHost();
    host.desktop.setPermission('accessibility', 'stale');
    await host.companion.requestPermission('accessibility', 'reset');
    expect(host.state.desktopStatus.permissions.accessibility).toBe('granted');
  });
});

it('leaves no text, title, menu or key in any file or log after a session', async () => {
  const dataDirectory = await createTemporaryDirectory();
  const host = await startTestHost({ dataDirectory });
  const { desktop, secretStore } = host;
  desktop.editor.setTitle('SECRET-title');
  desktop.editor.customMenus = [{ title: 'File', children: [{ title: 'SECRET-menu' }] }];
  const nonce = host.createNonce();
  const phone = await host.connectPhone({ nonce });
  await host.companion.approveDevice(host.state.approval.approvalId);
  await host.startSession(phone, { display: { ...DISPLAY, shouldResizeWindow: true } });

  await host.sendRequest(phone, { t: 'clip.set', s: 'SECRET-clipboard' });
  await host.sendInput(phone, { t: 'text', s: 'SECRET-typed' });
  await host.sendRequest(phone, { t: 'menu.run', id: 'file.secret-menu' });
  await host.sendRequest(phone, { t: 'menu.run', id: 'file.secret-unknown' });
  desktop.typeText = async (_windowId, text) => JSON.parse(text);
  await host.sendInput(phone, { t: 'text', s: 'SECRET-failure' });
  phone.link.sendMessage('control', encodeUtf8('{"t":"text","s":SECRET-malformed}'));
  await host.waitForClose(phone);
  const resizeRecord = await readFile(path.join(dataDirectory, 'windows.json'), 'utf8');
  await host.close();

  const log = host.logLines.join('');
  const files = [resizeRecord, ...(await readFiles(dataDirectory))].join('');
  const { privateKey } = JSON.parse(secretStore.entries.get('identity')).value;
  expect(desktop.commandLog).toEqual(['File > SECRET-menu']);
  expect(log).toContain('SyntaxError');
  expect(files).toContain('"appNames":["Editor"]');
  // The stack frames in the log name source files.
  expect(log + files + secretStore.entries.get('devices')).not.toMatch(/secret-(?!store)/i);
  for (const secret of [nonce, privateKey, getPublicKey(phone)]) {
    expect(log + files).not.toContain(secret);
  }
});

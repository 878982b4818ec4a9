import { mkdir, readdir, rename, rmdir, writeFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { writeHistory } from '../../dev/fakes/companion/write-history';
import { waitUntil } from '../../dev/fakes/wait-until';
import { pairNodeClient } from '../../dev/node-client/node-client';
import { createFaultHost } from './fault-host';

/** A host with one paired phone, on which no companion runs. */
async function createPairedHost() {
  const host = await createFaultHost();
  const companion = await host.startCompanionInProcess();
  const phone = await pairNodeClient(companion);
  await companion.updateSettings({ shouldKeepAwake: true });
  await companion.close();
  return { host, phone };
}

it('keeps streaming and keeps the saved history when the disk fills during a write', async () => {
  const host = await createFaultHost();
  const endedAt = new Date().toISOString();
  const entry = { deviceId: 'a', deviceName: 'Phone', startedAt: endedAt, endedAt, appNames: [] };
  await writeHistory(host.directory, Array(100).fill(entry));
  const previousHistory = (await host.readStores())['history.json'];

  // Room for the small stores, and for a part of the history.
  const { companion } = await host.startCompanion(4);
  const session = await host.streamEditor(await pairNodeClient(companion));
  const storageFailure = await waitUntil(
    'the failure is shown',
    async () => (await companion.getState()).storageFailure,
  );
  expect(storageFailure).toContain(host.getPath('history.json'));
  expect(session.state.status.type).toBe('streaming');

  await companion.close();
  expect((await host.readStores())['history.json']).toBe(previousHistory);
  expect((await readdir(host.directory)).filter((name) => name.endsWith('.tmp'))).toEqual([]);
});

it('streams without resizing, and pairs no new phone, on a disk that is completely full', async () => {
  const { host, phone } = await createPairedHost();
  const previousStores = await host.readStores();
  const { companion } = await host.startCompanion(0);

  await expect(pairNodeClient(companion)).rejects.toThrow(/Cannot save .*devices\.json/);
  const session = await host.streamEditor(phone);

  expect(session.state.geometry.windowSize).toEqual({ width: 900, height: 700 });
  expect((await companion.getState()).devices).toHaveLength(1);
  expect(await host.readStores()).toEqual(previousStores);
});

it('names each corrupt store, overwrites none, and starts once they are restored', async () => {
  const { host, phone } = await createPairedHost();
  await writeHistory(host.directory, []);
  await writeFile(host.getPath('windows.json'), '{"version":1,"value":[]}');
  const intactStores = await host.readStores();
  const running = host.spawnCompanion();

  for (const [fileName, text] of Object.entries(intactStores)) {
    const truncatedText = text.slice(0, -3);
    await writeFile(host.getPath(fileName), truncatedText);
    await expect(host.startServing(running)).rejects.toThrow(`${fileName} because it is damaged`);
    expect(await host.readStores()).toEqual({ ...intactStores, [fileName]: truncatedText });
    await writeFile(host.getPath(fileName), text);
  }
  await host.startServing(running);

  expect(Object.keys(intactStores)).toHaveLength(5);
  expect((await host.connectPhone(phone)).state.connection.type).toBe('connected');
});

it('keeps its identity through a start at which the store cannot be read', async () => {
  const { host, phone } = await createPairedHost();
  const identityPath = host.getPath('identity.json');
  // File modes do not stop root, so a directory takes the file's place.
  await rename(identityPath, `${identityPath}.locked`);
  await mkdir(identityPath);
  const running = host.spawnCompanion();
  await expect(host.startServing(running)).rejects.toThrow(/Cannot read .*identity\.json/);

  await rmdir(identityPath);
  await rename(`${identityPath}.locked`, identityPath);
  await host.startServing(running);
  expect((await host.connectPhone(phone)).state.connection.type).toBe('connected');
});

import { once } from 'node:events';

import { describe, expect, it } from 'vitest';

import { PHONE_SCREEN, RecordingSink } from '../../dev/fakes/client/recording-sink';
import { writeHistory } from '../../dev/fakes/companion/write-history';
import { waitUntil } from '../../dev/fakes/wait-until';
import { openNodeClient, pairNodeClient } from '../../dev/node-client/node-client';
import { approvePendingDevice, createPairingCode } from '../../dev/node-client/owner-actions';
import { createFaultHost } from './fault-host';
import { killProcess } from './process-rpc';

async function scanCode(code) {
  const pairing = (await openNodeClient()).client.createPairing();
  pairing.submitCode(code);
  await waitUntil('the host answers', () => pairing.state.step.type !== 'connecting');
  return pairing;
}

it('recovers from a kill during a drag in a resized window', async () => {
  const host = await createFaultHost();
  const { desktop } = host;
  const originalFrame = desktop.editor.frame;
  const { child, companion } = await host.startCompanion();
  const phone = await pairNodeClient(companion);
  const session = await host.streamEditor(phone);
  session.sendInput({ t: 'input', kind: 'down', x: 100, y: 100, modifiers: ['shift'] });
  await waitUntil('the button is down', () => desktop.heldButtons.size === 1);
  await host.waitForStore('history.json');

  await killProcess(child);
  expect(desktop.editor.frame.width).toBe(390);
  const restarted = await host.startCompanionInProcess();

  await waitUntil('the window is restored', () => desktop.editor.frame.width !== 390);
  expect(desktop.editor.frame).toEqual(originalFrame);
  expect(desktop.heldButtons.size).toBe(0);
  expect(restarted.listHistory()).toMatchObject([
    { appNames: ['Editor'], endedAt: expect.any(String) },
  ]);
  await waitUntil('the phone ends the session', () => session.state.status.type === 'ended');
  // Which of them depends on whether the restart beats the phone's last retry.
  expect(['expired', 'unreachable']).toContain(session.state.status.reason);
  expect((await host.streamEditor(phone)).state.status.type).toBe('streaming');
});

it('saves no trust after a kill during an approval, and refuses the old code', async () => {
  const host = await createFaultHost();
  const { child, companion } = await host.startCompanion();
  const code = await createPairingCode(companion);
  const pairing = await scanCode(code);
  expect(pairing.state.step.type).toBe('awaitingApproval');

  await killProcess(child);
  await waitUntil('the phone reports the failure', () => pairing.state.step.type === 'failed');
  const restarted = await host.startCompanionInProcess();
  const { port } = JSON.parse(await createPairingCode(restarted));
  const retry = await scanCode(JSON.stringify({ ...JSON.parse(code), port }));

  expect(retry.state.step).toEqual({ type: 'failed', reason: 'expired' });
  expect(restarted.getState().devices).toEqual([]);
});

describe('a kill in the middle of a write', () => {
  it('lets the first start be repeated when it hits the identity', async () => {
    const host = await createFaultHost();
    const running = host.spawnCompanion();
    await running.companion.killDuringWrite('identity');
    await expect(host.startServing(running)).rejects.toThrow('exited');

    const restarted = await host.startCompanionInProcess();
    await pairNodeClient(restarted);
    expect(restarted.getState().devices).toHaveLength(1);
  });

  async function approveSecondPhone({ companion }) {
    await scanCode(await createPairingCode(companion));
    await approvePendingDevice(companion);
  }

  function startEditorSession({ controller }) {
    const editor = controller.windows.state.items.find(({ appName }) => appName === 'Editor');
    controller.startSession(editor).attachDisplay({ ...PHONE_SCREEN, sink: new RecordingSink() });
  }

  it.each([
    ['devices', approveSecondPhone],
    ['history', ({ companion }) => companion.clearHistory()],
    ['settings', ({ companion }) => companion.updateSettings({ shouldKeepAwake: false })],
    ['windows', startEditorSession],
  ])('keeps the previous %s, and the paired phone', async (name, causeWrite) => {
    const host = await createFaultHost();
    const endedAt = new Date().toISOString();
    await writeHistory(host.directory, [
      { deviceId: 'a', deviceName: 'Phone', startedAt: endedAt, endedAt, appNames: ['Notes'] },
    ]);
    const originalFrame = host.desktop.editor.frame;
    const { child, companion } = await host.startCompanion();
    const phone = await pairNodeClient(companion);
    const controller = await host.connectPhone(phone);
    await companion.updateSettings({ shouldKeepAwake: true });
    const previousStores = await host.readStores();

    await companion.killDuringWrite(name);
    // A command that the kill interrupts rejects.
    const [exit] = await Promise.allSettled([
      once(child, 'exit'),
      causeWrite({ companion, controller }),
    ]);
    controller.close();
    const stores = await host.readStores();
    const restarted = await host.startCompanionInProcess();

    expect(exit.value).toEqual([null, 'SIGKILL']);
    expect(stores[`${name}.json`]).toBe(previousStores[`${name}.json`]);
    expect(host.desktop.editor.frame).toEqual(originalFrame);
    expect(restarted.getState().devices).toHaveLength(1);
    expect((await host.connectPhone(phone)).state.connection.type).toBe('connected');
  });
});

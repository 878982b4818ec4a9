import { expect, it } from 'vitest';

import { waitUntil } from '../../dev/fakes/wait-until';
import { pairNodeClient, streamWindow } from '../../dev/node-client/node-client';
import { connectPhone, isEditorWindow, startPairedSetup } from './connected-phone';

it('reopens a relaunched app, and no other', async () => {
  const { desktop, phone } = await startPairedSetup();
  const firstBuild = desktop.launchWindow({ appName: 'Trails', bundleId: 'dev.example.trails' });
  const controller = await connectPhone(phone);
  const session = await streamWindow(
    controller,
    ({ windowId }) => windowId === firstBuild.windowId,
  );

  firstBuild.close();
  await waitUntil('the session ends', () => session.state.status.type === 'ended');
  controller.endSession();
  desktop.launchWindow({ appName: 'Notes', bundleId: 'dev.example.notes' });
  const secondBuild = desktop.launchWindow({ appName: 'Trails', bundleId: 'dev.example.trails' });

  const reopenedSession = await waitUntil(
    'a session reopens',
    () => controller.sessionState.session,
  );
  expect(reopenedSession.state.window.windowId).toBe(secondBuild.windowId);
});

it('removes the device from the host when the phone removes the host', async () => {
  const { companion, phone } = await startPairedSetup();
  await phone.client.removeHost(phone.hostId);
  await expect.poll(() => companion.getState().devices, { timeout: 20_000 }).toEqual([]);
});

it("does not disturb a session with another phone's status probe", async () => {
  const { companion, phone } = await startPairedSetup();
  const otherPhone = await pairNodeClient(companion);
  const session = await streamWindow(await connectPhone(phone), isEditorWindow);
  await otherPhone.client.probeHosts();
  await expect(session.readClipboard()).resolves.toBeTypeOf('string');
});

it('continues a session after a second phone has paired', async () => {
  const { companion, desktop, phone } = await startPairedSetup();
  desktop.editor.setText('');
  const session = await streamWindow(await connectPhone(phone), isEditorWindow);
  companion.createOffer();
  await waitUntil('the session is blocked', () => session.state.status.type === 'blocked');
  await pairNodeClient(companion);
  await waitUntil('the session streams', () => session.state.status.type === 'streaming');
  session.sendInput({ t: 'text', s: 'back' });
  await expect.poll(() => desktop.editor.text, { timeout: 20_000 }).toBe('back');
});

it('keeps one history entry when the user switches apps through the window list', async () => {
  const { companion, phone } = await startPairedSetup();
  const controller = await connectPhone(phone);
  await streamWindow(controller, isEditorWindow);
  controller.endSession();
  await streamWindow(controller, ({ appName }) => appName === 'Terminal');
  expect(companion.listHistory()).toMatchObject([{ appNames: ['Editor', 'Terminal'] }]);
});

it('accepts input again after the host unlocks', async () => {
  const { desktop, phone } = await startPairedSetup();
  desktop.editor.setText('');
  const session = await streamWindow(await connectPhone(phone), isEditorWindow);
  desktop.setLocked(true);
  await waitUntil('the session is blocked', () => session.state.status.type === 'blocked');
  desktop.setLocked(false);
  await waitUntil('the session streams', () => session.state.status.type === 'streaming');
  session.sendInput({ t: 'text', s: 'back' });
  await expect.poll(() => desktop.editor.text, { timeout: 20_000 }).toBe('back');
});

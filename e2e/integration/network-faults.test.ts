import { expect, it, onTestFinished, vi } from 'vitest';

import { RecordingSink } from '../../dev/fakes/client/recording-sink';
import { waitUntil } from '../../dev/fakes/wait-until';
import { startLinkProxy } from '../../dev/link-proxy/link-proxy';
import { pairNodeClient, streamWindow } from '../../dev/node-client/node-client';
import { connectPhone, isEditorWindow, startPairedSetup } from './connected-phone';

const LAN_ADDRESS = '192.168.1.24';
const VPN_ADDRESS = '100.88.12.7';

/** Each address stands for its own loopback proxy. */
async function startProxiedSession() {
  const setup = await startPairedSetup([LAN_ADDRESS, VPN_ADDRESS]);
  const lanProxy = await startLinkProxy({ targetPort: setup.companion.port });
  const vpnProxy = await startLinkProxy({ targetPort: setup.companion.port });
  onTestFinished(() => lanProxy.close());
  onTestFinished(() => vpnProxy.close());
  setup.phone.network.selectPort = (address) =>
    (address === LAN_ADDRESS ? lanProxy : vpnProxy).port;
  vpnProxy.setStalled(true);

  setup.desktop.editor.setText('');
  const controller = await connectPhone(setup.phone);
  const sink = new RecordingSink();
  const session = await streamWindow(controller, isEditorWindow, { sink });
  const waitForStatus = (type: string) =>
    waitUntil(`the session is ${type}`, () => session.state.status.type === type);
  return { ...setup, lanProxy, vpnProxy, controller, session, sink, waitForStatus };
}

it('continues one session on the VPN address when the LAN address stops answering', async () => {
  const { companion, desktop, lanProxy, vpnProxy, controller, session, waitForStatus } =
    await startProxiedSession();
  session.setView({ layoutMode: 'readable', zoom: 2 });
  const setWindowFrame = vi.spyOn(desktop, 'setWindowFrame');

  lanProxy.setStalled(true);
  session.sendInput({ t: 'text', s: 'lost' });
  await waitForStatus('reconnecting');
  vpnProxy.setStalled(false);
  await waitForStatus('streaming');
  // The stale socket now delivers what it held.
  lanProxy.setStalled(false);
  session.sendInput({ t: 'text', s: 'new' });
  await waitUntil('the new text arrives', () => desktop.editor.text.includes('new'));

  expect(controller.state.connection).toEqual({ type: 'connected', address: VPN_ADDRESS });
  expect(session.state.view).toEqual({ layoutMode: 'readable', zoom: 2 });
  expect(desktop.editor.text).toBe('new');
  expect(setWindowFrame).not.toHaveBeenCalled();
  expect(companion.listHistory()).toHaveLength(1);
});

it('releases a held button when the connection is lost', async () => {
  const { desktop, lanProxy, session } = await startProxiedSession();
  session.sendInput({ t: 'input', kind: 'down', x: 100, y: 100, modifiers: ['shift'] });
  await waitUntil('the button is down', () => desktop.heldButtons.size === 1);
  lanProxy.dropConnections();
  await expect.poll(() => desktop.heldButtons.size, { timeout: 20_000 }).toBe(0);
});

it('shows a static window again on return from the background', async () => {
  const { companion, phone, sink, waitForStatus } = await startProxiedSession();
  phone.services.appState.setState('background');
  await waitUntil(
    'the host stops streaming',
    () => companion.getState().session?.status !== 'streaming',
  );
  sink.frames.length = 0;
  phone.services.appState.setState('active');
  await waitForStatus('streaming');
  expect(sink.frames[0].isKeyframe).toBe(true);
});

it('tells a phone that was preempted in the background, and leaves the other streaming', async () => {
  const { companion, phone } = await startPairedSetup();
  const otherPhone = await pairNodeClient(companion);
  await otherPhone.client.settings.updateSettings({ displayName: 'Kitchen iPad' });
  const session = await streamWindow(await connectPhone(phone), isEditorWindow);
  phone.services.appState.setState('background');
  const otherSession = await streamWindow(await connectPhone(otherPhone), isEditorWindow);

  phone.services.appState.setState('active');
  await waitUntil('the session ends', () => session.state.status.type === 'ended');

  expect(session.state.status).toEqual({
    type: 'ended',
    reason: 'preempted',
    deviceName: 'Kitchen iPad',
  });
  expect(otherSession.state.status.type).toBe('streaming');
});

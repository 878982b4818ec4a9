import { expect, it, onTestFinished } from 'vitest';

import { REQUEST_TIMEOUT_MS } from '../../apps/companion/src/desktop/macos/bridge/bridge';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { startTestMacProcess } from '../../dev/fakes/macos/start-test-mac';

async function startMac() {
  const clock = new FakeClock();
  const mac = await startTestMacProcess(clock);
  onTestFinished(mac.close);
  return { ...mac, clock };
}

it('rejects the pending request, and every later one, when the app crashes', async () => {
  const { desktop, sendCommand } = await startMac();
  await sendCommand({ type: 'crashOnClipboardRead' });
  await expect(desktop.readClipboard()).rejects.toThrow('The bridge is closed');
  await expect(desktop.listWindows()).rejects.toThrow('The bridge is closed');
});

it('times out a request that is never answered, and serves others meanwhile', async () => {
  const { clock, context, desktop, sendCommand } = await startMac();
  await sendCommand({ type: 'ignoreClipboardRead' });
  const request = context.bridge.sendRequest('readClipboard', { maxBytes: 1 });
  const timeout = expect(request).rejects.toMatchObject({ code: 'TIMEOUT' });
  expect(await desktop.listWindows()).toHaveLength(3);
  await clock.advanceTime(REQUEST_TIMEOUT_MS);
  await timeout;
  expect(await desktop.listWindows()).toHaveLength(3);
});

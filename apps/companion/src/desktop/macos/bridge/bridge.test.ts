import { PassThrough } from 'node:stream';

import { expect, it } from 'vitest';

import { FakeClock } from '../../../../../../dev/fakes/fake-clock';
import { Bridge, MAX_PENDING_REQUEST_COUNT, REQUEST_TIMEOUT_MS } from './bridge';
import { serializePacket } from './framing';

function createBridge() {
  const [input, output, clock] = [new PassThrough(), new PassThrough(), new FakeClock()];
  return { bridge: new Bridge(input, output, clock), input, output, clock };
}

it('sends a request in the shape that Swift decodes', () => {
  const { bridge, output } = createBridge();
  void bridge.sendRequest('stopCapture', { captureId: 3 });
  expect(output.read().subarray(8).toString()).toBe(
    '{"id":1,"request":{"stopCapture":{"captureId":3}}}',
  );
});

it('matches replies that arrive out of order in one read', async () => {
  const { bridge, input } = createBridge();
  const replies = Promise.all([1, 2].map(() => bridge.sendRequest('getFocusedProcessId', {})));
  input.write(
    Buffer.concat([2, 1].map((id) => serializePacket({ id, result: { processId: id * 10 } }))),
  );
  expect(await replies).toMatchObject([{ processId: 10 }, { processId: 20 }]);
});

it('ignores a reply that arrives after its timeout', async () => {
  const { bridge, input, clock } = createBridge();
  const timeout = expect(bridge.sendRequest('getLoginItem', {})).rejects.toMatchObject({
    code: 'TIMEOUT',
  });
  await clock.advanceTime(REQUEST_TIMEOUT_MS);
  await timeout;
  const reply = bridge.sendRequest('getLoginItem', {});
  input.write(serializePacket({ id: 1, result: { isEnabled: false } }));
  input.write(serializePacket({ id: 2, result: { isEnabled: true } }));
  expect(await reply).toMatchObject({ isEnabled: true });
});

it.each([
  ['performAction', -25211, 'ACCESSIBILITY_DENIED'],
  ['performAction', -25204, 'TIMEOUT'],
  ['performAction', -25200, 'INTERNAL'],
  ['startCapture', -3801, 'SCREEN_RECORDING_DENIED'],
  ['startCapture', -3815, 'CAPTURE_FAILED'],
] as const)('reports %s failing with %i as %s', async (method, platformCode, code) => {
  const { bridge, input } = createBridge();
  const reply = bridge.sendRequest(method, {});
  input.write(serializePacket({ id: 1, error: { code: platformCode, message: 'failed' } }));
  await expect(reply).rejects.toMatchObject({ code, platformCode });
});

it('rejects a result of the wrong shape', async () => {
  const { bridge, input } = createBridge();
  const reply = bridge.sendRequest('getLoginItem', {});
  input.write(serializePacket({ id: 1, result: {} }));
  await expect(reply).rejects.toThrow('Result of getLoginItem is malformed');
});

it('closes when the stream is corrupt, and leaves no timer', async () => {
  const { bridge, input, clock } = createBridge();
  const reply = bridge.sendRequest('wakeDisplay', {});
  input.write('not a packet');
  await expect(reply).rejects.toThrow('The bridge is closed');
  expect(clock.pendingTimerCount).toBe(0);
});

it('refuses a request past the pending limit', async () => {
  const { bridge } = createBridge();
  for (let count = 0; count < MAX_PENDING_REQUEST_COUNT; count += 1)
    void bridge.sendRequest('wakeDisplay', {});
  await expect(bridge.sendRequest('wakeDisplay', {})).rejects.toMatchObject({ code: 'HOST_BUSY' });
});

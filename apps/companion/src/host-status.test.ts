import { describe, expect, it } from 'vitest';

import { DISPLAY, startStreamingHost, startTestHost, suspendCalls } from '../test/test-host';
import { DesktopError } from './desktop/desktop-error';

function waitForBlocker(host, phone, blocker) {
  return host.waitUntil(
    `the blocker is ${blocker}`,
    () => phone.listMessages('host.status').at(-1)?.blocker === blocker,
  );
}

describe('host.status', () => {
  it('follows the acceptance', async () => {
    const host = await startTestHost();
    const phone = await host.pairPhone();
    expect(phone.messages.slice(2)).toEqual([
      {
        t: 'host.status',
        hostName: 'Studio Mac',
        platform: 'macos',
        addresses: ['192.168.1.24'],
        blocker: null,
      },
    ]);
  });

  it('carries the current addresses on each connection', async () => {
    let addresses = ['192.168.1.24'];
    const host = await startTestHost({ listAddresses: () => addresses });
    const { keyPair } = await host.pairPhone();
    addresses = ['192.168.1.99', '203.0.113.7', '100.101.102.103', 'studio.local'];
    const status = await host.waitForMessage(await host.connectPhone({ keyPair }), 'host.status');
    expect(status.addresses).toEqual(['192.168.1.99', '100.101.102.103', 'studio.local']);
  });

  it('is sent again when an address appears', async () => {
    const addresses = ['192.168.1.24'];
    const host = await startTestHost({ listAddresses: () => addresses });
    const phone = await host.pairPhone();
    addresses.push('100.101.102.103');
    await host.jumpTime(10_000);
    await host.waitForRoundTrip(phone);
    expect(phone.listMessages('host.status').at(-1).addresses).toEqual(addresses);
  });
});

describe('blockers', () => {
  it.each([
    ['HOST_LOCKED', (desktop) => desktop.setLocked(true)],
    ['HOST_ASLEEP', (desktop) => desktop.setAsleep(true)],
    ['SCREEN_RECORDING_DENIED', (desktop) => desktop.setPermission('screenRecording', 'stale')],
    ['ACCESSIBILITY_DENIED', (desktop) => desktop.setPermission('accessibility', 'denied')],
  ])('reports %s and refuses a session with it', async (code, blockDesktop) => {
    const host = await startTestHost();
    const phone = await host.pairPhone();
    blockDesktop(host.desktop);
    await waitForBlocker(host, phone, code);
    expect(await host.requestSession(phone)).toMatchObject({ t: 'error', code });
  });

  it('stops the video during a lock, and continues with a keyframe', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    desktop.setLocked(true);
    await waitForBlocker(host, phone, 'HOST_LOCKED');
    await host.waitForClosedCapture();
    expect(host.state.session.status).toBe('blocked');

    const frameCount = phone.frames.length;
    desktop.setLocked(false);
    await host.waitForKeyframe(phone, frameCount);
    expect(host.state.session.status).toBe('streaming');
  });

  it('discards queued input at a lock, so that none reaches the password field', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    const { spy, resumeCalls } = suspendCalls(desktop, 'focusWindow');
    phone.sendMessage({ t: 'text', s: 'hello', inputEpoch: 0 });
    await host.waitUntil('the input is running', () => spy.mock.calls.length > 0);
    desktop.setLocked(true);
    const refusal = await host.waitForMessage(phone, 'input.refused');
    desktop.setLocked(false);
    resumeCalls();
    await host.sendInput(phone);

    expect(refusal).toEqual({ t: 'input.refused', code: 'HOST_LOCKED', inputEpoch: 1 });
    expect(desktop.inputLog).toEqual([]);
  });

  it('takes a resume during a lock, and opens no capture until the unlock', async () => {
    const { host, phone, desktop, sessionId } = await startStreamingHost();
    await host.dropConnection(phone);
    await host.waitForClosedCapture();
    desktop.setLocked(true);
    const nextPhone = await host.connectPhone({ keyPair: phone.keyPair });
    await host.sendRequest(nextPhone, { t: 'session.resume', sessionId, display: DISPLAY });
    expect(desktop.openCaptureCount).toBe(0);
    desktop.setLocked(false);
    await host.waitForKeyframe(nextPhone);
  });

  it('keeps a session whose capture fails because of a lock that is not yet reported', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    const status = await desktop.getStatus();
    desktop.getStatus = async () => ({ ...status, isLocked: true });
    desktop.stopCaptures('captureFailed');
    await waitForBlocker(host, phone, 'HOST_LOCKED');
    expect(host.state.session.status).toBe('blocked');
  });

  it('ends a session whose capture fails without a blocker', async () => {
    const host = await startTestHost();
    const phone = await host.pairPhone();
    host.desktop.captureError = new DesktopError('CAPTURE_FAILED', 'No frame');
    await host.requestSession(phone);
    expect(await host.waitForMessage(phone, 'session.ended')).toMatchObject({
      reason: 'captureFailed',
    });
  });
});

describe('suspension during pairing', () => {
  const PAIRING_PHASES = [
    ['a code is valid', async (host) => host.createNonce()],
    ['an approval is pending', (host) => host.connectPhone({ nonce: host.createNonce() })],
  ];

  it.each(PAIRING_PHASES)('injects no input while %s', async (_name, startPairing) => {
    const { host, phone, desktop } = await startStreamingHost();
    await startPairing(host);
    await host.sendInput(
      phone,
      { t: 'input', kind: 'tap', x: 100, y: 100 },
      { t: 'key', key: 'Enter' },
    );
    expect(desktop.inputLog).toEqual([]);
    expect(phone.listMessages('input.refused').at(-1).code).toBe('PAIRING_IN_PROGRESS');
  });

  it.each(PAIRING_PHASES)('shows and runs nothing while %s', async (_name, startPairing) => {
    const { host, phone, desktop } = await startStreamingHost();
    await startPairing(host);
    const requests = [
      { t: 'list' },
      { t: 'image.get', kind: 'thumbnail', windowId: desktop.editor.windowId },
      host.createStartMessage(),
      { t: 'menu.list' },
      { t: 'menu.run', id: 'file.save' },
      { t: 'clip.get' },
      { t: 'clip.set', s: 'text' },
    ];
    for (const request of requests) {
      expect(await host.sendRequest(phone, request)).toMatchObject({ code: 'PAIRING_IN_PROGRESS' });
    }
    await host.waitForClosedCapture();
  });

  it('has no gap between the code and the approval', async () => {
    const { host, phone } = await startStreamingHost();
    await host.connectPhone({ nonce: host.createNonce() });
    host.companion.rejectDevice(host.state.approval.approvalId);
    await host.waitForRoundTrip(phone);
    const blockers = phone.listMessages('host.status').map(({ blocker }) => blocker);
    expect(blockers).toEqual([null, 'PAIRING_IN_PROGRESS', null]);
  });

  it('withholds a thumbnail whose capture overlapped the creation of a code', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    const { spy, resumeCalls } = suspendCalls(desktop, 'captureThumbnail');
    const { windowId } = desktop.editor;
    const replying = host.sendRequest(phone, { t: 'image.get', kind: 'thumbnail', windowId });
    await host.waitUntil('the capture is running', () => spy.mock.calls.length > 0);
    host.createNonce();
    resumeCalls();
    expect(await replying).toMatchObject({ t: 'error', code: 'PAIRING_IN_PROGRESS' });
  });
});

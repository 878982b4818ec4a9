import { describe, expect, it } from 'vitest';

import {
  getPublicKey,
  startStreamingHost,
  startTestHost,
  suspendCalls,
} from '../../test/test-host';

async function getAuthenticationResult(host, fields) {
  return (await host.connectPhone(fields)).messages[0].result;
}

describe('identification', () => {
  it('accepts a paired phone after a restart', async () => {
    const host = await startTestHost();
    const { keyPair } = await host.pairPhone();
    const restartedHost = await startTestHost({ secretStore: host.secretStore });
    expect(await getAuthenticationResult(restartedHost, { keyPair })).toBe('accepted');
  });

  it('tells an unknown key nothing but "revoked", whatever deviceId it claims', async () => {
    const host = await startTestHost();
    await host.pairPhone({ deviceId: 'owner' });
    const impostor = await host.connectPhone({ deviceId: 'owner', displayName: 'Impostor' });
    await host.waitForClose(impostor);
    expect(impostor.messages).toEqual([{ t: 'authentication', result: 'revoked' }]);
    expect(host.state.devices).toMatchObject([{ displayName: 'Work phone', isConnected: true }]);
  });

  it('leaves a device alone when another paired one claims its deviceId', async () => {
    const host = await startTestHost();
    const phone = await host.pairPhone({ deviceId: 'owner' });
    const impostor = await host.pairPhone({ deviceId: 'owner', displayName: 'Impostor' });
    await host.sendRequest(impostor, { t: 'device.revoke' });
    expect(host.state.devices).toMatchObject([
      { publicKey: getPublicKey(phone), displayName: 'Work phone', isConnected: true },
    ]);
  });

  it('updates the name and the last-seen time on a later connection', async () => {
    const host = await startTestHost();
    const { keyPair } = await host.pairPhone();
    await host.jumpTime(3_600_000);
    await host.connectPhone({ keyPair, displayName: 'Renamed' });
    const [{ displayName, approvedAt, lastSeenAt }] = host.state.devices;
    expect(displayName).toBe('Renamed');
    expect(Date.parse(lastSeenAt) - Date.parse(approvedAt)).toBeGreaterThanOrEqual(3_600_000);
  });
});

describe('revocation', () => {
  it('ends the session, and injects none of the queued input', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    const { spy, resumeCalls } = suspendCalls(desktop, 'focusWindow');
    phone.sendMessage({ t: 'text', s: 'first' });
    phone.sendMessage({ t: 'text', s: 'second' });
    await host.waitUntil('the input is running', () => spy.mock.calls.length > 0);

    const revoking = host.companion.revokeDevice(getPublicKey(phone));
    expect(host.state.session).toBeNull();
    resumeCalls();
    await revoking;
    await host.waitForClose(phone);

    expect(phone.messages.at(-1)).toEqual({ t: 'authentication', result: 'revoked' });
    expect(desktop.inputLog).toEqual([]);
    await host.waitForClosedCapture();
  });

  it('stops a session that is still starting', async () => {
    const host = await startTestHost();
    const phone = await host.pairPhone();
    const { spy, resumeCalls } = suspendCalls(host.desktop, 'listWindows');
    phone.sendMessage(host.createStartMessage());
    await host.waitUntil('the start is running', () => spy.mock.calls.length > 0);
    await host.companion.revokeDevice(getPublicKey(phone));
    resumeCalls();
    await host.waitForClose(phone);
    expect(host.companion.listHistory()).toEqual([]);
  });

  it('takes effect when saving fails, and is saved once the store works again', async () => {
    const { host, phone } = await startStreamingHost();
    const { keyPair } = phone;
    host.secretStore.writeError = new Error('The keychain is locked');

    await expect(host.companion.revokeDevice(getPublicKey(phone))).rejects.toThrow('Cannot save');
    expect(host.state.session).toBeNull();
    expect(host.state.storageFailure).toContain('The keychain is locked');
    expect(await getAuthenticationResult(host, { keyPair })).toBe('revoked');

    host.secretStore.writeError = null;
    await host.jumpTime(10_000);
    expect(host.state.storageFailure).toBeNull();
    const restartedHost = await startTestHost({ secretStore: host.secretStore });
    expect(await getAuthenticationResult(restartedHost, { keyPair })).toBe('revoked');
  });

  it('fails the next handshake when the phone requests it', async () => {
    const host = await startTestHost();
    const phone = await host.pairPhone();
    expect(await host.sendRequest(phone, { t: 'device.revoke' })).toMatchObject({ t: 'ok' });
    expect(await getAuthenticationResult(host, { keyPair: phone.keyPair })).toBe('revoked');
  });

  it('leaves the session of another device running', async () => {
    const host = await startTestHost();
    const [phone, otherPhone] = [await host.pairPhone(), await host.pairPhone()];
    await host.startSession(phone);
    await host.companion.revokeDevice(getPublicKey(otherPhone));
    expect(host.state.session.status).toBe('streaming');
  });

  it('is cleared by a new code and a new approval', async () => {
    const host = await startTestHost();
    const phone = await host.pairPhone();
    const { keyPair } = phone;
    await host.companion.revokeDevice(getPublicKey(phone));

    const nonce = host.createNonce();
    expect(await getAuthenticationResult(host, { keyPair, nonce })).toBe('pending');
    expect(host.state.devices).toEqual([]);
    await host.companion.approveDevice(host.state.approval.approvalId);
    expect(await getAuthenticationResult(host, { keyPair })).toBe('accepted');
    expect(host.state.devices).toHaveLength(1);
  });
});

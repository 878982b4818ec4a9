import { encodeBase64, encodeMessage, parsePairingOffer } from '@remote-mac/protocol';
import { describe, expect, it } from 'vitest';

import { openWebSocket, prepareHandshake } from '../../../../dev/fakes/companion/protocol-phone';
import { createKeyPair, getPublicKey, startTestHost, suspendCalls } from '../../test/test-host';

const listResults = (phone) => phone.listMessages('authentication').map(({ result }) => result);

async function startApproval() {
  const host = await startTestHost();
  const nonce = host.createNonce();
  const phone = await host.connectPhone({ nonce });
  return { host, nonce, phone, approvalId: host.state.approval.approvalId };
}

function expectNoTrust(host) {
  expect(host.state.devices).toEqual([]);
  expect(host.secretStore.entries.has('devices')).toBe(false);
}

describe('offer', () => {
  it('names the address, the port and the key that the handshake proves', async () => {
    const host = await startTestHost();
    host.companion.createOffer();
    const { port } = host.companion;
    const { hostPublicKey } = await prepareHandshake(port, createKeyPair(), new Uint8Array());

    expect(parsePairingOffer(host.state.offer.code, host.clock.getEpochMs()).offer).toMatchObject({
      hostName: 'Studio Mac',
      addresses: ['192.168.1.24'],
      port,
      hostPublicKey: encodeBase64(hostPublicKey),
      expiresAt: host.clock.getEpochMs() / 1000 + 120,
    });
  });

  it('is not created when the host has public addresses only', async () => {
    const host = await startTestHost({ listAddresses: () => ['203.0.113.7'] });
    host.companion.createOffer();
    expect(host.state).toMatchObject({ offer: { type: 'noNetwork' }, blocker: null });
  });

  it('expires after 120 s', async () => {
    const host = await startTestHost();
    const nonce = host.createNonce();
    await host.jumpTime(119_999);
    expect(host.state.offer.type).toBe('valid');
    await host.jumpTime(1);
    expect(host.state).toMatchObject({ offer: { type: 'expired' }, blocker: null });
    expect(listResults(await host.connectPhone({ nonce }))).toEqual(['expired']);
  });

  it.each([
    ['cancelled', (host) => host.companion.cancelOffer()],
    ['replaced', (host) => host.companion.createOffer()],
  ])('is refused once it is %s', async (_name, invalidateOffer) => {
    const host = await startTestHost();
    const nonce = host.createNonce();
    invalidateOffer(host);
    expect(listResults(await host.connectPhone({ nonce }))).toEqual(['expired']);
  });

  it.each(['', 'A'.repeat(22), 'é'.repeat(22)])('survives the wrong nonce "%s"', async (nonce) => {
    const host = await startTestHost();
    host.createNonce();
    expect(listResults(await host.connectPhone({ nonce }))).toEqual(['expired']);
    expect(host.state.offer.type).toBe('valid');
  });

  it('survives a connection that fails before message 3', async () => {
    const host = await startTestHost();
    const nonce = host.createNonce();
    const hello = encodeMessage({ t: 'hello', deviceId: 'a', nonce });
    (await prepareHandshake(host.companion.port, createKeyPair(), hello)).socket.terminate();
    expect(listResults(await host.connectPhone({ nonce }))).toEqual(['pending']);
  });
});

describe('approval', () => {
  it('shows the name, model and address, and saves nothing yet', async () => {
    const { host } = await startApproval();
    expect(host.state.approval).toMatchObject({
      displayName: 'Work phone',
      model: 'Pixel 10',
      address: '127.0.0.1',
    });
    expectNoTrust(host);
  });

  it('saves trust before it tells the phone', async () => {
    const { host, phone, approvalId } = await startApproval();
    const { resumeCalls } = suspendCalls(host.secretStore, 'writeEntry');
    const approving = host.companion.approveDevice(approvalId);
    await host.connectPhone();
    expect(listResults(phone)).toEqual(['pending']);

    resumeCalls();
    await approving;
    await host.waitForMessage(phone, 'host.status');
    expect(listResults(phone)).toEqual(['pending', 'accepted']);
    expect(host.secretStore.entries.get('devices')).toContain(getPublicKey(phone));
  });

  it('saves no trust when the owner rejects', async () => {
    const { host, phone, approvalId } = await startApproval();
    host.companion.rejectDevice(approvalId);
    await host.waitForClose(phone);
    expect(listResults(phone)).toEqual(['pending', 'rejected']);
    expectNoTrust(host);
  });

  it('counts 60 s without a reply as a rejection', async () => {
    const { host, phone, approvalId } = await startApproval();
    await host.jumpTime(60_000);
    await host.companion.approveDevice(approvalId);
    await host.waitForClose(phone);
    expect(listResults(phone)).toEqual(['pending', 'timedOut']);
    expectNoTrust(host);
  });

  it('saves no trust when the phone abandons it', async () => {
    const { host, phone, approvalId } = await startApproval();
    phone.socket.close();
    await host.waitUntil('the approval closes', () => host.state.approval === null);
    await host.companion.approveDevice(approvalId);
    expect(host.state.pairingOutcome.result).toBe('abandoned');
    expectNoTrust(host);
  });

  it('ignores an approval that was meant for an earlier phone', async () => {
    const { host, approvalId } = await startApproval();
    host.companion.rejectDevice(approvalId);
    await host.connectPhone({ nonce: host.createNonce() });
    await host.companion.approveDevice(approvalId);
    expectNoTrust(host);
  });

  it('rejects the phone when trust cannot be saved, and does not save it later', async () => {
    const { host, phone, approvalId } = await startApproval();
    host.secretStore.writeError = new Error('The keychain is locked');
    await expect(host.companion.approveDevice(approvalId)).rejects.toThrow('keychain is locked');
    await host.waitForClose(phone);
    host.secretStore.writeError = null;
    await host.jumpTime(10_000);

    expect(listResults(phone)).toEqual(['pending', 'rejected']);
    expect(host.secretStore.entries.get('devices')).toBe('{"version":1,"value":[]}');
  });

  it('reduces a name with HTML, newlines and bidirectional overrides to one line', async () => {
    const host = await startTestHost();
    const displayName = `<b>Ann</b>\n\u202egnp.exe\u0007${'x'.repeat(100)}`;
    await host.connectPhone({ nonce: host.createNonce(), displayName });
    expect(host.state.approval.displayName).toBe(`<b>Ann</b> gnp.exe${'x'.repeat(46)}`);
  });
});

describe('steps out of order, replayed or concurrent', () => {
  it('closes a connection that sends a request before it is approved', async () => {
    const { host, phone } = await startApproval();
    phone.sendMessage({ t: 'list' });
    await host.waitForClose(phone);
    expect(phone.listMessages('windows')).toEqual([]);
    expect(host.state.approval).toBeNull();
  });

  it('asks for no approval when a recorded handshake is replayed', async () => {
    const host = await startTestHost();
    const hello = encodeMessage({ t: 'hello', deviceId: 'a', nonce: host.createNonce() });
    const recording = await prepareHandshake(host.companion.port, createKeyPair(), hello);
    const socket = await openWebSocket(host.companion.port);
    socket.send(recording.message1);
    socket.send(recording.message3);
    await host.waitUntil('the socket closes', () => socket.readyState === socket.CLOSED);
    expect(host.state).toMatchObject({ approval: null, offer: { type: 'valid' } });
  });

  it('refuses a nonce that another phone has paired with', async () => {
    const { host, nonce, approvalId } = await startApproval();
    await host.companion.approveDevice(approvalId);
    expect(listResults(await host.connectPhone({ nonce }))).toEqual(['expired']);
  });

  it('refuses the nonce of a rejected phone', async () => {
    const { host, nonce, phone, approvalId } = await startApproval();
    host.companion.rejectDevice(approvalId);
    const retry = await host.connectPhone({ nonce, keyPair: phone.keyPair });
    expect(listResults(retry)).toEqual(['expired']);
  });

  it('asks once when two phones present one nonce at once', async () => {
    const host = await startTestHost();
    const nonce = host.createNonce();
    const phones = await Promise.all([host.connectPhone({ nonce }), host.connectPhone({ nonce })]);
    await host.companion.approveDevice(host.state.approval.approvalId);

    expect(phones.map((phone) => listResults(phone)[0]).sort()).toEqual(['busy', 'pending']);
    expect(host.state.devices).toHaveLength(1);
  });

  it('keeps a new offer valid while another phone is waiting', async () => {
    const { host } = await startApproval();
    const secondPhone = await host.connectPhone({ nonce: host.createNonce() });
    expect(listResults(secondPhone)).toEqual(['busy']);
    expect(host.state.offer.type).toBe('valid');
  });

  it('asks once when one phone arrives on two connections', async () => {
    const { host, nonce, phone, approvalId } = await startApproval();
    const secondConnection = await host.connectPhone({ nonce, keyPair: phone.keyPair });
    phone.socket.close();
    await host.waitForClose(phone);
    await host.companion.approveDevice(approvalId);
    await host.waitForMessage(secondConnection, 'host.status');
    expect(listResults(secondConnection)).toEqual(['pending', 'accepted']);
  });

  it('accepts the second connection of a phone that was approved meanwhile', async () => {
    const { host, nonce, phone, approvalId } = await startApproval();
    await host.companion.approveDevice(approvalId);
    const lateConnection = await host.connectPhone({ nonce, keyPair: phone.keyPair });
    expect(listResults(lateConnection)).toEqual(['accepted']);
  });

  it('does not let a revoked phone return with its old nonce', async () => {
    const { host, nonce, phone, approvalId } = await startApproval();
    await host.companion.approveDevice(approvalId);
    await host.companion.revokeDevice(getPublicKey(phone));
    const retry = await host.connectPhone({ nonce, keyPair: phone.keyPair });
    expect(listResults(retry)).toEqual(['revoked']);
  });
});

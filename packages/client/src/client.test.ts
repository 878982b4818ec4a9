import { describe, expect, it } from 'vitest';

import {
  createPairedClient,
  createUnpairedClient,
} from '../../../dev/fakes/client/scripted-client';
import { SCRIPTED_HOST_ADDRESS } from '../../../dev/fakes/client/scripted-host';
import { openClient, resetClientStorage } from './client';

describe('storage', () => {
  it('opens the records of format version 1', async () => {
    const { services } = await createUnpairedClient();
    const key = 'AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxwdHh8=';
    services.appStorage.items.set('install-marker', '{"formatVersion":1,"value":true}');
    services.appStorage.items.set(
      'settings',
      '{"formatVersion":1,"value":{"displayName":"Couch","defaultLayout":"readable","shouldResizeWindow":false,"showLatency":false,"diagnosticsEnabled":false,"biometricLockEnabled":true,"pointerMode":"trackpad","hasSeenGestureGuide":true}}',
    );
    services.secureStorage.items.set(
      'identity',
      `{"formatVersion":1,"value":{"deviceId":"k3Fz9","privateKey":"${key}"}}`,
    );
    services.secureStorage.items.set('host-index', '{"formatVersion":1,"value":["h1"]}');
    services.secureStorage.items.set(
      'host.h1',
      `{"formatVersion":1,"value":{"id":"h1","nickname":"Desk","hostName":"Studio","platform":"macos","addresses":["studio.local"],"customAddresses":[],"lastAddress":"studio.local","port":4800,"hostPublicKey":"${key}","pairedAt":"2027-01-04T10:00:00.000Z","lastConnectedAt":null,"lastWindow":{"windowId":4,"bundleId":"a.b","appName":"B","view":{"layoutMode":"fitHeight","zoom":2}},"isRevoked":true}}`,
    );

    const client = await openClient(services);

    expect(client.settings.state).toMatchObject({ displayName: 'Couch', pointerMode: 'trackpad' });
    expect(client.hosts.state.hosts).toMatchObject([
      { nickname: 'Desk', status: 'revoked', lastWindow: { view: { zoom: 2 } } },
    ]);
  });

  it('keeps the identity and hosts across a restart', async () => {
    const { services } = await createPairedClient();
    const identity = services.secureStorage.items.get('identity');
    const client = await openClient(services);
    expect(services.secureStorage.items.get('identity')).toBe(identity);
    expect(client.hosts.state.hosts).toMatchObject([{ id: 'host-1', status: 'unknown' }]);
  });

  it('clears a keychain that outlived an uninstall', async () => {
    const { services } = await createPairedClient();
    const identity = services.secureStorage.items.get('identity');
    services.appStorage.items.clear();
    await openClient(services);
    expect([...services.secureStorage.items.keys()]).toEqual(['identity']);
    expect(services.secureStorage.items.get('identity')).not.toBe(identity);
  });

  it.each([
    ['missingKey', 'identity', null],
    ['corrupt', 'identity', '{"formatVersion":1,"val'],
    ['corrupt', 'host.host-1', null],
    ['newerVersion', 'host-index', '{"formatVersion":2,"value":{}}'],
  ])('reports %s and writes nothing when %s is %j', async (reason, key, value) => {
    const { services } = await createPairedClient();
    if (value === null) services.secureStorage.items.delete(key);
    else services.secureStorage.items.set(key, value);
    const itemsBefore = new Map(services.secureStorage.items);

    await expect(openClient(services)).rejects.toMatchObject({ name: 'StorageError', reason });
    expect(services.secureStorage.items).toEqual(itemsBefore);
  });

  it('reports a locked keychain', async () => {
    const { services } = await createPairedClient();
    services.secureStorage.readError = new Error('locked');
    await expect(openClient(services)).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('opens unpaired after a reset, and keeps a diagnostics opt-out', async () => {
    const { services, client } = await createPairedClient();
    await client.settings.updateSettings({ diagnosticsEnabled: false });
    services.secureStorage.items.set('identity', 'corrupt');
    await resetClientStorage(services);
    const reopenedClient = await openClient(services);
    expect(reopenedClient.hosts.state.hosts).toEqual([]);
    expect(reopenedClient.settings.state.diagnosticsEnabled).toBe(false);
  });
});

describe('settings', () => {
  it('enables diagnostics by default', async () => {
    const { services } = await createUnpairedClient();
    expect(services.diagnostics.isEnabled).toBe(true);
  });

  it('keeps both of two simultaneous changes', async () => {
    const { services, client } = await createUnpairedClient();
    await Promise.all([
      client.settings.updateSettings({ showLatency: false }),
      client.settings.updateSettings({ displayName: ' Couch ' }),
    ]);
    expect((await openClient(services)).settings.state).toMatchObject({
      showLatency: false,
      displayName: 'Couch',
    });
  });

  it('leaves a setting unchanged when the save fails', async () => {
    const { services, client } = await createUnpairedClient();
    services.appStorage.writeError = new Error('full');
    await expect(client.settings.updateSettings({ showLatency: false })).rejects.toThrow(
      'Cannot write',
    );
    expect(client.settings.state.showLatency).toBe(true);
  });
});

describe('hosts', () => {
  it('stores a typed address without its spaces and capitals', async () => {
    const { client } = await createPairedClient();
    await client.hosts.addCustomAddress('host-1', ' Studio.Tail1234.TS.net ');
    expect(client.hosts.getHost('host-1').customAddresses).toEqual(['studio.tail1234.ts.net']);
  });

  it('refuses a public address', async () => {
    const { client } = await createPairedClient();
    await expect(client.hosts.addCustomAddress('host-1', '203.0.113.9')).rejects.toMatchObject({
      reason: 'invalidAddress',
    });
  });

  it('refuses an empty nickname', async () => {
    const { client } = await createPairedClient();
    await expect(client.hosts.renameHost('host-1', '  ')).rejects.toMatchObject({
      reason: 'emptyName',
    });
  });

  it('asks a reachable host to revoke the phone on removal', async () => {
    const { client, clock, host } = await createPairedClient();
    await client.removeHost('host-1');
    await clock.advanceTime(0);
    expect(host.listMessages('device.revoke')).toHaveLength(1);
  });

  it('removes an unreachable host', async () => {
    const { client, services, network } = await createPairedClient();
    network.endpoints.set(SCRIPTED_HOST_ADDRESS, 'silent');
    await client.removeHost('host-1');
    expect((await openClient(services)).hosts.state.hosts).toEqual([]);
  });

  it('remembers a revocation found by a probe, also while the host is offline', async () => {
    const { client, services, host, network, clock } = await createPairedClient();
    host.authenticationResult = 'revoked';
    await client.probeHosts();
    network.endpoints.clear();
    await client.probeHosts();
    await clock.advanceTime(0);
    expect((await openClient(services)).hosts.getHost('host-1').status).toBe('revoked');
  });
});

import { describe, expect, it } from 'vitest';

import {
  createConnectedClient,
  createPairedClient,
  type ScriptedClient,
} from '../../../../dev/fakes/client/scripted-client';
import {
  SCRIPTED_HOST_ADDRESS as LAN_ADDRESS,
  ScriptedHost,
} from '../../../../dev/fakes/client/scripted-host';

const VPN_ADDRESS = '100.88.12.7';

async function connectAndWait({ client, clock }: ScriptedClient, durationMs: number) {
  const controller = client.connectToHost('host-1');
  await clock.advanceTime(durationMs);
  return controller;
}

describe('address race', () => {
  it('dials only the last good address when it answers', async () => {
    const setup = await createPairedClient([VPN_ADDRESS, LAN_ADDRESS]);
    await connectAndWait(setup, 1000);
    expect(setup.network.dialledAddresses).toEqual([LAN_ADDRESS]);
  });

  it('does not wait for a silent address to time out', async () => {
    const setup = await createPairedClient([LAN_ADDRESS, VPN_ADDRESS]);
    setup.network.endpoints.set(LAN_ADDRESS, 'silent').set(VPN_ADDRESS, setup.host);
    const controller = await connectAndWait(setup, 150);
    expect(controller.state.connection).toEqual({ type: 'connected', address: VPN_ADDRESS });
  });

  it('never sends message 3 to a host with another key', async () => {
    const setup = await createPairedClient();
    const otherHost = new ScriptedHost(setup.clock);
    setup.network.endpoints.set(LAN_ADDRESS, otherHost);
    const controller = await connectAndWait(setup, 10_000);
    expect(controller.state.connection).toEqual({ type: 'failed', reason: 'identityChanged' });
    expect(otherHost.hellos).toEqual([]);
  });

  it('connects without a warning when another companion has the old address', async () => {
    const setup = await createPairedClient([LAN_ADDRESS, 'studio.local']);
    setup.network.endpoints
      .set(LAN_ADDRESS, new ScriptedHost(setup.clock))
      .set('192.168.1.80', setup.host);
    setup.network.names.set('studio.local', ['192.168.1.80']);
    await connectAndWait(setup, 1000);
    expect(setup.client.hosts.getHost('host-1')).toMatchObject({
      status: 'online',
      lastAddress: 'studio.local',
    });
  });

  it('connects through the stored VPN address when name resolution fails', async () => {
    const setup = await createPairedClient([LAN_ADDRESS, 'studio.local', VPN_ADDRESS]);
    setup.network.endpoints.delete(LAN_ADDRESS);
    setup.network.endpoints.set(VPN_ADDRESS, setup.host);
    const controller = await connectAndWait(setup, 1000);
    expect(controller.state.connection).toEqual({ type: 'connected', address: VPN_ADDRESS });
  });

  it('does not dial the public results of a name', async () => {
    const setup = await createPairedClient([LAN_ADDRESS, 'studio.example.ts.net']);
    setup.network.endpoints.clear();
    setup.network.names.set('studio.example.ts.net', ['203.0.113.9', '127.0.0.1']);
    await connectAndWait(setup, 1000);
    expect(setup.network.dialledAddresses).toEqual([LAN_ADDRESS]);
  });

  it('stores the private addresses that the host reports', async () => {
    const setup = await createPairedClient();
    setup.host.addresses = [LAN_ADDRESS, '203.0.113.9', VPN_ADDRESS];
    await connectAndWait(setup, 0);
    expect(setup.client.hosts.getHost('host-1').addresses).toEqual([LAN_ADDRESS, VPN_ADDRESS]);
  });

  it('stops dialling a custom address that the user removed', async () => {
    const setup = await createPairedClient();
    setup.network.endpoints.delete(LAN_ADDRESS);
    setup.network.endpoints.set(VPN_ADDRESS, setup.host);
    await setup.client.hosts.addCustomAddress('host-1', VPN_ADDRESS);
    await setup.client.probeHosts();
    await setup.client.hosts.removeCustomAddress('host-1', VPN_ADDRESS);
    setup.network.dialledAddresses.length = 0;

    await setup.client.probeHosts();

    expect(setup.network.dialledAddresses).toEqual([LAN_ADDRESS]);
  });

  it('reports a silent host as unreachable after 5 s', async () => {
    const setup = await createPairedClient();
    setup.network.endpoints.set(LAN_ADDRESS, 'silent');
    const controller = await connectAndWait(setup, 5000);
    expect(controller.state.connection).toEqual({ type: 'failed', reason: 'unreachable' });
  });

  it('connects off Wi-Fi, where a VPN can be invisible', async () => {
    const setup = await createPairedClient();
    setup.services.networkStatus.changeNetwork(false);
    expect((await connectAndWait(setup, 0)).state.connection.type).toBe('connected');
  });

  it('blames the network when an attempt fails off Wi-Fi', async () => {
    const setup = await createPairedClient();
    setup.services.networkStatus.changeNetwork(false);
    setup.network.endpoints.clear();
    expect((await connectAndWait(setup, 0)).state.connection).toEqual({
      type: 'failed',
      reason: 'noNetwork',
    });
  });
});

describe('reconnection', () => {
  it('retries after 1, 2 and 4 s, then fails', async () => {
    const { controller, network, services, clock } = await createConnectedClient();
    network.endpoints.clear();
    services.networkStatus.changeNetwork();

    for (const [index, delayMs] of [1000, 2000, 4000].entries()) {
      await clock.advanceTime(delayMs - 1);
      expect(controller.state.connection).toEqual({
        type: 'reconnecting',
        attempt: index + 1,
        maxAttemptCount: 3,
      });
      await clock.advanceTime(1);
    }
    expect(controller.state.connection).toEqual({ type: 'failed', reason: 'unreachable' });
  });

  it('treats 5 s of silence as a network change', async () => {
    const { controller, network, clock } = await createConnectedClient();
    network.endpoints.set(LAN_ADDRESS, 'silent');
    await clock.advanceTime(5500);
    expect(controller.state.connection.type).toBe('reconnecting');
  });

  it('recovers by itself when the host does', async () => {
    const setup = await createPairedClient();
    setup.network.endpoints.clear();
    const controller = await connectAndWait(setup, 60_000);
    setup.network.endpoints.set(LAN_ADDRESS, setup.host);
    await setup.clock.advanceTime(3000);
    expect(controller.windows.state.items).toHaveLength(1);
  });

  it('does not retry after a revocation', async () => {
    const { controller, host, clock } = await createConnectedClient();
    host.sendAuthentication('revoked');
    await clock.advanceTime(60_000);
    expect(controller.state.connection).toEqual({ type: 'failed', reason: 'revoked' });
    expect(host.hellos).toHaveLength(1);
  });

  it('leaves no timer after closing', async () => {
    const { controller, clock } = await createConnectedClient();
    controller.close();
    await clock.advanceTime(0);
    expect(clock.pendingTimerCount).toBe(0);
  });
});

import { expect, it, vi } from 'vitest';

import {
  createPairedClient,
  createUnpairedClient,
  type ScriptedClient,
} from '../../../../dev/fakes/client/scripted-client';
import { SCRIPTED_HOST_ADDRESS, ScriptedHost } from '../../../../dev/fakes/client/scripted-host';

async function scanCode({ client, clock, host }: ScriptedClient, code = host.createCode()) {
  const pairing = client.createPairing();
  pairing.submitCode(code);
  await clock.advanceTime(0);
  return pairing;
}

async function startPendingPairing() {
  const setup = await createUnpairedClient();
  setup.host.authenticationResult = 'pending';
  return { ...setup, pairing: await scanCode(setup) };
}

it('saves nothing while approval is pending', async () => {
  const { pairing, client } = await startPendingPairing();
  expect(pairing.state.step).toMatchObject({
    type: 'awaitingApproval',
    address: SCRIPTED_HOST_ADDRESS,
  });
  expect(client.hosts.state.hosts).toEqual([]);
});

it('saves the host on approval', async () => {
  const { pairing, client, host, clock } = await startPendingPairing();
  await clock.advanceTime(59_000);
  host.sendAuthentication('accepted');
  await clock.advanceTime(0);
  expect(pairing.state.step).toEqual({ type: 'paired', hostId: 'host-1', nickname: 'MacBook Pro' });
  expect(client.hosts.state.hosts).toHaveLength(1);
});

it.each(['rejected', 'timedOut', 'busy', 'expired'] as const)(
  'saves nothing when the result is %s',
  async (result) => {
    const { pairing, client, host, clock } = await startPendingPairing();
    host.sendAuthentication(result);
    await clock.advanceTime(0);
    expect(pairing.state.step).toEqual({ type: 'failed', reason: result });
    expect(client.hosts.state.hosts).toEqual([]);
  },
);

it('times out when the host never decides', async () => {
  const { pairing, clock } = await startPendingPairing();
  await clock.advanceTime(62_000);
  expect(pairing.state.step).toEqual({ type: 'failed', reason: 'timedOut' });
});

it('ignores an approval that arrives after cancelling', async () => {
  const { pairing, client, host, clock } = await startPendingPairing();
  pairing.reset();
  host.sendAuthentication('accepted');
  await clock.advanceTime(0);
  expect(client.hosts.state.hosts).toEqual([]);
});

it('keeps scanning when it is cancelled while the host is being saved', async () => {
  const setup = await createUnpairedClient();
  const pairing = setup.client.createPairing();
  vi.spyOn(setup.services.secureStorage, 'setItem').mockImplementationOnce(async () =>
    pairing.reset(),
  );
  pairing.submitCode(setup.host.createCode());
  await setup.clock.advanceTime(0);
  expect(pairing.state.step).toEqual({ type: 'scanning' });
});

it('ignores repeated scans of one code', async () => {
  const { pairing, host, clock } = await startPendingPairing();
  pairing.submitCode(host.createCode());
  await clock.advanceTime(0);
  expect(host.hellos).toHaveLength(1);
});

it('dials nothing for a public address', async () => {
  const setup = await createUnpairedClient();
  await scanCode(setup, setup.host.createCode({ addresses: ['203.0.113.9'] }));
  expect(setup.network.dialledAddresses).toEqual([]);
});

it('reports the reason of a failure to diagnostics', async () => {
  const setup = await createUnpairedClient();
  await scanCode(setup, 'https://example.com');
  expect(setup.services.diagnostics.events).toEqual([
    { event: 'pairing_failed', props: { reason: 'notOurCode' } },
  ]);
});

it('presents the nonce once when the host answers on two addresses', async () => {
  const setup = await createUnpairedClient();
  setup.network.endpoints.set('100.88.12.7', setup.host);
  await scanCode(
    setup,
    setup.host.createCode({ addresses: [SCRIPTED_HOST_ADDRESS, '100.88.12.7'] }),
  );
  await setup.clock.advanceTime(1000);
  expect(setup.host.hellos).toMatchObject([{ nonce: 'nonce-1' }]);
});

it('keeps retrying while the Local Network prompt is open', async () => {
  const setup = await createUnpairedClient();
  setup.network.endpoints.set(SCRIPTED_HOST_ADDRESS, 'localNetworkDenied');
  setup.services.appState.setState('inactive');
  const pairing = await scanCode(setup);
  await setup.clock.advanceTime(20_000);

  setup.network.endpoints.set(SCRIPTED_HOST_ADDRESS, setup.host);
  setup.services.appState.setState('active');
  await setup.clock.advanceTime(1000);

  expect(pairing.state.step.type).toBe('paired');
});

it('names a denied Local Network permission', async () => {
  const setup = await createUnpairedClient();
  setup.network.endpoints.set(SCRIPTED_HOST_ADDRESS, 'localNetworkDenied');
  const pairing = await scanCode(setup);
  await setup.clock.advanceTime(5000);
  expect(pairing.state.step).toEqual({ type: 'failed', reason: 'localNetworkDenied' });
});

it('reports a failed save', async () => {
  const setup = await createUnpairedClient();
  setup.services.secureStorage.writeError = new Error('full');
  expect((await scanCode(setup)).state.step).toEqual({ type: 'failed', reason: 'saveFailed' });
});

it('updates a known host and keeps its nickname', async () => {
  const setup = await createPairedClient();
  await setup.client.hosts.renameHost('host-1', 'Desk');
  await scanCode(setup, setup.host.createCode({ port: 4900 }));
  expect(setup.client.hosts.state.hosts).toMatchObject([{ nickname: 'Desk', port: 4900 }]);
});

it('dials a known host that has a new key only after confirmation', async () => {
  const setup = await createPairedClient();
  const reinstalledHost = new ScriptedHost(setup.clock);
  setup.network.endpoints.set(SCRIPTED_HOST_ADDRESS, reinstalledHost);
  const pairing = await scanCode(setup, reinstalledHost.createCode());
  expect(setup.network.dialledAddresses).toEqual([]);

  pairing.confirmNewKey();
  await setup.clock.advanceTime(0);

  expect(pairing.state.step.type).toBe('paired');
});

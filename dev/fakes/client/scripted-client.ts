// The real client, a scripted host and a fake clock, at each stage from unpaired to streaming.
import { openClient, type Client, type HostController, type Session } from '@remote-mac/client';
import type { RunningWindow } from '@remote-mac/protocol';

import { FakeClock } from '../fake-clock';
import { createFakeClientServices, type FakeClientServices } from './fake-client-services';
import { MemoryNetwork } from './memory-network';
import { PHONE_SCREEN, RecordingSink } from './recording-sink';
import { createRunningWindow, SCRIPTED_HOST_ADDRESS, ScriptedHost } from './scripted-host';

export interface ScriptedClient {
  clock: FakeClock;
  network: MemoryNetwork;
  host: ScriptedHost;
  services: FakeClientServices;
  client: Client;
}

export interface ConnectedClient extends ScriptedClient {
  controller: HostController;
}

export interface StreamingClient extends ConnectedClient {
  session: Session;
  sink: RecordingSink;
}

export async function createUnpairedClient(): Promise<ScriptedClient> {
  const clock = new FakeClock();
  const network = new MemoryNetwork();
  const host = new ScriptedHost(clock);
  network.endpoints.set(SCRIPTED_HOST_ADDRESS, host);
  const services = createFakeClientServices(clock, network);
  return { clock, network, host, services, client: await openClient(services) };
}

/** The host's id is `host-1`. */
export async function createPairedClient(
  addresses: string[] = [SCRIPTED_HOST_ADDRESS],
): Promise<ScriptedClient> {
  const setup = await createUnpairedClient();
  setup.host.addresses = addresses;
  setup.client.createPairing().submitCode(setup.host.createCode());
  await setup.clock.advanceTime(0);
  setup.network.dialledAddresses.length = 0;
  setup.host.hellos.length = 0;
  return setup;
}

export async function createConnectedClient(addresses?: string[]): Promise<ConnectedClient> {
  const setup = await createPairedClient(addresses);
  const controller = setup.client.connectToHost('host-1');
  await setup.clock.advanceTime(0);
  return { ...setup, controller };
}

export async function startScriptedSession(
  setup: ConnectedClient,
  window: RunningWindow,
): Promise<StreamingClient> {
  const sink = new RecordingSink();
  const session = setup.controller.startSession(window);
  session.attachDisplay({ ...PHONE_SCREEN, sink });
  await setup.clock.advanceTime(0);
  return { ...setup, session, sink };
}

export async function createStreamingClient(
  window: RunningWindow = createRunningWindow(),
): Promise<StreamingClient> {
  const setup = await createConnectedClient();
  setup.host.setWindows([window]);
  await setup.clock.advanceTime(0);
  return startScriptedSession(setup, window);
}

// The phone's real client under Node, for tests and benchmarks against a real companion.
import {
  openClient,
  type Client,
  type HostController,
  type PhoneDisplay,
  type Session,
} from '@remote-mac/client';
import { systemClock, type RunningWindow } from '@remote-mac/protocol';

import {
  createFakeClientServices,
  type FakeClientServices,
} from '../fakes/client/fake-client-services';
import { PHONE_SCREEN, RecordingSink } from '../fakes/client/recording-sink';
import { waitUntil } from '../fakes/wait-until';
import { LoopbackNetwork } from './node-network';
import { approvePendingDevice, createPairingCode, type PairingCommands } from './owner-actions';

export interface NodeClient {
  client: Client;
  services: FakeClientServices;
  network: LoopbackNetwork;
}

export interface PairedNodeClient extends NodeClient {
  hostId: string;
}

export async function openNodeClient(): Promise<NodeClient> {
  const network = new LoopbackNetwork();
  const services = createFakeClientServices(systemClock, network);
  return { client: await openClient(services), services, network };
}

/** Pairs with a scanned `code`. `approveRequest` plays the desktop's owner. */
export async function pairWithCode(
  nodeClient: NodeClient,
  code: string,
  approveRequest: () => Promise<void>,
): Promise<PairedNodeClient> {
  const pairing = nodeClient.client.createPairing();
  pairing.submitCode(code);
  await waitUntil('the host answers', () => pairing.state.step.type !== 'connecting');
  if (pairing.state.step.type === 'awaitingApproval') await approveRequest();
  await waitUntil('the host decides', () => pairing.state.step.type !== 'awaitingApproval');
  const { step } = pairing.state;
  if (step.type !== 'paired') throw new Error(`Pairing ended with ${JSON.stringify(step)}`);
  return { ...nodeClient, hostId: step.hostId };
}

/** Pairs `nodeClient`, or a new one, with `companion`. */
export async function pairNodeClient(
  companion: PairingCommands,
  nodeClient?: NodeClient,
): Promise<PairedNodeClient> {
  const code = await createPairingCode(companion);
  return pairWithCode(nodeClient ?? (await openNodeClient()), code, () =>
    approvePendingDevice(companion),
  );
}

/** Resolves once the window list has arrived. The caller closes the controller. */
export async function connectNodeClient({
  client,
  hostId,
}: PairedNodeClient): Promise<HostController> {
  const controller = client.connectToHost(hostId);
  await waitUntil('the window list arrives', () => controller.windows.state.items);
  return controller;
}

/** Resolves at the first frame of the first matching window. */
export async function streamWindow(
  controller: HostController,
  isTarget: (window: RunningWindow) => boolean,
  display: Partial<PhoneDisplay> = {},
): Promise<Session> {
  const window = await waitUntil('the window is listed', () =>
    controller.windows.state.items?.find(isTarget),
  );
  const session = controller.startSession(window);
  session.attachDisplay({ ...PHONE_SCREEN, sink: new RecordingSink(), ...display });
  await waitUntil('the session starts', () => session.state.status.type !== 'connecting');
  if (session.state.status.type !== 'streaming') {
    throw new Error(`Session has the status ${JSON.stringify(session.state.status)}`);
  }
  return session;
}

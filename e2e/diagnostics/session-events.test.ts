import { openClient } from '@remote-mac/client';
import { systemClock } from '@remote-mac/protocol';
import { expect, it, onTestFinished } from 'vitest';

import { createFakeClientServices } from '../../dev/fakes/client/fake-client-services';
import { startTestCompanion } from '../../dev/fakes/companion/start-test-companion';
import { connectNodeClient, pairNodeClient, streamWindow } from '../../dev/node-client/node-client';
import { LoopbackNetwork } from '../../dev/node-client/node-network';
import { createHttpDiagnostics, startListener } from './phone-fixtures';

const TYPED_TEXT = 'confidential-typed-text';
const COPIED_TEXT = 'confidential-copied-text';

/** The real client and sender against the real companion: a failed pairing, a session and a crash. */
async function runSession({ diagnosticsEnabled }) {
  const listener = await startListener();
  const { companion, close } = await startTestCompanion();
  onTestFinished(close);
  const network = new LoopbackNetwork();
  const diagnostics = createHttpDiagnostics(listener.url);
  const services = { ...createFakeClientServices(systemClock, network), diagnostics };
  const client = await openClient(services);
  if (!diagnosticsEnabled) await client.settings.updateSettings({ diagnosticsEnabled });

  client.createPairing().submitCode('http://192.168.1.99/not-our-code');
  const controller = await connectNodeClient(
    await pairNodeClient(companion, { client, services, network }),
  );
  onTestFinished(() => controller.close());
  const session = await streamWindow(controller, (window) => window.appName === 'Editor');
  session.sendInput({ t: 'text', s: TYPED_TEXT });
  await session.sendClipboard(COPIED_TEXT);
  const { items } = await session.listMenuItems();
  await session.runMenuItem(items.find((item) => item.title === 'Select All').id);
  const { title } = session.state.window;
  controller.endSession();
  diagnostics.reportCrash(new Error(`${title} ${TYPED_TEXT}`));
  await diagnostics.waitUntilIdle();

  return { listener, title, secureItems: [...services.secureStorage.items.values()] };
}

it('sends each event by default, without a title, text, address or device id', async () => {
  const { listener, title, secureItems } = await runSession({ diagnosticsEnabled: true });

  const batches = listener.bodies.map((body) => JSON.parse(body));
  expect(batches.flatMap((batch) => batch.events.map(({ event }) => event))).toEqual([
    'pairing_failed',
    'session_started',
    'session_ended',
    'crash',
  ]);
  const privateValues = [
    title,
    TYPED_TEXT,
    COPIED_TEXT,
    'Editor',
    'Select All',
    'Studio Mac',
    '192.168.',
    '127.0.',
  ];
  for (const value of privateValues) expect(listener.bodies.join()).not.toContain(value);
  expect(secureItems.join()).not.toContain(batches[0].distinctId);
});

it('opens no connection to the endpoint with diagnostics off', async () => {
  const { listener } = await runSession({ diagnosticsEnabled: false });

  expect(listener.connectionCount).toBe(0);
});

import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDirectory } from '../../apps/companion/test/temporary-directory';
import { connectNodeClient, openNodeClient, pairWithCode } from '../../dev/node-client/node-client';
import { assignPorts } from '../../dev/ports';
import { ResourceStack } from '../../dev/resource-stack';
import { startDevCompanion } from '../../dev/start-dev-companion';

it('keeps a pairing across a restart', async () => {
  const dataDirectory = await createTemporaryDirectory();
  const resources = new ResourceStack();
  onTestFinished(() => resources.close());
  async function startAndFetchCode() {
    const options = { desktop: 'fake', paired: true, lan: false, port: 0, dataDirectory };
    const ports = await assignPorts(0, false);
    const { devApiUrl } = await startDevCompanion(options, ports, resources, () => {});
    const headers = { origin: `http://127.0.0.1:${ports.preview}` };
    return (await fetch(`${devApiUrl}/preapproved-code`, { method: 'POST', headers })).text();
  }

  const phone = await pairWithCode(
    await openNodeClient(),
    await startAndFetchCode(),
    async () => {},
  );
  await resources.close();

  const secondOffer = JSON.parse(await startAndFetchCode());
  // The code names the new port. Using it up lifts the suspension of other phones.
  await pairWithCode(await openNodeClient(), JSON.stringify(secondOffer), async () => {});
  phone.network.selectPort = () => secondOffer.port;
  const controller = await connectNodeClient(phone);
  onTestFinished(() => controller.close());
  expect(controller.windows.state.items.map((window) => window.appName)).toContain('Editor');
});

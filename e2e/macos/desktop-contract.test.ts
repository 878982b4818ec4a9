import { systemClock } from '@remote-mac/protocol';
import { afterAll, beforeAll, describe, it } from 'vitest';

import { startTestMacProcess } from '../../dev/fakes/macos/start-test-mac';
import { H264Decoder } from '../../dev/node-client/h264-decoder';
import { listContractChecks } from '../desktop-contract/desktop-contract';
import { createTextEditFixture } from './text-edit-fixture';

describe('MacDesktop over real pipes that split and merge packets', () => {
  let mac: Awaited<ReturnType<typeof startTestMacProcess>>;
  beforeAll(async () => {
    mac = await startTestMacProcess(systemClock, ['--chunk-bytes=509']);
  });
  afterAll(() => mac.close());

  for (const { name, run } of listContractChecks(() => new H264Decoder())) {
    it(name, () => run(createTextEditFixture(mac.context, mac.desktop)));
  }
});

// A companion on the real X11 backend, in a process that a test can kill. The argument is a directory
// for its stores. It prints a pairing code, and approves the first phone.
import { join } from 'node:path';

import { pino } from 'pino';

import { openLinuxDesktop } from '../../../apps/companion/src/linux/open-linux-desktop';
import { FileStore } from '../../../apps/companion/src/storage/file-store';
import { startTestCompanion } from '../../../dev/fakes/companion/start-test-companion';
import { waitUntil } from '../../../dev/fakes/wait-until';

const dataDirectory = process.argv[2] ?? '';
const desktop = await openLinuxDesktop({
  environment: process.env,
  logger: pino({ level: 'silent' }),
});
const secretStore = new FileStore(join(dataDirectory, 'secrets'));
const { companion } = await startTestCompanion({ desktop, secretStore, dataDirectory });

companion.createOffer();
const { offer } = companion.getState();
console.log(offer.type === 'valid' ? offer.code : offer.type);
const approval = await waitUntil(
  'a phone asks for approval',
  () => companion.getState().approval,
  60_000,
);
await companion.approveDevice(approval.approvalId);

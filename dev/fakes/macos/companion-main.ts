// The counterpart of main-macos.ts for a machine without a keychain or a private network.
import path from 'node:path';

import { runMacCompanion } from '../../../apps/companion/src/macos/run-mac-companion';
import { FileStore } from '../../../apps/companion/src/storage/file-store';

const [dataDirectory = '', port = '0'] = process.argv.slice(2);

await runMacCompanion({
  resourceDirectory: import.meta.dirname,
  secretStore: new FileStore(path.join(dataDirectory, 'secrets')),
  dataDirectory,
  listAddresses: () => ['192.168.1.24'],
  listenHost: '127.0.0.1',
  port: Number(port),
});

// The Swift app in ../macos starts this file, once `npm run mac` has bundled it.
import { DEFAULT_PORT, getDataDirectory } from './defaults';
import { runMacCompanion } from './macos/run-mac-companion';
import { listAddresses } from './network/list-addresses';
import { KeyringSecretStore } from './storage/keyring-secret-store';

await runMacCompanion({
  resourceDirectory: import.meta.dirname,
  secretStore: new KeyringSecretStore(),
  dataDirectory: getDataDirectory(),
  listAddresses,
  port: DEFAULT_PORT,
});

import type { ClientServices } from './client-services';
import type { HostStore } from './hosts/host-store';
import type { SettingsStore } from './settings/settings-store';
import type { PhoneIdentity } from './storage/identity';

/** What the client's parts share. */
export interface ClientContext {
  services: ClientServices;
  identity: PhoneIdentity;
  settings: SettingsStore;
  hosts: HostStore;
}

// Everything that the client stores.
import { base64KeySchema } from '@remote-mac/protocol';
import { z } from 'zod';

import type { ClientServices } from '../client-services';
import { storedHostSchema, type StoredHost } from '../hosts/host';
import { settingsSchema, type Settings } from '../settings/settings';
import { StoredRecord } from './stored-record';

const identitySchema = z.object({ deviceId: z.string().min(1), privateKey: base64KeySchema });

export interface Records {
  installMarker: StoredRecord<true>;
  settings: StoredRecord<Settings>;
  identity: StoredRecord<z.infer<typeof identitySchema>>;
  /** Host ids. Each host has its own record, because some iOS releases refuse values above 2 KB. */
  hostIndex: StoredRecord<string[]>;
  getHostRecord(hostId: string): StoredRecord<StoredHost>;
}

export function createRecords({ appStorage, secureStorage }: ClientServices): Records {
  return {
    installMarker: new StoredRecord(appStorage, 'install-marker', z.literal(true)),
    settings: new StoredRecord(appStorage, 'settings', settingsSchema),
    identity: new StoredRecord(secureStorage, 'identity', identitySchema),
    hostIndex: new StoredRecord(secureStorage, 'host-index', z.array(z.string())),
    getHostRecord: (hostId) => new StoredRecord(secureStorage, `host.${hostId}`, storedHostSchema),
  };
}

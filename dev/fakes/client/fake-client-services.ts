import type { ClientServices, HostNetwork } from '@remote-mac/client';
import type { Clock } from '@remote-mac/protocol';

import { FakeDiagnostics } from '../fake-diagnostics';
import { MemoryStorage } from '../memory-storage';
import { nodeCryptoProvider } from '../node-crypto-provider';
import { FakeAppState, FakeNetworkStatus } from './fake-device-state';

export interface FakeClientServices extends ClientServices {
  networkStatus: FakeNetworkStatus;
  appState: FakeAppState;
  secureStorage: MemoryStorage;
  appStorage: MemoryStorage;
  diagnostics: FakeDiagnostics;
}

export function createFakeClientServices(clock: Clock, network: HostNetwork): FakeClientServices {
  return {
    clock,
    network,
    cryptoProvider: nodeCryptoProvider,
    networkStatus: new FakeNetworkStatus(),
    appState: new FakeAppState(),
    secureStorage: new MemoryStorage(),
    appStorage: new MemoryStorage(),
    diagnostics: new FakeDiagnostics(),
    device: { defaultName: 'Test phone', model: 'iPhone 17 Pro' },
  };
}

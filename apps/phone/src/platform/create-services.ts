import { HttpDiagnostics } from '@remote-mac/client';
import { createCryptoProvider, systemClock } from '@remote-mac/protocol';
import Constants from 'expo-constants';
import { deviceName, modelName } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';

import { appStorage } from '../../modules/app-storage';
import { hostNetwork } from '../../modules/host-socket';
import { setSnapshotProtection } from '../../modules/snapshot-protection';
import { createVideoDecoder } from '../../modules/video-decoder';
import type { Services } from '../services';
import { appState } from './app-state';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { confirmAction } from './confirm-action';
import { playHaptic } from './haptics';
import { createNetworkStatus } from './network-status';
import { secureStorage } from './secure-storage';

const KEEP_AWAKE_TAG = 'session';

export function createServices(): Services & { diagnostics: HttpDiagnostics } {
  const clock = systemClock;
  const cryptoProvider = createCryptoProvider(QuickCrypto);
  const appVersion = Constants.expoConfig?.version ?? '0.0.0';
  const diagnosticsUrl: unknown = Constants.expoConfig?.extra?.diagnosticsUrl;
  const diagnostics = new HttpDiagnostics({
    endpointUrl: typeof diagnosticsUrl === 'string' ? diagnosticsUrl : null,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion,
    appStorage,
    cryptoProvider,
    clock,
  });

  return {
    appVersion,
    clock,
    cryptoProvider,
    diagnostics,
    device: describeDevice(),
    network: hostNetwork,
    networkStatus: createNetworkStatus(),
    appState,
    secureStorage,
    appStorage,
    camera,
    clipboard,
    biometrics,
    confirmAction,
    createVideoDecoder: (listener) => createVideoDecoder(listener, clock),
    openSystemSettings: () => Linking.openSettings(),
    playHaptic: (kind) => logRejection(playHaptic(kind)),
    setKeepAwake: (shouldKeepAwake) => logRejection(setKeepAwake(shouldKeepAwake)),
    setSnapshotProtection: (isEnabled) => logRejection(setSnapshotProtection(isEnabled)),
  };
}

function describeDevice(): Services['device'] {
  const model = modelName ?? 'Phone';
  // Since iOS 16 an app sees only "iPhone" or "iPad" as the device's name.
  return { defaultName: Platform.OS === 'ios' ? model : (deviceName ?? model), model };
}

function setKeepAwake(shouldKeepAwake: boolean): Promise<void> {
  return shouldKeepAwake
    ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
    : deactivateKeepAwake(KEEP_AWAKE_TAG);
}

/** For effects that the user cannot act on, and that fail while Android has no activity. */
function logRejection(effect: Promise<void>): void {
  effect.catch((error: unknown) => console.warn(error));
}

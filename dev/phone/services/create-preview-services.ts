import type { KeyValueStorage } from '@remote-mac/client';
import { systemClock } from '@remote-mac/protocol';

import { version } from '../../../apps/phone/package.json';
import type { Clipboard, Services } from '../../../apps/phone/src/services';
import { FakeAppState, FakeNetworkStatus } from '../../fakes/client/fake-device-state';
import { FakeDiagnostics } from '../../fakes/fake-diagnostics';
import {
  STORAGE_PREFIXES,
  type PreviewControls,
  type PreviewOptions,
  type PreviewRecord,
} from '../preview-api';
import { BrowserNetwork } from './browser-network';
import { nobleCryptoProvider } from './noble-crypto-provider';
import { createPreviewCamera } from './preview-camera';
import { WebCodecsDecoder } from './web-codecs-decoder';

const DEFAULT_OPTIONS: PreviewOptions = {
  cameraPermission: 'granted',
  hasCamera: true,
  visibleCode: null,
  biometricResult: 'succeeded',
  isLocalNetworkDenied: false,
  hasSystemBars: false,
};

export function createPreviewServices(initialOptions: Partial<PreviewOptions>) {
  const options = { ...DEFAULT_OPTIONS, ...initialOptions };
  const appState = new FakeAppState();
  const networkStatus = new FakeNetworkStatus();
  const diagnostics = new FakeDiagnostics();
  const record: PreviewRecord = {
    haptics: [],
    dialledAddresses: [],
    diagnosticsEvents: diagnostics.events,
    clipboard: { type: 'empty' },
    decodedFrameCount: 0,
    isKeptAwake: false,
    isSnapshotProtected: false,
    hasOpenedSystemSettings: false,
  };

  document.addEventListener('visibilitychange', () =>
    appState.setState(document.hidden ? 'background' : 'active'),
  );

  const services: Services = {
    appVersion: version,
    device: { defaultName: 'iPhone 17 Pro', model: 'Browser preview' },
    clock: systemClock,
    cryptoProvider: nobleCryptoProvider,
    network: new BrowserNetwork(networkStatus, options, record),
    networkStatus,
    appState,
    diagnostics,
    secureStorage: createLocalStorage(STORAGE_PREFIXES.secureStorage),
    appStorage: createLocalStorage(STORAGE_PREFIXES.appStorage),
    camera: createPreviewCamera(options),
    clipboard: createClipboard(record),
    biometrics: {
      getMethodName: async () => 'Face ID',
      authenticateUser: async () => options.biometricResult,
    },
    createVideoDecoder: (listener) =>
      new WebCodecsDecoder(listener, () => (record.decodedFrameCount += 1)),
    playHaptic: (kind) => record.haptics.push(kind),
    setKeepAwake: (shouldKeepAwake) => (record.isKeptAwake = shouldKeepAwake),
    setSnapshotProtection: (isEnabled) => (record.isSnapshotProtected = isEnabled),
    confirmAction: async ({ title, message }) => confirm(`${title}\n\n${message}`),
    async openSystemSettings() {
      record.hasOpenedSystemSettings = true;
    },
  };
  const controls: PreviewControls = {
    options,
    record,
    setAppState: (state) => appState.setState(state),
    setHasLocalNetwork: (hasLocalNetwork) => networkStatus.changeNetwork(hasLocalNetwork),
  };
  return { services, controls };
}

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}

/** The phone's own clipboard, apart from that of the desktop on which the browser runs. */
function createClipboard(record: PreviewRecord): Clipboard {
  return {
    readContent: async () => record.clipboard,
    async writeText(text) {
      record.clipboard = { type: 'text', text };
    },
  };
}

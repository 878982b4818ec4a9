// How browser tests set up, control and observe the preview's stand-in phone.
import type { AppState } from '@remote-mac/client';

/** Read on each use, so a test can change a field at any time. */
export interface PreviewOptions {
  cameraPermission: 'undetermined' | 'granted' | 'denied';
  hasCamera: boolean;
  /** The text of the QR code in front of the camera. */
  visibleCode: string | null;
  biometricResult: 'succeeded' | 'failed' | 'unavailable';
  isLocalNetworkDenied: boolean;
  /** Draws a status bar and a home indicator, and reports their insets. Read once. */
  hasSystemBars: boolean;
}

export type PreviewClipboard = { type: 'text'; text: string } | { type: 'empty' | 'notText' };

/** What the app has asked of the phone. */
export interface PreviewRecord {
  haptics: string[];
  dialledAddresses: string[];
  diagnosticsEvents: { event: string; props: object }[];
  clipboard: PreviewClipboard;
  decodedFrameCount: number;
  isKeptAwake: boolean;
  isSnapshotProtected: boolean;
  hasOpenedSystemSettings: boolean;
}

export interface PreviewControls {
  options: PreviewOptions;
  record: PreviewRecord;
  setAppState(state: AppState): void;
  /** Reports a network change. Without a local network, open sockets drop and new ones fail. */
  setHasLocalNetwork(hasLocalNetwork: boolean): void;
}

/** The prefixes of the two stores' keys in localStorage. */
export const STORAGE_PREFIXES = { secureStorage: 'secure:', appStorage: 'app:' } as const;

declare global {
  interface Window {
    initialPreviewOptions?: Partial<PreviewOptions>;
    preview: PreviewControls;
  }
}

import type { ClientServices, VideoSink } from '@remote-mac/client';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Everything that the app needs from the phone. `src/platform` holds the real implementations. */
export interface Services extends ClientServices {
  appVersion: string;
  createVideoDecoder(listener: VideoDecoderListener): VideoDecoder;
  camera: Camera;
  clipboard: Clipboard;
  biometrics: Biometrics;
  playHaptic(kind: HapticKind): void;
  setKeepAwake(shouldKeepAwake: boolean): void;
  /** While enabled, the app switcher's snapshot does not show the app's content. */
  setSnapshotProtection(isEnabled: boolean): void;
  /** Shows the platform's confirmation dialog. Resolves with true when the user confirms. */
  confirmAction(request: ConfirmationRequest): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface VideoDecoder extends VideoSink {
  /** This decoder's surface. It stretches the picture to its own bounds and ignores touches. */
  readonly View: ComponentType<{ style?: StyleProp<ViewStyle> }>;
  release(): void;
}

export interface VideoDecoderListener {
  /** The decoder lost its state or its surface, and drops frames until a keyframe. */
  onKeyframeNeeded(): void;
}

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface ScannerProps {
  isActive: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan(text: string): void;
  /** The device has no back camera, or the camera failed. */
  onUnavailable(): void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  readonly Scanner: ComponentType<ScannerProps>;
}

export type ClipboardContent = { type: 'text'; text: string } | { type: 'empty' | 'notText' };

export interface Clipboard {
  readContent(): Promise<ClipboardContent>;
  writeText(text: string): Promise<void>;
}

export interface Biometrics {
  /** The method as the platform names it ("Face ID"), or null when none is enrolled. */
  getMethodName(): Promise<string | null>;
  /** `unavailable`: the device has no passcode, so nothing can be checked. */
  authenticateUser(reason: string): Promise<'succeeded' | 'failed' | 'unavailable'>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive: boolean;
}

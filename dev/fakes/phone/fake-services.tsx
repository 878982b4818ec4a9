import type { VideoFrame } from '@remote-mac/protocol';
import { View } from 'react-native';

import type {
  Biometrics,
  Camera,
  CameraPermission,
  Clipboard,
  ClipboardContent,
  ConfirmationRequest,
  HapticKind,
  ScannerProps,
  Services,
  VideoDecoder,
  VideoDecoderListener,
} from '../../../apps/phone/src/services';
import { FakeAppState, FakeNetworkStatus } from '../client/fake-device-state';
import { MemoryNetwork } from '../client/memory-network';
import { PHONE_DECODER_LIMITS } from '../client/recording-sink';
import { FakeClock } from '../fake-clock';
import { FakeDiagnostics } from '../fake-diagnostics';
import { MemoryStorage } from '../memory-storage';
import { nodeCryptoProvider } from '../node-crypto-provider';

/** Tests fire `scan` and `unavailable` events on the view with the test id `scanner`. */
class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  promptAnswer: CameraPermission = 'granted';
  readonly Scanner = (props: ScannerProps) => <View testID="scanner" {...props} />;

  getPermission(): CameraPermission {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    this.permission = this.promptAnswer;
    return this.permission;
  }
}

class FakeClipboard implements Clipboard {
  content: ClipboardContent = { type: 'empty' };

  async readContent(): Promise<ClipboardContent> {
    return this.content;
  }

  async writeText(text: string): Promise<void> {
    this.content = { type: 'text', text };
  }
}

class FakeBiometrics implements Biometrics {
  methodName: string | null = 'Face ID';
  result: Awaited<ReturnType<Biometrics['authenticateUser']>> = 'succeeded';

  async getMethodName(): Promise<string | null> {
    return this.methodName;
  }

  async authenticateUser() {
    return this.result;
  }
}

class FakeVideoDecoder implements VideoDecoder {
  readonly limits = PHONE_DECODER_LIMITS;
  readonly frames: VideoFrame[] = [];
  readonly View: VideoDecoder['View'] = ({ style }) => <View testID="video-view" style={style} />;
  isReleased = false;

  constructor(readonly listener: VideoDecoderListener) {}

  enqueueFrame(frame: VideoFrame): void {
    this.frames.push(frame);
  }

  release(): void {
    this.isReleased = true;
  }
}

/** Services for component tests. They record what the app asks of them. */
class FakeServices implements Services {
  readonly appVersion = '1.0.0';
  readonly device = { defaultName: 'Test phone', model: 'iPhone 17 Pro' };
  readonly clock = new FakeClock();
  readonly cryptoProvider = nodeCryptoProvider;
  readonly network = new MemoryNetwork();
  readonly networkStatus = new FakeNetworkStatus();
  readonly appState = new FakeAppState();
  readonly secureStorage = new MemoryStorage();
  readonly appStorage = new MemoryStorage();
  readonly diagnostics = new FakeDiagnostics();
  readonly camera = new FakeCamera();
  readonly clipboard = new FakeClipboard();
  readonly biometrics = new FakeBiometrics();

  readonly decoders: FakeVideoDecoder[] = [];
  readonly haptics: HapticKind[] = [];
  readonly confirmationRequests: ConfirmationRequest[] = [];
  /** The user's answer to every confirmation dialog. */
  shouldConfirm = true;
  isKeptAwake = false;
  isSnapshotProtected = false;
  hasOpenedSystemSettings = false;

  createVideoDecoder = (listener: VideoDecoderListener) => {
    const decoder = new FakeVideoDecoder(listener);
    this.decoders.push(decoder);
    return decoder;
  };

  playHaptic = (kind: HapticKind) => {
    this.haptics.push(kind);
  };

  setKeepAwake = (shouldKeepAwake: boolean) => {
    this.isKeptAwake = shouldKeepAwake;
  };

  setSnapshotProtection = (isEnabled: boolean) => {
    this.isSnapshotProtected = isEnabled;
  };

  confirmAction = async (request: ConfirmationRequest) => {
    this.confirmationRequests.push(request);
    return this.shouldConfirm;
  };

  openSystemSettings = async () => {
    this.hasOpenedSystemSettings = true;
  };
}

export function createFakeServices(): FakeServices {
  return new FakeServices();
}

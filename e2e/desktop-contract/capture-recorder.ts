import type {
  CaptureStopReason,
  Desktop,
  EncodedFrame,
  EncodeRequest,
  ResolutionLimit,
  WindowCapture,
} from '../../apps/companion/src/desktop/desktop';
import { PHONE_DECODER_LIMITS } from '../../dev/fakes/client/recording-sink';
import { waitUntil } from '../../dev/fakes/wait-until';

const TARGET_BYTES = 200_000;

export function createResolutionLimit(pixelsPerPoint: number): ResolutionLimit {
  return {
    pixelsPerPoint,
    decoderLimits: PHONE_DECODER_LIMITS,
  };
}

/** Drives a capture as the pacer does: it encodes an update only after a reported change. */
export class CaptureRecorder {
  private constructor(
    readonly capture: WindowCapture,
    readonly state: { hasChanged: boolean; stopReason: CaptureStopReason | null },
    private readonly onFrame: (frame: EncodedFrame) => void,
  ) {}

  static async open(
    desktop: Desktop,
    windowId: number,
    onFrame: (frame: EncodedFrame) => void = () => undefined,
  ) {
    const state: CaptureRecorder['state'] = { hasChanged: false, stopReason: null };
    const capture = await desktop.openCapture(windowId, createResolutionLimit(1), {
      onContentChanged: () => (state.hasChanged = true),
      onStopped: (reason) => (state.stopReason = reason),
    });
    return new CaptureRecorder(capture, state, onFrame);
  }

  async encodeFrame(request: Partial<EncodeRequest> = {}): Promise<EncodedFrame | null> {
    const defaults = { targetBytes: TARGET_BYTES, purpose: 'update', isKeyframe: false } as const;
    const frame = await this.capture.encodeFrame({ ...defaults, ...request });
    if (frame) this.onFrame(frame);
    return frame;
  }

  /** Null when no change was reported, or the change gave no frame. */
  async encodeChange(): Promise<EncodedFrame | null> {
    if (!this.state.hasChanged) return null;
    this.state.hasChanged = false;
    return this.encodeFrame();
  }

  waitForFrame(
    description = 'a frame arrives',
    isExpected: (frame: EncodedFrame) => boolean = () => true,
  ) {
    return waitUntil(description, async () => {
      const frame = await this.encodeChange();
      return frame && isExpected(frame) ? frame : null;
    });
  }

  waitForStop(): Promise<CaptureStopReason> {
    return waitUntil('the capture stops', () => this.state.stopReason);
  }
}

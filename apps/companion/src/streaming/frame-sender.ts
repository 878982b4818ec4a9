import {
  encodeVideoFrame,
  type CancelTimer,
  type Clock,
  type SecureLink,
  type Size,
} from '@remote-mac/protocol';

import type { EncodedFrame, EncodeRequest, WindowCapture } from '../desktop/desktop';
import { FramePacer } from './frame-pacer';
import { LatencyReporter } from './latency-reporter';

/** The longest that the phone waits for a keyframe, the first frame included. */
export const KEYFRAME_TIMEOUT_MS = 5000;

interface FrameSenderOptions {
  windowId: number;
  capture: WindowCapture;
  link: SecureLink;
  clock: Clock;
  /** Returns the geometry generation of a frame that shows a window of `windowSize`. */
  assignGeneration(windowSize: Size): number;
  onLatency(latencyMs: number): void;
  onError(error: unknown): void;
}

/** Sends the frames of one open capture over one link. */
export class FrameSender {
  private readonly pacer: FramePacer;
  private readonly latencyReporter: LatencyReporter;
  private unacknowledgedKeyframeCount = 0;
  private cancelKeyframeTimeout: CancelTimer | null = null;
  private isStopped = false;

  constructor(private readonly options: FrameSenderOptions) {
    const { clock, link, onLatency, onError } = options;
    this.pacer = new FramePacer({
      clock,
      getLinkEstimate: () => link.getEstimate(),
      sendFrame: (request) => this.sendFrame(request),
      onError,
    });
    this.latencyReporter = new LatencyReporter({
      clock,
      getRoundTripMs: () => link.roundTripMs,
      onLatency,
    });
    this.startKeyframeTimeout();
  }

  requestUpdate(): void {
    this.pacer.requestUpdate();
  }

  requestKeyframe(): void {
    // Acknowledgements and requests share one ordered socket, so the phone sent this request before
    // it had the keyframe in flight. Answering it too would start a keyframe loop on a slow link.
    if (this.unacknowledgedKeyframeCount === 0) this.pacer.requestKeyframe();
  }

  stop(): void {
    this.isStopped = true;
    this.pacer.stop();
    this.latencyReporter.stop();
    this.cancelKeyframeTimeout?.();
  }

  private async sendFrame(request: EncodeRequest): Promise<EncodedFrame | null> {
    const { windowId, capture, link, clock } = this.options;
    const capturedAtMs = clock.getMonotonicMs();
    if (request.isKeyframe) this.startKeyframeTimeout();
    const frame = await capture.encodeFrame(request);
    if (!frame || this.isStopped) return null;

    const { isKeyframe, geometry, data } = frame;
    if (isKeyframe) {
      this.unacknowledgedKeyframeCount += 1;
      this.cancelKeyframeTimeout?.();
      this.cancelKeyframeTimeout = null;
    }
    const geometryGeneration = this.options.assignGeneration(geometry.windowSize);
    const payload = encodeVideoFrame({ windowId, isKeyframe, geometryGeneration, geometry, data });
    link.sendMessage('video', payload, () => {
      if (this.isStopped) return;
      if (isKeyframe) this.unacknowledgedKeyframeCount -= 1;
      if (request.purpose === 'update') {
        this.latencyReporter.recordFrame(clock.getMonotonicMs() - capturedAtMs);
      }
      this.pacer.scheduleFrame();
    });
    return frame;
  }

  private startKeyframeTimeout(): void {
    this.cancelKeyframeTimeout ??= this.options.clock.startTimer(KEYFRAME_TIMEOUT_MS, () =>
      this.options.onError(new Error(`Capture gave no keyframe within ${KEYFRAME_TIMEOUT_MS} ms`)),
    );
  }
}

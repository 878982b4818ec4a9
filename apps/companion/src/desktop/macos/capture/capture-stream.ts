import type { CancelTimer, Rect } from '@remote-mac/protocol';

import { runInBackground } from '../../../errors';
import type { EncodedFrame, EncodeRequest } from '../../desktop';
import { DesktopError } from '../../desktop-error';
import { clampNumber } from '../../rects';
import type { BridgeEvent } from '../bridge/messages';
import type { MacContext } from '../mac-context';
import type { CapturePlan } from './capture-plan';
import { rewriteKeyframeSps } from './rewrite-sps';

export const FIRST_FRAME_TIMEOUT_MS = 4_000;
/**
 * Frames are stamped as if they came at this rate, whatever their real spacing. The rate control
 * then gives each one the same share of the bitrate on average, which approximates a byte budget.
 */
const FRAMES_PER_SECOND = 60;
const MIN_BITS_PER_SECOND = 500_000;
const MAX_BITS_PER_SECOND = 80_000_000;
/** Further repeats of a static picture no longer sharpen it visibly. */
export const MAX_REFINEMENT_COUNT = 8;
const DROPPED_FRAME_RETRY_DELAY_MS = 5;
const MAX_CONSECUTIVE_DROP_COUNT = 300;

interface CaptureStreamListener {
  onContentChanged(): void;
  /** `code` is an `SCStreamError.Code`. */
  onStopped(code: number): void;
}

let latestCaptureId = 0;

/** One ScreenCaptureKit stream and its encoder. Its geometry never changes, so no frame is mislabeled. */
export class CaptureStream {
  private readonly captureId = (latestCaptureId += 1);
  private hasNewPicture = false;
  private isKeyframePending = true;
  private frameIndex = 0;
  /** Frames returned for the latest picture: one update, then its refinements. */
  private pictureFrameCount = 0;
  private dropCount = 0;
  private settleStart: ((error?: DesktopError) => void) | null = null;
  private cancelRetry: CancelTimer | null = null;

  constructor(
    private readonly context: MacContext,
    public plan: CapturePlan,
    private readonly listener: CaptureStreamListener,
  ) {}

  /** Resolves once there is a picture. The listener hears only of what happens after that. */
  async start(): Promise<void> {
    const { bridge, clock } = this.context;
    const { source, geometry } = this.plan;
    bridge.on('event', this.handleEvent);
    const firstFrame = new Promise<void>((resolve, reject) => {
      const cancelTimeout = clock.startTimer(FIRST_FRAME_TIMEOUT_MS, () => {
        const message = `Capture gave no frame within ${FIRST_FRAME_TIMEOUT_MS} ms`;
        this.settleStart?.(new DesktopError('CAPTURE_FAILED', message));
      });
      this.settleStart = (error) => {
        this.settleStart = null;
        cancelTimeout();
        return error ? reject(error) : resolve();
      };
    });
    try {
      const params = { captureId: this.captureId, source, pixelSize: geometry.pixelSize };
      await Promise.all([bridge.sendRequest('startCapture', params), firstFrame]);
    } catch (error) {
      this.stop();
      throw error;
    }
  }

  async moveSource(plan: CapturePlan, sourceRect: Rect): Promise<void> {
    await this.context.bridge.sendRequest('moveCapture', { captureId: this.captureId, sourceRect });
    this.plan = plan;
  }

  async encodeFrame(request: EncodeRequest): Promise<EncodedFrame | null> {
    this.isKeyframePending ||= request.isKeyframe;
    const isUpdate = this.hasNewPicture || this.isKeyframePending;
    const isRefinement = request.purpose === 'refine' && this.isRefinable;
    const isRetry = this.dropCount > 0;
    if (!isUpdate && !isRefinement && !isRetry) return null;

    if (isUpdate) this.pictureFrameCount = 0;
    this.hasNewPicture = false;
    this.frameIndex += 1;
    const bitsPerSecond = Math.round(request.targetBytes * 8 * FRAMES_PER_SECOND);
    const { isKeyframe, payload } = await this.context.bridge.sendRequest('encodeFrame', {
      captureId: this.captureId,
      options: {
        frameIndex: this.frameIndex,
        framesPerSecond: FRAMES_PER_SECOND,
        bitsPerSecond: clampNumber(bitsPerSecond, MIN_BITS_PER_SECOND, MAX_BITS_PER_SECOND),
        isKeyframe: this.isKeyframePending,
      },
    });
    if (payload.length === 0) return this.retryDroppedFrame();

    this.dropCount = 0;
    this.isKeyframePending &&= !isKeyframe;
    this.pictureFrameCount += 1;
    return {
      data: isKeyframe ? rewriteKeyframeSps(payload) : payload,
      isKeyframe,
      geometry: this.plan.geometry,
      isRefinable: this.isRefinable,
    };
  }

  stop(): void {
    const { bridge, logger } = this.context;
    bridge.off('event', this.handleEvent);
    this.cancelRetry?.();
    this.settleStart?.(
      new DesktopError('CAPTURE_FAILED', 'Capture stopped before its first frame'),
    );
    const request = bridge.sendRequest('stopCapture', { captureId: this.captureId });
    runInBackground(logger, 'Stopping a capture', request);
  }

  private get isRefinable(): boolean {
    return this.pictureFrameCount <= MAX_REFINEMENT_COUNT;
  }

  /** The rate control drops frames after an overshoot, and a static window sends no other. */
  private retryDroppedFrame(): null {
    this.dropCount += 1;
    if (this.dropCount > MAX_CONSECUTIVE_DROP_COUNT) {
      throw new DesktopError('CAPTURE_FAILED', `The encoder dropped ${this.dropCount} frames`);
    }
    this.cancelRetry?.();
    this.cancelRetry = this.context.clock.startTimer(DROPPED_FRAME_RETRY_DELAY_MS, () =>
      this.listener.onContentChanged(),
    );
    return null;
  }

  private readonly handleEvent = ({ frameAvailable, captureStopped }: BridgeEvent) => {
    if (frameAvailable?.captureId === this.captureId) {
      this.hasNewPicture = true;
      if (this.settleStart) this.settleStart();
      else this.listener.onContentChanged();
    }
    if (captureStopped?.captureId === this.captureId) this.listener.onStopped(captureStopped.code);
  };
}

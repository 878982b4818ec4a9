import type { CancelTimer, Clock, LinkEstimate } from '@remote-mac/protocol';

import type { EncodedFrame, EncodeRequest } from '../desktop/desktop';
import { computeTargetBytes } from './frame-budget';

/** Above 60, so that a 60 Hz source with uneven timing loses no frame. */
const MAX_FRAMES_PER_SECOND = 75;
const MIN_FRAME_INTERVAL_MS = 1000 / MAX_FRAMES_PER_SECOND;
/** An app often paints one change in several steps, and the last must not wait for the rate limit. */
const MAX_BURST_FRAME_COUNT = 4;
/** Encoding starts before the link is idle, by the last frame's encoding time up to this. */
const MAX_ENCODE_LEAD_MS = 10;
/** Content that has not changed for this long is refined. A shorter gap between updates is motion. */
const SETTLE_DELAY_MS = 80;
const KEYFRAME_RETRY_DELAY_MS = 100;

export interface FramePacerOptions {
  clock: Clock;
  getLinkEstimate(): LinkEstimate;
  /** Encodes and sends one frame. Resolves with null when there was nothing to send. */
  sendFrame(request: EncodeRequest): Promise<EncodedFrame | null>;
  onError(error: unknown): void;
}

/**
 * Decides when to encode, and at what size. A frame is encoded only when the link can take it at
 * once, so changes made while the link is busy merge into the next frame and none waits in a queue.
 */
export class FramePacer {
  private hasChanged = false;
  private isKeyframeRequested = true;
  private isRefinable = false;
  private isEncoding = false;
  private isStopped = false;
  private encodeLeadMs = 0;
  private lastUpdateAtMs = -Infinity;
  /** When the frames so far would have ended at `MAX_FRAMES_PER_SECOND`. */
  private rateLimitAtMs = -Infinity;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly options: FramePacerOptions) {}

  requestUpdate(): void {
    this.hasChanged = true;
    this.scheduleFrame();
  }

  requestKeyframe(): void {
    this.isKeyframeRequested = true;
    this.requestUpdate();
  }

  /** Call it whenever the link estimate may have changed. */
  scheduleFrame(): void {
    if (this.isStopped || this.isEncoding) return;
    this.cancelTimer?.();
    if (!this.hasChanged && !this.isRefinable) return;

    const estimate = this.options.getLinkEstimate();
    const delayMs = this.computeDelayMs(estimate);
    if (delayMs > 0) this.startTimer(Math.ceil(delayMs), () => this.scheduleFrame());
    else this.sendNextFrame(estimate).catch(this.options.onError);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  private computeDelayMs({ backlogMs }: LinkEstimate): number {
    const nowMs = this.options.clock.getMonotonicMs();
    const burstMs = (MAX_BURST_FRAME_COUNT - 1) * MIN_FRAME_INTERVAL_MS;
    // Refinement leaves the burst allowance to updates.
    const readyAtMs = this.hasChanged
      ? this.rateLimitAtMs - burstMs
      : Math.max(this.rateLimitAtMs, this.lastUpdateAtMs + SETTLE_DELAY_MS);
    return Math.max(readyAtMs - nowMs, backlogMs - this.encodeLeadMs);
  }

  private async sendNextFrame({ bytesPerMs }: LinkEstimate): Promise<void> {
    const startedAtMs = this.options.clock.getMonotonicMs();
    const purpose = this.hasChanged ? 'update' : 'refine';
    const isKeyframe = this.isKeyframeRequested;
    const isInMotion = startedAtMs - this.lastUpdateAtMs < SETTLE_DELAY_MS;
    const targetBytes = computeTargetBytes({ purpose, isKeyframe, isInMotion, bytesPerMs });
    this.hasChanged = false;

    this.isEncoding = true;
    const frame = await this.options.sendFrame({ purpose, isKeyframe, targetBytes });
    this.isEncoding = false;
    if (this.isStopped) return;

    const encodeMs = this.options.clock.getMonotonicMs() - startedAtMs;
    this.encodeLeadMs = Math.min(encodeMs, MAX_ENCODE_LEAD_MS);
    this.rateLimitAtMs = Math.max(this.rateLimitAtMs, startedAtMs) + MIN_FRAME_INTERVAL_MS;
    if (frame) {
      if (frame.isKeyframe) this.isKeyframeRequested = false;
      if (purpose === 'update') this.lastUpdateAtMs = startedAtMs;
      this.isRefinable = frame.isRefinable;
    } else if (purpose === 'refine') {
      this.isRefinable = false;
    }

    if (this.isKeyframeRequested && !this.hasChanged) {
      this.isRefinable = false;
      this.startTimer(KEYFRAME_RETRY_DELAY_MS, () => this.requestUpdate());
    } else {
      this.scheduleFrame();
    }
  }

  private startTimer(delayMs: number, callback: () => void): void {
    this.cancelTimer = this.options.clock.startTimer(delayMs, callback);
  }
}

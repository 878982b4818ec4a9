import { isDeepStrictEqual } from 'node:util';

import type { CancelTimer } from '@remote-mac/protocol';

import { getErrorCode, logFailure } from '../../../errors';
import type {
  CaptureListener,
  CaptureStopReason,
  EncodedFrame,
  EncodeRequest,
  ResolutionLimit,
  WindowCapture,
} from '../../desktop';
import { DesktopError } from '../../desktop-error';
import { PlatformError } from '../bridge/platform-error';
import type { MacContext } from '../mac-context';
import { findMovedSourceRect, type CapturePlan } from './capture-plan';
import { CaptureStream } from './capture-stream';

/** macOS sends no event when a window moves, resizes, closes or opens a menu. */
const FOLLOW_INTERVAL_MS = 100;
const RETRY_DELAY_MS = 500;
const MAX_CONSECUTIVE_FAILURE_COUNT = 4;
/** `SCStreamError.Code.userStopped`: the owner used the menu bar's sharing indicator. */
const STOPPED_BY_OWNER = -3817;

interface MacCaptureOptions {
  context: MacContext;
  resolutionLimit: ResolutionLimit;
  listener: CaptureListener;
  /** Rejects with `WINDOW_NOT_FOUND` once the window has closed. */
  readPlan(resolutionLimit: ResolutionLimit): Promise<CapturePlan>;
  /** Never rejects. */
  onClosed(): Promise<void>;
}

/** Follows a window. A stream is replaced only once its successor has a picture. */
export class MacCapture implements WindowCapture {
  private resolutionLimit: ResolutionLimit;
  private stream: CaptureStream | null = null;
  /** Consecutive failures. A stream can start and then fail each time, so they are counted apart. */
  private readonly failureCounts = { follow: 0, stream: 0 };
  private isClosed = false;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly options: MacCaptureOptions) {
    this.resolutionLimit = options.resolutionLimit;
  }

  /** Resolves once the first picture is there. */
  async open(attemptCount = MAX_CONSECUTIVE_FAILURE_COUNT): Promise<void> {
    try {
      await this.applyPlan();
      this.scheduleFollow(FOLLOW_INTERVAL_MS);
    } catch (error) {
      // A display that is still waking cannot be captured yet.
      const isTransient = error instanceof PlatformError && error.code === 'CAPTURE_FAILED';
      if (!isTransient || attemptCount <= 1) throw error;
      const { clock } = this.options.context;
      await new Promise<void>((resolve) => clock.startTimer(RETRY_DELAY_MS, resolve));
      await this.open(attemptCount - 1);
    }
  }

  setResolutionLimit(resolutionLimit: ResolutionLimit): void {
    this.resolutionLimit = resolutionLimit;
  }

  async encodeFrame(request: EncodeRequest): Promise<EncodedFrame | null> {
    const { stream } = this;
    if (!stream) return null;
    try {
      const frame = await stream.encodeFrame(request);
      if (frame) this.failureCounts.stream = 0;
      return frame;
    } catch (error) {
      // An encoder does not survive sleep, for example. The next stream has a new one.
      if (stream === this.stream) this.discardStream(error);
      return null;
    }
  }

  async close(): Promise<void> {
    if (this.isClosed) return;
    this.isClosed = true;
    this.cancelTimer?.();
    this.replaceStream(null);
    await this.options.onClosed();
  }

  private scheduleFollow(delayMs: number): void {
    if (this.isClosed) return;
    this.cancelTimer = this.options.context.clock.startTimer(
      delayMs,
      () => void this.followWindow(),
    );
  }

  private async followWindow(): Promise<void> {
    try {
      await this.applyPlan();
      this.failureCounts.follow = 0;
      this.scheduleFollow(FOLLOW_INTERVAL_MS);
    } catch (error) {
      if (getErrorCode(error) === 'WINDOW_NOT_FOUND') return this.stopCapture('windowClosed');
      this.recordFailure('follow', error);
      this.scheduleFollow(RETRY_DELAY_MS);
    }
  }

  private async applyPlan(): Promise<void> {
    const plan = await this.options.readPlan(this.resolutionLimit);
    if (this.isClosed || isDeepStrictEqual(plan, this.stream?.plan)) return;
    const sourceRect = this.stream && findMovedSourceRect(this.stream.plan, plan);
    if (sourceRect) return this.stream?.moveSource(plan, sourceRect);

    const stream: CaptureStream = new CaptureStream(this.options.context, plan, {
      onContentChanged: () => {
        if (stream === this.stream) this.options.listener.onContentChanged();
      },
      onStopped: (code) => this.handleStreamStop(stream, code),
    });
    await stream.start();
    if (this.isClosed) return stream.stop();
    this.replaceStream(stream);
    this.options.listener.onContentChanged();
  }

  private handleStreamStop(stream: CaptureStream, code: number): void {
    if (code === STOPPED_BY_OWNER) {
      this.stopCapture('endedByHost');
    } else if (stream === this.stream) {
      this.discardStream(new DesktopError('CAPTURE_FAILED', `Stream stopped with code ${code}`));
    }
  }

  private discardStream(error: unknown): void {
    this.replaceStream(null);
    this.recordFailure('stream', error);
  }

  private replaceStream(stream: CaptureStream | null): void {
    this.stream?.stop();
    this.stream = stream;
  }

  private recordFailure(stage: 'follow' | 'stream', error: unknown): void {
    if (this.isClosed) return;
    logFailure(this.options.context.logger, 'Capturing a window', error);
    this.failureCounts[stage] += 1;
    if (this.failureCounts[stage] >= MAX_CONSECUTIVE_FAILURE_COUNT)
      this.stopCapture('captureFailed');
  }

  private stopCapture(reason: CaptureStopReason): void {
    if (this.isClosed) return;
    void this.close();
    this.options.listener.onStopped(reason);
  }
}

import { isSameSize, type Clock, type SecureLink, type Size } from '@remote-mac/protocol';
import type { Logger } from 'pino';

import type {
  CaptureStopReason,
  Desktop,
  ResolutionLimit,
  WindowCapture,
} from '../desktop/desktop';
import { DesktopError } from '../desktop/desktop-error';
import { logFailure } from '../errors';
import { FrameSender } from './frame-sender';

interface VideoStreamOptions {
  desktop: Pick<Desktop, 'openCapture'>;
  windowId: number;
  clock: Clock;
  logger: Logger;
  listener: {
    /** Smoothed; after the first frame, then about once a second. */
    onLatency(latencyMs: number): void;
    /** The stream has stopped itself. It can be started again. */
    onStopped(reason: CaptureStopReason): void;
  };
}

/** The state from one `start` to the next `stop`. */
interface Run {
  resolutionLimit: ResolutionLimit;
  hasPicture: boolean;
  /** Null while the capture is opening. */
  output: { capture: WindowCapture; sender: FrameSender } | null;
}

/** The video of one window in one session, across pauses and reconnections. */
export class VideoStream {
  /** Of the latest frame sent. */
  geometryGeneration = 0;
  private windowSize: Size | null = null;
  private run: Run | null = null;
  /** Captures open and close in order, so that a backend never has two for this stream. */
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: VideoStreamOptions) {}

  /** Replaces a running stream, and begins with a keyframe. Rejects with `DesktopError`. */
  start(link: SecureLink, resolutionLimit: ResolutionLimit): Promise<void> {
    void this.stop();
    const run: Run = { resolutionLimit, hasPicture: false, output: null };
    this.run = run;
    return this.enqueueOperation(() => this.openRun(run, link));
  }

  /** No frame or listener call follows. Resolves when the capture is closed, and never rejects. */
  stop(): Promise<void> {
    const { run } = this;
    this.run = null;
    run?.output?.sender.stop();
    return this.enqueueOperation(async () => run?.output?.capture.close()).catch((error: unknown) =>
      logFailure(this.options.logger, 'Closing the capture', error),
    );
  }

  setResolutionLimit(resolutionLimit: ResolutionLimit): void {
    if (!this.run) return;
    this.run.resolutionLimit = resolutionLimit;
    this.run.output?.capture.setResolutionLimit(resolutionLimit);
  }

  requestKeyframe(): void {
    if (this.run?.hasPicture) this.run.output?.sender.requestKeyframe();
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }

  private async openRun(run: Run, link: SecureLink): Promise<void> {
    if (this.run !== run) return;
    const { desktop, windowId, clock, listener } = this.options;
    const initialLimit = run.resolutionLimit;
    const capture = await desktop.openCapture(windowId, initialLimit, {
      onContentChanged() {
        run.hasPicture = true;
        run.output?.sender.requestUpdate();
      },
      onStopped: (reason) => this.abortRun(run, reason),
    });
    if (this.run !== run) return capture.close();

    if (run.resolutionLimit !== initialLimit) capture.setResolutionLimit(run.resolutionLimit);
    const sender = new FrameSender({
      windowId,
      capture,
      link,
      clock,
      assignGeneration: (windowSize) => this.assignGeneration(windowSize),
      onLatency: (latencyMs) => listener.onLatency(latencyMs),
      onError: (error) => this.handleCaptureError(run, error),
    });
    run.output = { capture, sender };
    if (run.hasPicture) sender.requestUpdate();
  }

  private assignGeneration(windowSize: Size): number {
    if (this.windowSize && !isSameSize(windowSize, this.windowSize)) this.geometryGeneration += 1;
    this.windowSize = windowSize;
    return this.geometryGeneration;
  }

  private handleCaptureError(run: Run, error: unknown): void {
    if (this.run !== run) return;
    logFailure(this.options.logger, 'Capture', error);
    const isWindowClosed = error instanceof DesktopError && error.code === 'WINDOW_NOT_FOUND';
    this.abortRun(run, isWindowClosed ? 'windowClosed' : 'captureFailed');
  }

  private abortRun(run: Run, reason: CaptureStopReason): void {
    if (this.run !== run) return;
    void this.stop();
    this.options.listener.onStopped(reason);
  }
}

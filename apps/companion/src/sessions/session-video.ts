import type { Display, SecureLink, SessionEndReason } from '@remote-mac/protocol';

import type { ResolutionLimit } from '../desktop/desktop';
import { getErrorCode, logFailure, runInBackground } from '../errors';
import { VideoStream } from '../streaming/video-stream';
import type { SessionResources } from './session-resources';

interface SessionVideoListener {
  onLatency(latencyMs: number): void;
  onEnded(reason: SessionEndReason): void;
}

/** Sizes one window for the phone's display, and streams it while it has a link. */
export class SessionVideo {
  private readonly stream: VideoStream;
  /** Replaced by each start and stop, so that a superseded start does nothing. */
  private run: { link: SecureLink } | null = null;

  constructor(
    private readonly resources: SessionResources,
    private readonly windowId: number,
    private display: Display,
    private readonly listener: SessionVideoListener,
  ) {
    const { desktop, clock, logger } = resources.context;
    this.stream = new VideoStream({
      desktop,
      windowId,
      clock,
      logger,
      listener: {
        onLatency: (latencyMs) => listener.onLatency(latencyMs),
        onStopped: (reason) => this.handleStop(reason),
      },
    });
  }

  get geometryGeneration(): number {
    return this.stream.geometryGeneration;
  }

  startVideo(link: SecureLink): void {
    if (this.run?.link === link) return;
    this.stopVideo();
    const run = { link };
    this.run = run;
    const starting = this.resources.videoExecutor.add(async () => {
      // Resized first, so that the first frame already fits the phone.
      if (this.run === run) await this.resizeWindow();
      if (this.run === run) await this.stream.start(link, this.getResolutionLimit());
    });
    starting.catch((error: unknown) => {
      if (this.run !== run) return;
      logFailure(this.resources.context.logger, 'Starting the video', error);
      const isWindowClosed = getErrorCode(error) === 'WINDOW_NOT_FOUND';
      this.handleStop(isWindowClosed ? 'windowClosed' : 'captureFailed');
    });
  }

  /** No frame is sent after this call. */
  stopVideo(): void {
    if (!this.run) return;
    this.run = null;
    const stopping = this.stream.stop();
    void this.resources.videoExecutor.add(() => stopping);
  }

  setDisplay(display: Display): void {
    this.display = display;
    if (!this.run) return;
    this.stream.setResolutionLimit(this.getResolutionLimit());
    void this.resizeWindow();
  }

  requestKeyframe(): void {
    this.stream.requestKeyframe();
  }

  private resizeWindow(): Promise<void> {
    const { shouldResizeWindow, viewportSize } = this.display;
    const size = { width: Math.round(viewportSize.width), height: Math.round(viewportSize.height) };
    const target = shouldResizeWindow ? { windowId: this.windowId, size } : null;
    return this.resources.resizer.setTarget(target);
  }

  private getResolutionLimit(): ResolutionLimit {
    const { pixelsPerPoint, decoderLimits } = this.display;
    return { pixelsPerPoint, decoderLimits };
  }

  private handleStop(reason: SessionEndReason): void {
    if (reason !== 'captureFailed') {
      this.listener.onEnded(reason);
      return;
    }
    // A lock or a lost permission can break the capture before it is reported. The new blocker
    // then stops this run, and the session waits instead of ending.
    const { run } = this;
    const { context, hostStatus } = this.resources;
    const checking = hostStatus.refreshDesktopStatus().finally(() => {
      if (run && this.run === run) this.listener.onEnded(reason);
    });
    runInBackground(context.logger, 'Reading the desktop status', checking);
  }
}

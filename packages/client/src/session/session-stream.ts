import {
  hostBlockerSchema,
  SESSION_RESUME_TIMEOUT_MS,
  type CancelTimer,
  type Clock,
  type Display,
  type HostBlocker,
  type HostMessage,
  type VideoFrame,
} from '@remote-mac/protocol';

import type { ConnectionStatus } from '../connection/connection-state';
import type { HostChannel } from '../connection/reconnecting-connection';
import { RequestError, type RequestErrorCode } from '../connection/request-error';
import type { SessionEnd, SessionStatus } from './session-state';

export interface HostCondition {
  connection: ConnectionStatus;
  blocker: HostBlocker | null;
}

export interface SessionStreamOptions {
  channel: HostChannel;
  clock: Clock;
  hostCondition: Readonly<HostCondition>;
  windowId: number;
  isUserSelection: boolean;
  /** Null until the phone has a video area. */
  getDisplay(): Display | null;
  /** A start or resume request is about to be sent. */
  onOpening(): void;
  onStatusChange(status: SessionStatus): void;
}

const REOPEN_DELAY_MS = 500;

const END_REASONS: Partial<Record<RequestErrorCode, SessionEnd>> = {
  WINDOW_NOT_FOUND: 'windowClosed',
  SESSION_NOT_FOUND: 'expired',
  HOST_BUSY: 'hostBusy',
};

/** The lifecycle of a session on the host: start, pause, resume on a new connection, end. */
export class SessionStream {
  /** On the current connection. */
  private phase: 'detached' | 'opening' | 'open' = 'detached';
  private sessionId: string | null = null;
  private lastOpenAttempt: Promise<void> = Promise.resolve();
  private cancelReopenTimer: CancelTimer | null = null;
  private hasRequestedStart = false;
  private hasKeyframe = false;
  private pause: { deadlineEpochMs: number; cancelTimer: CancelTimer } | null = null;
  private end: Extract<SessionStatus, { type: 'ended' }> | null = null;

  constructor(private readonly options: SessionStreamOptions) {}

  get isAttached(): boolean {
    return this.phase !== 'detached' && !this.end;
  }

  /** Call when the host's condition changes, or the display becomes available. */
  synchronizeWithHost(): void {
    if (this.end) return;
    const { connection, blocker } = this.options.hostCondition;
    if (connection.type === 'failed') {
      this.endStream(connection.reason);
      return;
    }
    if (connection.type !== 'connected') this.phase = 'detached';
    // A blocked host still takes a resume, which keeps the session from expiring.
    const canOpen =
      connection.type === 'connected' && !this.pause && (!blocker || this.sessionId !== null);
    const display = this.options.getDisplay();
    if (canOpen && display && this.phase === 'detached')
      this.lastOpenAttempt = this.openStream(display);
    this.reportStatus();
  }

  /** Whether a frame can be decoded: frames of an earlier stream can precede the first keyframe. */
  acceptFrame({ windowId, isKeyframe }: VideoFrame): boolean {
    if (!this.isAttached || windowId !== this.options.windowId) return false;
    if (isKeyframe && !this.hasKeyframe) {
      this.hasKeyframe = true;
      this.reportStatus();
    }
    return this.hasKeyframe;
  }

  async handleSessionEnded({
    sessionId,
    reason,
    deviceName,
  }: Extract<HostMessage, { t: 'session.ended' }>): Promise<void> {
    // The reply that names this session may be one promise callback behind.
    if (this.sessionId === null) await this.lastOpenAttempt;
    if (sessionId === this.sessionId) this.endStream(reason, deviceName);
  }

  pauseStream(): void {
    if (this.end || this.pause) return;
    const { channel, clock } = this.options;
    if (this.sessionId) channel.sendMessage({ t: 'session.pause', sessionId: this.sessionId });
    this.pause = {
      deadlineEpochMs: clock.getEpochMs() + SESSION_RESUME_TIMEOUT_MS,
      cancelTimer: clock.startTimer(SESSION_RESUME_TIMEOUT_MS, () => this.endStream('expired')),
    };
    this.reportStatus();
  }

  unpauseStream(): void {
    if (!this.pause) return;
    // iOS stops timers in the background, so the wall clock decides.
    const isExpired = this.options.clock.getEpochMs() >= this.pause.deadlineEpochMs;
    this.pause.cancelTimer();
    this.pause = null;
    if (isExpired) this.endStream('expired');
  }

  endStream(reason: SessionEnd, deviceName?: string): void {
    if (this.end) return;
    this.end =
      deviceName === undefined ? { type: 'ended', reason } : { type: 'ended', reason, deviceName };
    this.pause?.cancelTimer();
    this.cancelReopenTimer?.();
    this.reportStatus();
  }

  private async openStream(display: Display): Promise<void> {
    const { channel, windowId } = this.options;
    // A retry never preempts another phone.
    const isUserSelection = this.options.isUserSelection && !this.hasRequestedStart;
    this.hasRequestedStart = true;
    this.phase = 'opening';
    this.hasKeyframe = false;
    this.options.onOpening();
    try {
      const reply = await (this.sessionId === null
        ? channel.sendRequest({ t: 'session.start', windowId, isUserSelection, display })
        : channel.sendRequest({ t: 'session.resume', sessionId: this.sessionId, display }));
      this.sessionId = reply.sessionId;
      if (this.phase === 'opening') this.phase = 'open';
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      this.phase = 'detached';
      const isTemporary =
        error.code === 'DISCONNECTED' || hostBlockerSchema.safeParse(error.code).success;
      if (isTemporary) this.scheduleReopen();
      else this.endStream(END_REASONS[error.code] ?? 'captureFailed');
    }
    this.reportStatus();
  }

  /** The condition may have cleared already, in which case no further change is reported. */
  private scheduleReopen(): void {
    if (this.end) return;
    this.cancelReopenTimer?.();
    this.cancelReopenTimer = this.options.clock.startTimer(REOPEN_DELAY_MS, () =>
      this.synchronizeWithHost(),
    );
  }

  private reportStatus(): void {
    this.options.onStatusChange(this.computeStatus());
  }

  private computeStatus(): SessionStatus {
    const { connection, blocker } = this.options.hostCondition;
    if (this.end) return this.end;
    if (this.pause) return { type: 'paused' };
    if (connection.type === 'reconnecting') return { ...connection };
    if (connection.type === 'connected' && blocker) return { type: 'blocked', blocker };
    return { type: this.phase === 'open' && this.hasKeyframe ? 'streaming' : 'connecting' };
  }
}

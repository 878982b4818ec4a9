import type { HostMessage, PhoneMessage, SessionEndReason } from '@remote-mac/protocol';
import PQueue from 'p-queue';

import type { SessionSummary } from '../companion-state';
import { answerRequest, sendErrorReply, type MessageOfType } from '../connections/answer-request';
import type { PhoneConnection } from '../connections/phone-connection';
import type { Context } from '../context';
import { RefusalError } from '../errors';
import type { History } from '../history/history';
import type { HostStatus } from '../host-status';
import type { WindowResizer } from '../windows/window-resizer';
import { Session } from './session';
import { runSessionRequest } from './session-requests';
import type { SessionResources } from './session-resources';

/** Further lifecycle messages are refused with `HOST_BUSY`. */
const MAX_QUEUED_LIFECYCLE_COUNT = 256;

type SessionMessage = Exclude<PhoneMessage, { t: 'list' | 'image.get' | 'device.revoke' }>;
type LifecycleMessage = MessageOfType<
  'session.start' | 'session.resume' | 'session.pause' | 'session.end' | 'display.update'
>;

interface SessionManagerOptions {
  context: Context;
  hostStatus: HostStatus;
  resizer: WindowResizer;
  history: History;
}

/** Holds the host's one session, and decides who may start, resume and end it. */
export class SessionManager {
  private readonly resources: SessionResources;
  private readonly history: History;
  /** A start waits for the desktop, and later lifecycle messages must not overtake it. */
  private readonly lifecycleQueue = new PQueue({ concurrency: 1 });
  private session: Session | null = null;
  /** The connection that held the newest history entry when it was closed. */
  private previousOwner: PhoneConnection | null = null;
  /** Repeated to a phone that was disconnected when its session ended. */
  private lastEndMessage: Extract<HostMessage, { t: 'session.ended' }> | null = null;

  constructor({ history, ...resources }: SessionManagerOptions) {
    this.history = history;
    this.resources = {
      ...resources,
      inputExecutor: new PQueue({ concurrency: 1 }),
      videoExecutor: new PQueue({ concurrency: 1 }),
    };
  }

  getSummary(): SessionSummary | null {
    const { session } = this;
    const startedAt = this.history.liveStartedAt;
    if (!session || startedAt === null) return null;
    const { device, window, status, latencyMs } = session;
    return {
      devicePublicKey: device.publicKey,
      deviceName: device.displayName,
      appName: window.appName,
      startedAt,
      status,
      latencyMs,
    };
  }

  isSessionOwner(connection: PhoneConnection): boolean {
    return this.session?.connection === connection;
  }

  handleMessage(connection: PhoneConnection, message: SessionMessage): void {
    const session = this.findOwnedSession(connection);
    switch (message.t) {
      case 'session.start':
      case 'session.resume':
      case 'session.pause':
      case 'session.end':
      case 'display.update':
        return this.enqueueLifecycleMessage(connection, message);
      case 'menu.list':
      case 'menu.run':
      case 'clip.set':
      case 'clip.get':
        return answerRequest(this.resources.context.logger, connection, message, () =>
          runSessionRequest(this.resources, session, message),
        );
      case 'keyframe.request':
        return session?.video.requestKeyframe();
      default:
        return session?.handleInput(message);
    }
  }

  handleDisconnection(connection: PhoneConnection): void {
    this.findOwnedSession(connection)?.detachConnection();
  }

  handleBlockerChange(): void {
    this.session?.handleBlockerChange();
  }

  endDeviceSession(publicKey: string): void {
    if (this.session?.device.publicKey === publicKey) this.endSession('endedByHost');
  }

  /** `reason` is null when the phone ended the session and needs no message. */
  endSession(reason: SessionEndReason | null): void {
    if (!this.session) return;
    this.previousOwner = this.session.connection;
    this.closeSession(reason);
    this.history.closeLiveEntry();
    void this.resources.resizer.setTarget(null);
  }

  /** Resolves when the input is released, the capture is closed and the window is restored. */
  async close(): Promise<void> {
    const { inputExecutor, videoExecutor, resizer } = this.resources;
    this.endSession('endedByHost');
    await Promise.all([inputExecutor.onIdle(), videoExecutor.onIdle(), resizer.reconcileWindows()]);
  }

  private findOwnedSession(connection: PhoneConnection): Session | null {
    return this.isSessionOwner(connection) ? this.session : null;
  }

  private enqueueLifecycleMessage(connection: PhoneConnection, message: LifecycleMessage): void {
    const refuseMessage = (error: unknown) =>
      sendErrorReply(this.resources.context.logger, connection, message, error);
    if (this.lifecycleQueue.size >= MAX_QUEUED_LIFECYCLE_COUNT) {
      refuseMessage(new RefusalError('HOST_BUSY'));
      return;
    }
    this.lifecycleQueue
      .add(() => this.handleLifecycleMessage(connection, message))
      .catch(refuseMessage);
  }

  private async handleLifecycleMessage(
    connection: PhoneConnection,
    message: LifecycleMessage,
  ): Promise<void> {
    if (message.t === 'session.start') return this.startSession(connection, message);
    if (message.t === 'session.resume') return this.resumeSession(connection, message);

    const session = this.findOwnedSession(connection);
    if (message.t === 'display.update') return session?.video.setDisplay(message.display);
    if (session?.id !== message.sessionId) return;
    if (message.t === 'session.pause') session.pauseSession();
    else this.endSession(null);
  }

  private async startSession(
    connection: PhoneConnection,
    { requestId, windowId, isUserSelection, display }: MessageOfType<'session.start'>,
  ): Promise<void> {
    const { context, hostStatus } = this.resources;
    const { device } = connection;
    const windows = await context.desktop.listWindows();
    // The device may have been revoked meanwhile.
    if (connection.state !== 'accepted') return;
    hostStatus.assertNotBlocked();
    const window = windows.find((candidate) => candidate.windowId === windowId);
    if (!window) throw new RefusalError('WINDOW_NOT_FOUND');

    // A phone ends its session before it shows the window list, and when the app is relaunched.
    if (connection === this.previousOwner) this.history.reopenNewestEntry();
    this.closePreviousSession(connection, isUserSelection);
    const session: Session = new Session({
      resources: this.resources,
      device,
      window,
      display,
      onEnded: (reason) => {
        if (this.session === session) this.endSession(reason);
      },
    });
    this.session = session;
    session.attachConnection(connection, display);
    this.history.recordApp(device, window.appName);
    context.logger.info('Session started');
    connection.sendMessage({ t: 'session.started', requestId, sessionId: session.id });
  }

  /** The device's own session keeps its history entry, because it only switches windows. */
  private closePreviousSession(connection: PhoneConnection, isUserSelection: boolean): void {
    const { publicKey, displayName } = connection.device;
    if (!this.session) return;
    const isOtherDevice = this.session.device.publicKey !== publicKey;
    if (isOtherDevice && !isUserSelection) throw new RefusalError('HOST_BUSY');
    this.closeSession(this.isSessionOwner(connection) ? null : 'preempted', displayName);
    if (isOtherDevice) this.history.closeLiveEntry();
  }

  private resumeSession(
    connection: PhoneConnection,
    { requestId, sessionId, display }: MessageOfType<'session.resume'>,
  ): void {
    const { session, lastEndMessage } = this;
    if (connection.state !== 'accepted') return;
    if (session?.id !== sessionId || session.device.publicKey !== connection.device.publicKey) {
      if (lastEndMessage?.sessionId === sessionId) connection.sendMessage(lastEndMessage);
      throw new RefusalError('SESSION_NOT_FOUND');
    }
    session.attachConnection(connection, display);
    connection.sendMessage({ t: 'session.started', requestId, sessionId });
  }

  private closeSession(reason: SessionEndReason | null, deviceName?: string): void {
    const { session } = this;
    if (!session) return;
    const { connection } = session;
    this.session = null;
    session.close();
    this.resources.context.logger.info({ reason: reason ?? 'endedByPhone' }, 'Session ended');
    if (reason === null) return;
    this.lastEndMessage = { t: 'session.ended', sessionId: session.id, reason, deviceName };
    connection?.sendMessage(this.lastEndMessage);
  }
}

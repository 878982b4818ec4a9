import {
  SESSION_RESUME_TIMEOUT_MS,
  type CancelTimer,
  type Display,
  type InputMessage,
  type SessionEndReason,
} from '@remote-mac/protocol';
import { nanoid } from 'nanoid';

import type { SessionSummary } from '../companion-state';
import type { PhoneConnection } from '../connections/phone-connection';
import type { DesktopWindow } from '../desktop/desktop';
import { InputQueue } from '../input/input-queue';
import { MenuCatalog } from '../menus/menu-catalog';
import type { DeviceIdentity } from '../trust/paired-devices';
import type { SessionResources } from './session-resources';
import { SessionVideo } from './session-video';

type Attachment =
  | { type: 'active'; connection: PhoneConnection; input: InputQueue }
  | { type: 'paused'; connection: PhoneConnection }
  | { type: 'disconnected' };

interface SessionOptions {
  resources: SessionResources;
  device: DeviceIdentity;
  window: DesktopWindow;
  display: Display;
  /** The session cannot go on. The receiver closes it. */
  onEnded(reason: SessionEndReason): void;
}

/** One device's view of one window. It outlives its connection by `SESSION_RESUME_TIMEOUT_MS`. */
export class Session {
  readonly id = nanoid();
  readonly device: DeviceIdentity;
  readonly window: DesktopWindow;
  readonly menus: MenuCatalog;
  readonly video: SessionVideo;
  latencyMs: number | null = null;
  private attachment: Attachment = { type: 'disconnected' };
  private cancelExpiry: CancelTimer | null = null;

  constructor(private readonly options: SessionOptions) {
    const { resources, device, window, display } = options;
    this.device = device;
    this.window = window;
    this.menus = new MenuCatalog(resources.context.desktop, window.windowId);
    this.video = new SessionVideo(resources, window.windowId, display, {
      onLatency: (latencyMs) => this.reportLatency(Math.round(latencyMs)),
      onEnded: options.onEnded,
    });
  }

  get connection(): PhoneConnection | null {
    return this.attachment.type === 'disconnected' ? null : this.attachment.connection;
  }

  /** Null while the session is paused or disconnected. */
  get input(): InputQueue | null {
    return this.attachment.type === 'active' ? this.attachment.input : null;
  }

  get status(): SessionSummary['status'] {
    if (this.attachment.type !== 'active') return this.attachment.type;
    return this.options.resources.hostStatus.blocker ? 'blocked' : 'streaming';
  }

  /** Starts or resumes on `connection`, which replaces any earlier one. */
  attachConnection(connection: PhoneConnection, display: Display): void {
    const { context, inputExecutor, hostStatus } = this.options.resources;
    const input = new InputQueue({
      context,
      executor: inputExecutor,
      window: this.window,
      getGeometryGeneration: () => this.video.geometryGeneration,
      onRefused: (code, inputEpoch) =>
        connection.sendMessage({ t: 'input.refused', code, inputEpoch }),
    });
    this.stopExpiryTimer();
    this.setAttachment({ type: 'active', connection, input });
    this.video.setDisplay(display);
    if (!hostStatus.blocker) this.video.startVideo(connection.link);
  }

  pauseSession(): void {
    if (this.attachment.type !== 'active') return;
    this.setAttachment({ type: 'paused', connection: this.attachment.connection });
    this.startExpiryTimer();
  }

  detachConnection(): void {
    this.setAttachment({ type: 'disconnected' });
    this.startExpiryTimer();
  }

  handleInput(message: InputMessage): void {
    const { input } = this;
    const { blocker } = this.options.resources.hostStatus;
    if (!input?.isCurrentInput(message)) return;
    if (blocker) input.refuseInput(blocker);
    else input.enqueueInput(message);
  }

  handleBlockerChange(): void {
    if (this.attachment.type !== 'active') return;
    const { connection, input } = this.attachment;
    const { blocker } = this.options.resources.hostStatus;
    if (!blocker) {
      this.video.startVideo(connection.link);
      return;
    }
    this.video.stopVideo();
    input.refuseInput(blocker);
  }

  close(): void {
    this.stopExpiryTimer();
    this.setAttachment({ type: 'disconnected' });
  }

  /** Stops the video and the input of the previous attachment. */
  private setAttachment(attachment: Attachment): void {
    const previous = this.attachment;
    this.attachment = attachment;
    this.video.stopVideo();
    if (previous.type === 'active') previous.input.close();
    if (previous.type === 'paused') previous.connection.link.setHeartbeatSuspended(false);
    if (attachment.type === 'paused') attachment.connection.link.setHeartbeatSuspended(true);
    this.options.resources.context.notifyChange();
  }

  /** A disconnection during a pause does not extend the time. */
  private startExpiryTimer(): void {
    const { resources, onEnded } = this.options;
    this.cancelExpiry ??= resources.context.clock.startTimer(SESSION_RESUME_TIMEOUT_MS, () =>
      onEnded('expired'),
    );
  }

  private stopExpiryTimer(): void {
    this.cancelExpiry?.();
    this.cancelExpiry = null;
  }

  private reportLatency(latencyMs: number): void {
    this.latencyMs = latencyMs;
    this.connection?.sendMessage({ t: 'session.latency', latencyMs });
    this.options.resources.context.notifyChange();
  }
}

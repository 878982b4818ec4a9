import type {
  Display,
  HostMessage,
  InputMessage,
  Orientation,
  RunningWindow,
  Size,
  VideoFrame,
} from '@remote-mac/protocol';
import { proxy } from 'valtio/vanilla';

import type { ClientServices, Unsubscribe } from '../client-services';
import type { HostChannel } from '../connection/reconnecting-connection';
import type { View } from '../hosts/host';
import type { MenuListing } from '../menus';
import { computeDisplay, getOrientation, type PhoneDisplay } from './compute-display';
import { InputSender } from './input-sender';
import { isSameJson } from './is-same-json';
import type { SessionEnd, SessionEvent, SessionState, SessionStatus } from './session-state';
import { SessionStream, type HostCondition } from './session-stream';

export interface SessionOptions {
  services: ClientServices;
  channel: HostChannel;
  hostCondition: Readonly<HostCondition>;
  window: RunningWindow;
  view: View;
  shouldResizeWindow: boolean;
  isUserSelection: boolean;
  onEnd(reason: SessionEnd): void;
}

/** One window on the phone's screen: its video, view and input. `HostController` creates it. */
export class Session {
  readonly state: SessionState;
  /** Driven by `HostController`. */
  readonly stream: SessionStream;
  private readonly input: InputSender;
  private readonly eventListeners = new Set<(event: SessionEvent) => void>();
  private phoneDisplay: PhoneDisplay | null = null;
  private sentDisplay: Display | null = null;
  private requestedOrientation: Orientation | null = null;
  private lastFrame: Pick<VideoFrame, 'geometry' | 'geometryGeneration'> | null = null;
  private startedAtEpochMs: number | null = null;

  constructor(private readonly options: SessionOptions) {
    const { window, view, shouldResizeWindow, channel } = options;
    this.state = proxy<SessionState>({
      window: { ...window },
      status: { type: 'connecting' },
      geometry: null,
      latencyMs: null,
      view: { ...view },
      shouldResizeWindow,
    });
    this.input = new InputSender(channel, () => this.emitEvent({ type: 'inputReset' }));
    this.stream = new SessionStream({
      channel,
      clock: options.services.clock,
      hostCondition: options.hostCondition,
      windowId: window.windowId,
      isUserSelection: options.isUserSelection,
      getDisplay: () => this.getDisplay(),
      onOpening: () => {
        this.sentDisplay = this.getDisplay();
        this.input.inputEpoch = 0;
      },
      onStatusChange: (status) => this.handleStatusChange(status),
    });
  }

  /** Streaming starts with the first call. A later call replaces the sink. */
  attachDisplay(phoneDisplay: PhoneDisplay): void {
    this.phoneDisplay = phoneDisplay;
    this.requestKeyframe();
    this.sendDisplay();
    this.stream.synchronizeWithHost();
  }

  /** `viewportSize` ignores the keyboard. A simulator follows its orientation. */
  setViewportSize(viewportSize: Size): void {
    if (!this.phoneDisplay) return;
    this.phoneDisplay = { ...this.phoneDisplay, viewportSize };
    this.sendDisplay();
    this.rotateSimulator();
  }

  /** Call after a layout change or at the end of a pinch; the video's resolution follows. */
  setView(view: View): void {
    this.state.view = { ...view };
    this.sendDisplay();
  }

  setShouldResizeWindow(shouldResizeWindow: boolean): void {
    this.state.shouldResizeWindow = shouldResizeWindow;
    this.sendDisplay();
  }

  requestKeyframe(): void {
    if (this.stream.isAttached) this.options.channel.sendMessage({ t: 'keyframe.request' });
  }

  /** Dropped unless streaming. */
  sendInput(message: InputMessage): void {
    if (this.state.status.type !== 'streaming') {
      this.emitEvent({ type: 'inputReset' });
      return;
    }
    const geometryGeneration = this.lastFrame?.geometryGeneration;
    this.input.sendInput(message.t === 'input' ? { geometryGeneration, ...message } : message);
  }

  async listMenuItems(): Promise<MenuListing> {
    const { items, isTruncated } = await this.options.channel.sendRequest({ t: 'menu.list' });
    return { items, isTruncated };
  }

  runMenuItem(id: string): Promise<void> {
    return this.input.runMenuItem(id);
  }

  sendClipboard(text: string): Promise<void> {
    return this.input.sendClipboard(text);
  }

  readClipboard(): Promise<string> {
    return this.input.readClipboard();
  }

  subscribeToEvents(listener: (event: SessionEvent) => void): Unsubscribe {
    this.eventListeners.add(listener);
    return () => this.eventListeners.delete(listener);
  }

  handleMessage(message: HostMessage): void {
    if (message.t === 'session.ended') void this.stream.handleSessionEnded(message);
    if (!this.stream.isAttached) return;
    if (message.t === 'session.latency') this.state.latencyMs = message.latencyMs;
    if (message.t === 'input.refused') {
      this.input.inputEpoch = message.inputEpoch;
      this.input.discardInput();
      this.emitEvent({ type: 'inputRefused', code: message.code });
    }
  }

  handleVideoFrame(frame: VideoFrame): void {
    if (!this.stream.acceptFrame(frame)) return;
    this.phoneDisplay?.sink.enqueueFrame(frame);
    const hasNewGeometry = !isSameJson(frame.geometry, this.lastFrame?.geometry);
    this.lastFrame = { geometry: frame.geometry, geometryGeneration: frame.geometryGeneration };
    if (!hasNewGeometry) return;
    this.state.geometry = frame.geometry;
    this.sendDisplay();
    this.rotateSimulator();
  }

  private handleStatusChange(status: SessionStatus): void {
    const previousStatus = this.state.status;
    if (isSameJson(status, previousStatus)) return;
    this.state.status = status;
    if (previousStatus.type === 'streaming') this.input.discardInput();
    if (status.type === 'streaming') this.handleStreaming();
    if (status.type === 'ended') this.handleEnd(status.reason);
  }

  private handleStreaming(): void {
    this.sendDisplay();
    this.rotateSimulator();
    if (this.startedAtEpochMs !== null) return;
    const { clock, diagnostics } = this.options.services;
    this.startedAtEpochMs = clock.getEpochMs();
    diagnostics.track('session_started', { layoutMode: this.state.view.layoutMode });
  }

  private handleEnd(reason: SessionEnd): void {
    const { clock, diagnostics } = this.options.services;
    if (this.startedAtEpochMs !== null) {
      const durationSeconds = Math.max(
        0,
        Math.round((clock.getEpochMs() - this.startedAtEpochMs) / 1000),
      );
      diagnostics.track('session_ended', {
        durationSeconds,
        layoutMode: this.state.view.layoutMode,
      });
    }
    this.options.onEnd(reason);
  }

  private getDisplay(): Display | null {
    return this.phoneDisplay && computeDisplay(this.phoneDisplay, this.state);
  }

  private sendDisplay(): void {
    const display = this.getDisplay();
    if (!display || this.state.status.type !== 'streaming' || isSameJson(display, this.sentDisplay))
      return;
    this.sentDisplay = display;
    this.options.channel.sendMessage({ t: 'display.update', display });
  }

  /** Asks once for each orientation of the phone, so that the desktop's user can still rotate it. */
  private rotateSimulator(): void {
    const { window, status, geometry } = this.state;
    if (!window.isSimulator || status.type !== 'streaming' || !geometry || !this.phoneDisplay)
      return;
    const orientation = getOrientation(this.phoneDisplay.viewportSize);
    const currentOrientation = this.requestedOrientation ?? getOrientation(geometry.windowSize);
    this.requestedOrientation = orientation;
    if (orientation !== currentOrientation) this.sendInput({ t: 'simulator.rotate', orientation });
  }

  private emitEvent(event: SessionEvent): void {
    for (const listener of this.eventListeners) listener(event);
  }
}

import type { HostMessage, HostPlatform, RunningWindow } from '@remote-mac/protocol';
import { proxy, ref } from 'valtio/vanilla';

import type { ClientContext } from './client-context';
import type { AppState, Unsubscribe } from './client-services';
import type { ConnectionStatus } from './connection/connection-state';
import { ReconnectingConnection } from './connection/reconnecting-connection';
import type { View } from './hosts/host';
import { Session } from './session/session';
import type { HostCondition } from './session/session-stream';
import { RelaunchWatcher } from './windows/relaunch-watcher';
import { WindowImages } from './windows/window-images';
import { WindowList } from './windows/window-list';

/** Everything that the phone does with one paired host: its window list and its sessions. */
export class HostController {
  readonly state: HostCondition & { platform: HostPlatform };
  readonly sessionState = proxy<{ session: Session | null }>({ session: null });
  readonly windows: WindowList;
  readonly images: WindowImages;
  readonly relaunch: RelaunchWatcher;
  private readonly connection: ReconnectingConnection;
  private readonly subscriptions: Unsubscribe[];
  /** The session that the host is running. It outlives its `Session` when a window switch fails. */
  private hostSessionId: string | null = null;
  /** It outlives `sessionState.session`, so that the same app reopens with its resize switch. */
  private latestSession: Session | null = null;
  private isInBackground = false;
  private isHostAvailable = false;

  constructor(
    private readonly context: ClientContext,
    readonly hostId: string,
  ) {
    const { appState, networkStatus, clock } = context.services;
    const { platform } = context.hosts.getHost(hostId);
    this.state = proxy({ connection: { type: 'connecting' }, blocker: null, platform });
    this.connection = new ReconnectingConnection(context, hostId, {
      onStatusChange: (status) => this.handleConnectionStatus(status),
      onMessage: (message) => this.handleMessage(message),
      onVideoFrame: (frame) => this.sessionState.session?.handleVideoFrame(frame),
    });
    this.windows = new WindowList(this.connection);
    this.images = new WindowImages(this.connection);
    this.relaunch = new RelaunchWatcher(clock);
    this.subscriptions = [
      appState.subscribe((state) => this.handleAppState(state)),
      networkStatus.subscribe(() => this.connection.handleNetworkChange()),
    ];
    this.connection.connectNow();
  }

  /** The window that `Host.lastWindow` names, or else another window of the same app. */
  findResumableWindow(): RunningWindow | null {
    const lastWindow = this.context.hosts.findHost(this.hostId)?.lastWindow;
    if (!lastWindow) return null;
    const appWindows =
      this.windows.state.items?.filter(({ bundleId }) => bundleId === lastWindow.bundleId) ?? [];
    const sameWindow = appWindows.find(({ windowId }) => windowId === lastWindow.windowId);
    // An empty `bundleId` does not identify an app.
    const otherWindow = lastWindow.bundleId === '' ? undefined : appWindows[0];
    return sameWindow ?? otherWindow ?? null;
  }

  /** Streams the window that the user chose, replacing the current session. */
  startSession(window: RunningWindow): Session {
    if (this.state.connection.type === 'failed') this.retryConnection();
    return this.replaceSession(window, true);
  }

  /** Call on returning to the window list. A pending relaunch reopens only from then on. */
  endSession(): void {
    const { session } = this.sessionState;
    if (!session) return;
    this.sessionState.session = null;
    session.stream.endStream('endedByUser');
    this.images.refreshThumbnails();
    this.reopenRelaunchedWindow();
  }

  retryConnection(): void {
    this.connection.connectNow();
  }

  close(): void {
    this.relaunch.cancelWait();
    this.endSession();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.connection.suspendConnection();
  }

  private replaceSession(window: RunningWindow, isUserSelection: boolean): Session {
    const previousSession = this.sessionState.session;
    if (previousSession) this.saveLastWindow(previousSession);
    const session: Session = new Session({
      services: this.context.services,
      channel: this.connection,
      hostCondition: this.state,
      window,
      view: this.getInitialView(window),
      shouldResizeWindow: this.shouldResizeInitially(window),
      isUserSelection,
      onEnd: (reason) => {
        this.saveLastWindow(session);
        this.releaseUnusedHostSession();
        if (reason === 'windowClosed') this.relaunch.startWait();
      },
    });
    this.sessionState.session = ref(session);
    this.latestSession = session;
    previousSession?.stream.endStream('endedByUser');
    this.saveLastWindow(session);
    this.relaunch.trackWindow(window);
    this.windows.dismissLaunchedWindow();
    return session;
  }

  /** A switch sends no `session.end`, because the next `session.start` replaces the host's session. */
  private releaseUnusedHostSession(): void {
    const { session } = this.sessionState;
    const isInUse = session !== null && session.state.status.type !== 'ended';
    if (isInUse || this.hostSessionId === null) return;
    this.connection.sendMessage({ t: 'session.end', sessionId: this.hostSessionId });
    this.hostSessionId = null;
  }

  private getInitialView({ bundleId }: RunningWindow): View {
    const lastWindow = this.context.hosts.findHost(this.hostId)?.lastWindow;
    if (lastWindow?.bundleId === bundleId) return lastWindow.view;
    return { layoutMode: this.context.settings.state.defaultLayout, zoom: 1 };
  }

  private shouldResizeInitially({ bundleId }: RunningWindow): boolean {
    const latestState = this.latestSession?.state;
    if (latestState?.window.bundleId === bundleId) return latestState.shouldResizeWindow;
    return this.context.settings.state.shouldResizeWindow;
  }

  private saveLastWindow({ state }: Session): void {
    const { windowId, bundleId, appName } = state.window;
    this.context.hosts.recordObservation(this.hostId, {
      lastWindow: { windowId, bundleId, appName, view: { ...state.view } },
    });
  }

  private reopenRelaunchedWindow(): void {
    const window = this.relaunch.findRelaunchedWindow();
    if (window && !this.sessionState.session) this.replaceSession(window, false);
  }

  private handleConnectionStatus(status: ConnectionStatus): void {
    this.state.connection = status;
    if (status.type === 'connected') {
      const lastConnectedAt = new Date(this.context.services.clock.getEpochMs()).toISOString();
      this.context.hosts.recordObservation(this.hostId, { lastConnectedAt });
    }
    this.handleConditionChange();
  }

  private handleConditionChange(): void {
    const wasHostAvailable = this.isHostAvailable;
    this.isHostAvailable =
      this.state.connection.type === 'connected' && this.state.blocker === null;
    this.sessionState.session?.stream.synchronizeWithHost();
    if (this.isHostAvailable && !wasHostAvailable) void this.windows.refreshWindows();
    this.images.setEnabled(this.isHostAvailable);
  }

  private handleMessage(message: HostMessage): void {
    if (message.t === 'host.status') {
      this.state.platform = message.platform;
      this.state.blocker = message.blocker;
      this.handleConditionChange();
    } else if (message.t === 'windows') {
      this.windows.replaceWindows(message.items, message.isTruncated);
      this.images.retainWindows(message.items);
      this.relaunch.updateWindows(message.items);
      this.reopenRelaunchedWindow();
    } else if (message.t === 'session.started') {
      this.hostSessionId = message.sessionId;
      this.releaseUnusedHostSession();
    } else {
      if (message.t === 'session.ended' && message.sessionId === this.hostSessionId) {
        this.hostSessionId = null;
      }
      this.sessionState.session?.handleMessage(message);
    }
  }

  /** The system can kill a background socket without notice, so each return opens a new one. */
  private handleAppState(appState: AppState): void {
    const { session } = this.sessionState;
    if (appState === 'background' && !this.isInBackground) {
      this.isInBackground = true;
      if (session) this.saveLastWindow(session);
      session?.stream.pauseStream();
      this.connection.suspendConnection();
    } else if (appState === 'active' && this.isInBackground) {
      this.isInBackground = false;
      session?.stream.unpauseStream();
      this.connection.connectNow();
    }
  }
}

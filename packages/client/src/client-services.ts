import type { Clock, CryptoProvider, DiagnosticsEventProps } from '@remote-mac/protocol';

/** What the client needs from the device that it runs on. */
export interface ClientServices {
  clock: Clock;
  cryptoProvider: CryptoProvider;
  network: HostNetwork;
  networkStatus: NetworkStatus;
  appState: AppStateSource;
  /** The keychain: this device only, never synchronized or backed up. */
  secureStorage: KeyValueStorage;
  /** Ordinary storage that an uninstall deletes and a backup omits. */
  appStorage: KeyValueStorage;
  diagnostics: Diagnostics;
  device: { defaultName: string; model: string };
}

export type Unsubscribe = () => void;

export interface HostNetwork {
  /** Opens a WebSocket to an IP literal. Listener calls are always asynchronous. */
  openSocket(ipAddress: string, port: number, listener: HostSocketListener): HostSocket;
  /** Resolves a name to IP literals. */
  resolveName(name: string): Promise<string[]>;
}

export interface HostSocket {
  /** Sends one binary message. */
  send(bytes: Uint8Array): void;
  /** Sends what is queued, then closes. No listener call follows. */
  close(): void;
}

export type SocketCloseReason = 'closed' | 'failed' | 'localNetworkDenied';

export interface HostSocketListener {
  onOpen(): void;
  onMessage(bytes: Uint8Array): void;
  onClose(reason: SocketCloseReason): void;
}

export interface NetworkStatus {
  /** True on Wi-Fi, Ethernet or a visible VPN. A VPN over cellular can be invisible. */
  hasLocalNetwork(): boolean;
  /** Reports each change of the network interface or its address. */
  subscribe(listener: () => void): Unsubscribe;
}

/** `inactive` is the iOS app switcher or a system prompt. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppStateSource {
  getState(): AppState;
  subscribe(listener: (state: AppState) => void): Unsubscribe;
}

/** Keys match `[\w.-]+`. A locked or unreadable store rejects; null means that the key is absent. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** No method blocks or throws. Nothing is sent until `setEnabled(true)`. */
export interface Diagnostics {
  track<Event extends keyof DiagnosticsEventProps>(
    event: Event,
    props: DiagnosticsEventProps[Event],
  ): void;
  reportCrash(error: unknown): void;
  /** Disabling also empties the queue. */
  setEnabled(isEnabled: boolean): void;
}

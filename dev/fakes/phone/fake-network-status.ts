import type { NetworkStatus, Unsubscribe } from '@remote-mac/client';

export class FakeNetworkStatus implements NetworkStatus {
  private isConnected = true;
  private readonly listeners = new Set<() => void>();

  hasLocalNetwork(): boolean {
    return this.isConnected;
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Reports a network change, also when the value stays the same. */
  setHasLocalNetwork(hasLocalNetwork: boolean): void {
    this.isConnected = hasLocalNetwork;
    for (const listener of [...this.listeners]) listener();
  }
}

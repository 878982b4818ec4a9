import type { AppState, AppStateSource, Unsubscribe } from '@remote-mac/client';

export class FakeAppState implements AppStateSource {
  private state: AppState = 'active';
  private readonly listeners = new Set<(state: AppState) => void>();

  getState(): AppState {
    return this.state;
  }

  subscribe(listener: (state: AppState) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setState(state: AppState): void {
    this.state = state;
    for (const listener of [...this.listeners]) listener(state);
  }
}

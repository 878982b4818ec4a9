import type { AppState, AppStateSource, Settings, Unsubscribe } from '@remote-mac/client';
import { Keyboard } from 'react-native';
import { proxy } from 'valtio';

import type { Services } from '../../services';

/**
 * With the setting on, locks the app whenever it enters the background. The client
 * sees a locked app as being in the background, so no session resumes under the lock screen.
 */
export class AppLock implements AppStateSource {
  readonly state = proxy({ isLocked: false });
  private readonly listeners = new Set<(state: AppState) => void>();
  /** The prompt opens by itself once. After a failed attempt it waits for `unlockApp`. */
  private shouldPrompt = false;
  private isAuthenticating = false;

  constructor(private readonly services: Pick<Services, 'appState' | 'biometrics'>) {}

  /** `settings` is read again each time the app enters the background. */
  startWatching(settings: Pick<Settings, 'biometricLockEnabled'>): Unsubscribe {
    const { appState } = this.services;
    this.promptIfPending();
    return appState.subscribe((state) => {
      // Android's passcode prompt is another activity, which puts this app in the background.
      const hasLeftApp = state === 'background' && !this.isAuthenticating;
      if (hasLeftApp && settings.biometricLockEnabled) this.lockApp();
      this.promptIfPending();
      this.notifyListeners();
    });
  }

  getState(): AppState {
    return this.state.isLocked ? 'background' : this.services.appState.getState();
  }

  subscribe(listener: (state: AppState) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async unlockApp(): Promise<void> {
    if (this.isAuthenticating) return;
    this.isAuthenticating = true;
    this.shouldPrompt = false;
    const result = await this.services.biometrics
      .authenticateUser('Unlock Remote Mac')
      .catch(() => 'failed');
    this.isAuthenticating = false;
    // Removing the passcode takes the passcode, so `unavailable` is the owner's choice.
    if (result === 'failed') return;
    this.state.isLocked = false;
    this.notifyListeners();
  }

  lockApp(): void {
    this.state.isLocked = true;
    this.shouldPrompt = true;
    // The keyboard is drawn above the lock screen.
    Keyboard.dismiss();
  }

  private promptIfPending(): void {
    if (this.shouldPrompt && this.services.appState.getState() === 'active') void this.unlockApp();
  }

  private notifyListeners(): void {
    for (const listener of [...this.listeners]) listener(this.getState());
  }
}

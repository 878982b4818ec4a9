import { DesktopError } from '../../../apps/companion/src/desktop/desktop-error';
import type { FakeWindow } from './fake-window';

/** The open windows, front to back. */
export class WindowManager {
  windows: readonly FakeWindow[] = [];

  constructor(private readonly onWindowsChanged: () => void) {}

  addWindow<AppWindow extends FakeWindow>(window: AppWindow): AppWindow {
    this.raiseWindow(window);
    window.events.on('infoChanged', this.onWindowsChanged);
    window.events.once('closed', () => {
      this.windows = this.windows.filter((other) => other !== window);
      this.onWindowsChanged();
    });
    this.onWindowsChanged();
    return window;
  }

  raiseWindow(window: FakeWindow): void {
    this.windows = [window, ...this.windows.filter((other) => other !== window)];
  }

  getWindow(windowId: number): FakeWindow {
    const window = this.windows.find((candidate) => candidate.windowId === windowId);
    if (!window) throw new DesktopError('WINDOW_NOT_FOUND', `No window has windowId ${windowId}`);
    return window;
  }

  closeAppWindows(bundleId: string): void {
    for (const window of this.windows) {
      if (window.options.bundleId === bundleId) window.close();
    }
  }
}

import type { RunningWindow } from '@remote-mac/protocol';
import { proxy } from 'valtio';

export function createWindow(overrides: Partial<RunningWindow> = {}): RunningWindow {
  const appName = overrides.appName ?? 'Editor';
  return {
    windowId: 1,
    appName,
    bundleId: `com.example.${appName.toLowerCase()}`,
    title: 'trail-list.tsx',
    width: 900,
    height: 700,
    isSimulator: false,
    isJustLaunched: false,
    ...overrides,
  };
}

/** A connected HostController whose state the test sets directly. */
export function createFakeHostController() {
  return {
    state: proxy({
      connection: { type: 'connected', address: '192.168.1.24' },
      blocker: null,
      platform: 'macos',
    }),
    windows: {
      state: proxy({
        items: [createWindow()],
        isTruncated: false,
        hasFailed: false,
        launchedWindow: null,
      }),
      refreshWindows: jest.fn(async () => undefined),
      dismissLaunchedWindow: jest.fn(),
    },
    images: {
      state: proxy({ icons: {}, thumbnails: {} }),
      loadIcon: jest.fn(),
      loadThumbnail: jest.fn(),
    },
    relaunch: { state: proxy({ appName: null }), cancelWait: jest.fn() },
    sessionState: proxy({ session: null }),
    findResumableWindow: jest.fn(() => null),
    startSession: jest.fn(),
    endSession: jest.fn(),
    retryConnection: jest.fn(),
    close: jest.fn(),
  };
}

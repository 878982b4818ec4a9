import type { ChildProcess } from 'node:child_process';

import { pino } from 'pino';

import type { Desktop, DesktopWindow } from '../../../apps/companion/src/desktop/desktop';
import {
  X11Desktop,
  type X11DesktopOptions,
} from '../../../apps/companion/src/desktop/x11/x11-desktop';
import { waitUntil } from '../../../dev/fakes/wait-until';
import type { VirtualDesktop } from './virtual-desktop';

const LAUNCH_TIMEOUT_MS = 40_000;

export interface LaunchedApp {
  child: ChildProcess;
  window: DesktopWindow;
  windowId: number;
}

export function openX11Desktop(
  { displayName, sessionBusAddress }: VirtualDesktop,
  overrides: Partial<X11DesktopOptions> = {},
): Promise<X11Desktop> {
  const logger = pino({ level: 'silent' });
  return X11Desktop.open({ displayName, sessionBusAddress, logger, ...overrides });
}

/** Starts an app, and waits until `desktop` lists a new window with a matching title. */
export async function launchApp(
  virtualDesktop: VirtualDesktop,
  desktop: Desktop,
  [command = '', ...args]: string[],
  titlePattern = /./,
): Promise<LaunchedApp> {
  const knownIds = (await desktop.listWindows()).map(({ windowId }) => windowId);
  const child = virtualDesktop.startProcess(command, args);
  const isNewWindow = ({ windowId, title }: DesktopWindow) =>
    !knownIds.includes(windowId) && titlePattern.test(title);
  const window = await waitUntil(
    `${command} opens a window`,
    async () => (await desktop.listWindows()).find(isNewWindow),
    LAUNCH_TIMEOUT_MS,
  );
  return { child, window, windowId: window.windowId };
}

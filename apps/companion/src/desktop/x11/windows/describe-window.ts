import type { DesktopWindow } from '../../desktop';
import { readText } from '../connection/properties';
import type { XConnection } from '../connection/x-connection';
import { convertToPoints } from '../../rects';
import { isAndroidEmulator } from './android-emulator';
import { readExecutablePath, readLaunchEpochMs } from './process-info';
import { getPublicWindowId } from './public-window-id';
import type { ManagedWindow } from './screen-snapshot';

const UNKNOWN_APP_NAME = 'Application';

export async function describeWindow(
  connection: XConnection,
  window: ManagedWindow,
  pixelsPerPoint: number,
): Promise<DesktopWindow> {
  const { processId } = window;
  const classProperty = await readText(connection, window.windowId, 'WM_CLASS');
  const executablePath = processId === null ? null : await readExecutablePath(processId);
  const [, className] = classProperty.split('\0');
  const appName = formatAppName(className || executablePath?.split('/').at(-1) || UNKNOWN_APP_NAME);
  return {
    windowId: getPublicWindowId(window),
    appName,
    bundleId: executablePath ?? appName,
    launchedAtEpochMs: processId === null ? null : await readLaunchEpochMs(processId),
    title: window.title,
    frame: convertToPoints(window.frame, pixelsPerPoint),
    isSimulator: isAndroidEmulator(window),
    isFullScreen: window.isFullScreen,
  };
}

/** "org.xfce.mousepad" becomes "Mousepad". */
function formatAppName(className: string): string {
  const name = className.replace(/^(?:[\w-]+\.){2,}(?=\D)/, '');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { StartupError } from './startup-error';

const LOCAL_DISPLAY_PATTERN = /^(unix)?:\d+(\.\d+)?$/;
const DEFAULT_SYSTEM_BUS_ADDRESS = 'unix:path=/var/run/dbus/system_bus_socket';

/** Throws `StartupError` unless `environment` is that of a local X11 session. */
export function getDisplayName(environment: NodeJS.ProcessEnv): string {
  // A Wayland session sets DISPLAY too, but Xwayland shows only some of its apps.
  if (environment.XDG_SESSION_TYPE === 'wayland' || environment.WAYLAND_DISPLAY) {
    throw new StartupError(
      'This is a Wayland session, and the companion needs X11. Log out, and choose an X11 (Xorg) session on the login screen.',
    );
  }
  const displayName = environment.DISPLAY;
  if (!displayName) {
    throw new StartupError(
      'DISPLAY is not set. Start the companion from a terminal in your X11 desktop session.',
    );
  }
  if (!LOCAL_DISPLAY_PATTERN.test(displayName)) {
    throw new StartupError(
      `DISPLAY is "${displayName}", which is not a local display such as ":0". Start the companion on the desktop itself.`,
    );
  }
  return displayName;
}

export function findSessionBusAddress(environment: NodeJS.ProcessEnv): string | undefined {
  const { DBUS_SESSION_BUS_ADDRESS: address, XDG_RUNTIME_DIR: runtimeDirectory } = environment;
  if (address) return address;
  const socketPath = runtimeDirectory && join(runtimeDirectory, 'bus');
  return socketPath && existsSync(socketPath) ? `unix:path=${socketPath}` : undefined;
}

export function getSystemBusAddress(environment: NodeJS.ProcessEnv): string {
  return environment.DBUS_SYSTEM_BUS_ADDRESS || DEFAULT_SYSTEM_BUS_ADDRESS;
}

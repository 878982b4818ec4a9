import type { Logger } from 'pino';

import { COMPANION_WINDOW_TITLE } from '../admin/window-title';
import type { Desktop } from '../desktop/desktop';
import { LoginSession } from '../desktop/x11/login-session';
import { X11Desktop } from '../desktop/x11/x11-desktop';
import { getErrorMessage } from '../errors';
import { findSessionBusAddress, getDisplayName, getSystemBusAddress } from './session-environment';
import { StartupError } from './startup-error';

interface LinuxDesktopOptions {
  environment: NodeJS.ProcessEnv;
  logger: Logger;
  /** The X server ended the connection. */
  onDisconnected?: () => void;
}

/** The desktop of the session that `environment` belongs to. Rejects with `StartupError`. */
export async function openLinuxDesktop(options: LinuxDesktopOptions): Promise<Desktop> {
  const { environment, logger, onDisconnected } = options;
  const displayName = getDisplayName(environment);
  const loginSession = await LoginSession.open(getSystemBusAddress(environment)).catch(
    () => undefined,
  );
  try {
    const desktop = await X11Desktop.open({
      displayName,
      logger,
      sessionBusAddress: findSessionBusAddress(environment),
      loginSession,
      companionTitle: COMPANION_WINDOW_TITLE,
      onDisconnected,
    });
    if (!loginSession)
      logger.warn('No logind session was found, so locking and sleep are not detected');
    return desktop;
  } catch (error) {
    loginSession?.close();
    const reason = getErrorMessage(error).trim();
    throw new StartupError(
      `Cannot use display ${displayName} (${reason}). Start the companion from a terminal in your X11 desktop session.`,
      { cause: error },
    );
  }
}

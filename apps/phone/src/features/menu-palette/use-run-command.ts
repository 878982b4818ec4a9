import { RequestError, type AppMenus, type Session } from '@remote-mac/client';
import type { MenuItem } from '@remote-mac/protocol';
import { useState } from 'react';

import { useServices } from '../../contexts';
import { FOCUS_FAILED_MESSAGE } from '../../ui/problems';

function describeFailure(error: unknown, title: string): string {
  switch (error instanceof RequestError ? error.code : null) {
    case 'MENU_ITEM_DISABLED':
      return `“${title}” isn’t available right now.`;
    case 'MENU_ITEM_STALE':
      return 'The menus have changed. Choose the command again.';
    case 'FOCUS_FAILED':
      return FOCUS_FAILED_MESSAGE;
    default:
      return `The desktop didn’t confirm “${title}”. Check the window before you run it again.`;
  }
}

/** Runs a command on the host. After a failure the menus are read again. */
export function useRunCommand(session: Session, menus: AppMenus, onSuccess: () => void) {
  const services = useServices();
  const [runningId, setRunningId] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runCommand({ id, title }: MenuItem): Promise<void> {
    if (runningId !== null) return;
    setRunningId(id);
    setErrorMessage(null);
    try {
      await session.runMenuItem(id);
      menus.recordCommand(id);
      services.playHaptic('selection');
      onSuccess();
    } catch (error) {
      services.playHaptic('error');
      setErrorMessage(describeFailure(error, title));
      void menus.refreshListing(() => session.listMenuItems());
    } finally {
      setRunningId(null);
    }
  }

  return { runCommand, runningId, errorMessage };
}

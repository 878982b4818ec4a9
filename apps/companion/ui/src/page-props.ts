import type { AdminCommand } from '../../src/admin/admin-command';
import type { CompanionState } from '../../src/companion-state';
import type { PageName } from './navigation';

export interface PageProps {
  state: CompanionState;
  /** A failure is shown by the window. */
  sendCommand: (command: AdminCommand) => void;
  openPage: (page: PageName) => void;
}

import { isDeepStrictEqual } from 'node:util';

import { coalesceCalls } from '../coalesce-calls';
import type { Companion } from '../companion';
import type { BridgeEvent, Params } from '../desktop/macos/bridge/messages';
import type { MacContext } from '../desktop/macos/mac-context';
import type { MacDesktop } from '../desktop/macos/mac-desktop';
import { runInBackground } from '../errors';
import { createStatusMenu, hasAllPermissions, type MenuCommand } from './status-menu';

interface AppShellOptions {
  context: MacContext;
  companion: Companion;
  desktop: MacDesktop;
  /** Of the companion window. */
  adminUrl: string;
}

/** Drives the Swift app's status item and window from the companion's state. */
export class AppShell {
  private readonly unsubscribe: () => void;
  private isLoginItemEnabled = false;
  private shownMenu: Params<'setStatusMenu'> | null = null;
  private shownApprovalId: string | null = null;

  private readonly commands = new Map<string, () => Promise<void>>(
    Object.entries({
      disconnect: async () => this.options.companion.endSession(),
      pair: () => this.showWindow('pair'),
      open: () => this.showWindow(),
      keepAwake: () => this.toggleKeepAwake(),
      openAtLogin: () => this.toggleLoginItem(),
    } satisfies Record<MenuCommand, () => Promise<void>>),
  );

  constructor(private readonly options: AppShellOptions) {
    const { context, companion } = options;
    context.bridge.on('event', this.handleEvent);
    this.unsubscribe = companion.subscribe(() => this.applyState());
    this.applyState();
    runInBackground(context.logger, 'Reading the login item', this.refreshLoginItem());
    // A finished setup starts silently, since the app usually opens at login.
    const state = companion.getState();
    if (state.devices.length === 0 || !hasAllPermissions(state)) this.runCommand('open');
  }

  close(): void {
    this.unsubscribe();
    this.options.context.bridge.off('event', this.handleEvent);
  }

  private applyState(): void {
    const { context, companion, desktop } = this.options;
    const state = companion.getState();
    desktop.setShouldKeepAwake(state.settings.shouldKeepAwake);
    runInBackground(context.logger, 'Updating the status menu', this.updateStatusMenu());

    const approvalId = state.approval?.approvalId ?? null;
    if (approvalId !== null && approvalId !== this.shownApprovalId) this.runCommand('open');
    this.shownApprovalId = approvalId;
  }

  /** One request at a time, because the Swift app serves concurrent requests in any order. */
  private readonly updateStatusMenu = coalesceCalls(async () => {
    const { context, companion } = this.options;
    const menu = createStatusMenu(companion.getState(), this.isLoginItemEnabled);
    if (isDeepStrictEqual(menu, this.shownMenu)) return;
    await context.bridge.sendRequest('setStatusMenu', menu);
    this.shownMenu = menu;
  });

  /** Without `page`, an open window stays on its page, and a new one chooses its own. */
  private async showWindow(page?: 'pair'): Promise<void> {
    const { context, companion, adminUrl } = this.options;
    // A phone could connect but show nothing, so the permissions come first.
    const nextPage = hasAllPermissions(companion.getState()) ? page : 'permissions';
    const url = nextPage ? `${adminUrl}&page=${nextPage}` : adminUrl;
    await context.bridge.sendRequest('showWindow', { url, shouldReload: page !== undefined });
  }

  private toggleKeepAwake(): Promise<void> {
    const { companion } = this.options;
    const { shouldKeepAwake } = companion.getState().settings;
    return companion.updateSettings({ shouldKeepAwake: !shouldKeepAwake });
  }

  private async toggleLoginItem(): Promise<void> {
    const isEnabled = !this.isLoginItemEnabled;
    try {
      await this.options.context.bridge.sendRequest('setLoginItem', { isEnabled });
    } finally {
      await this.refreshLoginItem();
    }
  }

  private async refreshLoginItem(): Promise<void> {
    const { isEnabled } = await this.options.context.bridge.sendRequest('getLoginItem', {});
    this.isLoginItemEnabled = isEnabled;
    this.applyState();
  }

  private runCommand(name: string): void {
    const command = this.commands.get(name);
    if (command) runInBackground(this.options.context.logger, `Command ${name}`, command());
  }

  private readonly handleEvent = ({ menuItemSelected, appReopened }: BridgeEvent) => {
    if (menuItemSelected) this.runCommand(menuItemSelected.itemId);
    if (appReopened) this.runCommand('open');
  };
}

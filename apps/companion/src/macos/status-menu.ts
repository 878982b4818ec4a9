import type { CompanionState } from '../companion-state';
import type { StatusMenuItem } from '../desktop/macos/bridge/message-values';
import type { Params } from '../desktop/macos/bridge/messages';

export type MenuCommand = 'disconnect' | 'pair' | 'open' | 'keepAwake' | 'openAtLogin';

const SEPARATOR: StatusMenuItem = { separator: {} };

export function hasAllPermissions({ desktopStatus }: CompanionState): boolean {
  return Object.values(desktopStatus.permissions).every((state) => state === 'granted');
}

export function createStatusMenu(
  state: CompanionState,
  isLoginItemEnabled: boolean,
): Params<'setStatusMenu'> {
  const { symbolName, title } = describeStatus(state);
  const items = [
    { label: { title } },
    ...(state.session ? [createCommand('disconnect', 'Disconnect')] : []),
    SEPARATOR,
    createCommand('pair', 'Pair a Phone…'),
    createCommand('open', 'Open Remote Mac…'),
    SEPARATOR,
    createCommand('keepAwake', 'Keep This Mac Awake', state.settings.shouldKeepAwake),
    createCommand('openAtLogin', 'Open at Login', isLoginItemEnabled),
  ];
  return { symbolName, items };
}

function describeStatus(state: CompanionState): { symbolName: string; title: string } {
  const { session, devices } = state;
  if (session) {
    const title =
      session.status === 'streaming'
        ? `${session.deviceName} is using ${session.appName}`
        : `${session.deviceName} is paused in ${session.appName}`;
    return { symbolName: 'iphone.radiowaves.left.and.right', title };
  }
  if (!hasAllPermissions(state)) {
    return { symbolName: 'exclamationmark.triangle', title: 'Permissions needed' };
  }
  const connectedDevice = devices.find(({ isConnected }) => isConnected);
  if (connectedDevice) {
    return { symbolName: 'iphone', title: `${connectedDevice.displayName} is connected` };
  }
  return { symbolName: 'macwindow', title: 'No phone connected' };
}

function createCommand(itemId: MenuCommand, title: string, isChecked = false): StatusMenuItem {
  return { command: { itemId, title, isChecked } };
}

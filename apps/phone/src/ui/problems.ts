import type { ConnectionFailure, HostStatus, SessionEnd } from '@remote-mac/client';
import type { HostBlocker } from '@remote-mac/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import Moon from 'lucide-react-native/icons/moon';
import Network from 'lucide-react-native/icons/network';
import PointerOff from 'lucide-react-native/icons/pointer-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScreenShareOff from 'lucide-react-native/icons/screen-share-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { ColorName } from './theme';

export interface Problem {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
}

export const EMPTY_NAME_MESSAGE = 'Enter a name.';
export const FOCUS_FAILED_MESSAGE = 'Another window is in the way on the desktop. Try again.';

/** Whether only pairing again can recover from `reason`. */
export function needsPairing(
  reason: HostStatus | SessionEnd,
): reason is 'revoked' | 'identityChanged' {
  return reason === 'revoked' || reason === 'identityChanged';
}

export const CONNECTION_PROBLEMS: Record<ConnectionFailure, Problem> = {
  unreachable: {
    icon: MonitorOff,
    iconColor: 'warning',
    title: 'Can’t reach this desktop',
    message: 'It has to be on, awake and logged in, with the companion open.',
  },
  noNetwork: {
    icon: WifiOff,
    iconColor: 'warning',
    title: 'Connect to your home network or VPN',
    message: 'Remote Mac reaches your desktop only over a private network.',
  },
  localNetworkDenied: {
    icon: Network,
    iconColor: 'warning',
    title: 'Local Network access is off',
    message: 'Turn on Local Network for Remote Mac in Settings, so it can reach your desktop.',
  },
  identityChanged: {
    icon: ShieldAlert,
    iconColor: 'danger',
    title: 'Host identity changed',
    message:
      'This desktop answered with a different key, so nothing was sent. Pair again only if you reinstalled or reset its companion.',
  },
  revoked: {
    icon: MonitorX,
    iconColor: 'danger',
    title: 'Revoked',
    message: 'This desktop no longer trusts this phone. Pair again to use it.',
  },
};

export const BLOCKER_PROBLEMS: Record<HostBlocker, Problem> = {
  HOST_LOCKED: {
    icon: Lock,
    title: 'The desktop is locked',
    message: 'Unlock it, and this screen continues by itself.',
  },
  HOST_ASLEEP: {
    icon: Moon,
    title: 'The desktop is asleep',
    message: 'Wake it, and this screen continues by itself.',
  },
  SCREEN_RECORDING_DENIED: {
    icon: ScreenShareOff,
    iconColor: 'warning',
    title: 'Screen Recording permission is missing',
    message: 'On the desktop, open Permissions in the companion and allow Screen Recording.',
  },
  ACCESSIBILITY_DENIED: {
    icon: PointerOff,
    iconColor: 'warning',
    title: 'Accessibility permission is missing',
    message: 'On the desktop, open Permissions in the companion and allow Accessibility.',
  },
  PAIRING_IN_PROGRESS: {
    icon: QrCode,
    title: 'The desktop is pairing a phone',
    message: 'Finish pairing or close the code in the companion, and this screen continues.',
  },
};

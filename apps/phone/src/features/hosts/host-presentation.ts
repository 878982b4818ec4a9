import type { Host, HostStatus } from '@remote-mac/client';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { LucideIcon } from 'lucide-react-native';
import Laptop from 'lucide-react-native/icons/laptop';
import Monitor from 'lucide-react-native/icons/monitor';

import { CONNECTION_PROBLEMS, needsPairing } from '../../ui/problems';
import type { Status } from '../../ui/status-label';
import type { ColorName } from '../../ui/theme';

const MINUTE_MS = 60_000;
const LAPTOP_NAME_PATTERN = /book|laptop|thinkpad/i;

export const HOST_STATUSES: Record<HostStatus, Status> = {
  unknown: { label: 'Checking…', color: 'textSecondary' },
  online: { label: 'Online', color: 'success' },
  offline: { label: 'Offline', color: 'textSecondary' },
  revoked: { label: 'Revoked', color: 'danger' },
  identityChanged: { label: CONNECTION_PROBLEMS.identityChanged.title, color: 'danger' },
};

export function getDeviceIcon(hostName: string): LucideIcon {
  return LAPTOP_NAME_PATTERN.test(hostName) ? Laptop : Monitor;
}

export function getHostTile({ hostName, status }: Pick<Host, 'hostName' | 'status'>): {
  icon: LucideIcon;
  color: ColorName;
} {
  if (needsPairing(status)) return { icon: CONNECTION_PROBLEMS[status].icon, color: 'danger' };
  return { icon: getDeviceIcon(hostName), color: status === 'online' ? 'accent' : 'textSecondary' };
}

export function describeLastConnection(lastConnectedAt: string | null, nowEpochMs: number): string {
  if (lastConnectedAt === null) return 'Never connected';
  const connectedEpochMs = Date.parse(lastConnectedAt);
  if (nowEpochMs - connectedEpochMs < MINUTE_MS) return 'Connected just now';
  return `Connected ${formatDistanceStrict(connectedEpochMs, nowEpochMs, { addSuffix: true })}`;
}

import type { CompanionState } from '../../src/companion-state';

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export function hasAllPermissions({ desktopStatus }: CompanionState): boolean {
  return Object.values(desktopStatus.permissions).every((state) => state === 'granted');
}

/** "this Mac" or "this computer" */
export function getHostNoun({ platform }: CompanionState): string {
  return platform === 'macos' ? 'this Mac' : 'this computer';
}

export function getHostStatus(state: CompanionState): { label: string; tone: Tone } {
  if (!hasAllPermissions(state)) return { label: 'Needs permission', tone: 'warning' };
  if (state.addresses.length === 0) return { label: 'No private network', tone: 'warning' };
  if (state.desktopStatus.isLocked) return { label: 'Locked', tone: 'warning' };
  if (state.desktopStatus.isAsleep) return { label: 'Asleep', tone: 'warning' };
  if (state.session) return { label: 'In use', tone: 'accent' };
  return { label: 'Ready', tone: 'success' };
}

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Desktop } from '../../../apps/companion/src/desktop/desktop';
import { launchApp } from './open-desktop';
import type { VirtualDesktop } from './virtual-desktop';

/** An xterm whose program writes every byte that it receives to a file. */
export async function launchRecordingTerminal(virtualDesktop: VirtualDesktop, desktop: Desktop) {
  const filePath = join(virtualDesktop.homeDirectory, 'terminal-input');
  // The title is set last, so that the terminal is raw by the time the window is found.
  const script = `stty raw -echo; : > "$0"; printf '\\033]2;Recording\\007'; exec cat >> "$0"`;
  const command = ['xterm', '-u8', '-e', 'sh', '-c', script, filePath];
  const app = await launchApp(virtualDesktop, desktop, command, /^Recording$/);
  return { ...app, readInput: () => readFile(filePath, 'utf8') };
}

/** An xterm that shows nothing but `color`. */
export function launchColorWindow(
  virtualDesktop: VirtualDesktop,
  desktop: Desktop,
  color: string,
  geometry: string,
) {
  const command = [
    'xterm',
    '-T',
    color,
    '-bg',
    color,
    '-fg',
    color,
    '-geometry',
    geometry,
    '-e',
    'sleep',
    '600',
  ];
  return launchApp(virtualDesktop, desktop, command);
}

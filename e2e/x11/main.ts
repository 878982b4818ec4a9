// `npm run test:x11`: the X11 backend and the phone's UI against real Linux apps under Xvfb.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { ACCESSIBILITY_SERVICE_PATH } from './support/virtual-desktop';

/** The Debian package of each program that the tests run. */
const PACKAGES_BY_PROGRAM = {
  'dbus-daemon': 'dbus',
  featherpad: 'featherpad',
  geany: 'geany',
  'gnome-keyring-daemon': 'gnome-keyring',
  import: 'imagemagick',
  mousepad: 'mousepad',
  openbox: 'openbox',
  'secret-tool': 'libsecret-tools',
  setxkbmap: 'x11-xkb-utils',
  wmctrl: 'wmctrl',
  xclip: 'xclip',
  xdotool: 'xdotool',
  xev: 'x11-utils',
  xinput: 'xinput',
  xmodmap: 'x11-xserver-utils',
  xterm: 'xterm',
  Xvfb: 'xvfb',
};

function listMissingPackages(): string[] {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const missingPackages = Object.entries(PACKAGES_BY_PROGRAM)
    .filter(([program]) => !directories.some((directory) => existsSync(join(directory, program))))
    .map(([, packageName]) => packageName);
  if (!existsSync(ACCESSIBILITY_SERVICE_PATH)) missingPackages.push('at-spi2-core');
  return missingPackages;
}

function runSuite(command: string, subcommand: string): boolean {
  const configPath = join(import.meta.dirname, `${command}.config.ts`);
  return (
    spawnSync(command, [subcommand, '--config', configPath], { stdio: 'inherit' }).status === 0
  );
}

const missingPackages = listMissingPackages();
if (missingPackages.length > 0) {
  console.error(`test:x11 needs Linux with these Debian packages: ${missingPackages.join(' ')}`);
  process.exitCode = 1;
} else {
  const results = [runSuite('vitest', 'run'), runSuite('playwright', 'test')];
  process.exitCode = results.includes(false) ? 1 : 0;
}

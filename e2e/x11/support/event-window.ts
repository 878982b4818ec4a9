import type { Point } from '@remote-mac/protocol';

import type { Desktop } from '../../../apps/companion/src/desktop/desktop';
import { waitUntil } from '../../../dev/fakes/wait-until';
import type { VirtualDesktop } from './virtual-desktop';

const INPUT_EVENT_PATTERN =
  /^(?<type>(?:Button|Key)(?:Press|Release)|MotionNotify) event.*\n.*, \((?<x>-?\d+),(?<y>-?\d+)\), root.*\n\s+state (?<state>0x\w+), (?:button (?<button>\d+)|keycode \d+ \(keysym 0x\w+, (?<key>\w+))?/gm;

interface InputEvent extends Point {
  type: string;
  state: number;
  button: number;
  key: string | undefined;
}

/** xev: a window that prints the input that it receives, with positions in its client area. */
export async function launchEventWindow(
  virtualDesktop: VirtualDesktop,
  desktop: Desktop,
  { title = 'Events', geometry = '400x300+200+200' } = {},
) {
  const args = ['-oL', 'xev', '-name', title, '-geometry', geometry];
  const child = virtualDesktop.startProcess('stdbuf', args, {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  let output = '';
  child.stdout?.on('data', (chunk) => (output += chunk));
  const { windowId } = await waitUntil('xev opens its window', async () =>
    (await desktop.listWindows()).find((window) => window.title === title),
  );

  function listEvents(typePattern = /./): InputEvent[] {
    return [...output.matchAll(INPUT_EVENT_PATTERN)]
      .map(({ groups: { type = '', x, y, state, button, key } = {} }) => {
        return {
          type,
          x: Number(x),
          y: Number(y),
          state: Number(state),
          button: Number(button),
          key,
        };
      })
      .filter(({ type }) => typePattern.test(type));
  }

  return { child, windowId, listEvents, readOutput: () => output };
}

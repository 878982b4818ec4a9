// Reads and changes the display with standard tools, independently of the backend under test.
import type { Point, Rect, Size } from '@remote-mac/protocol';

import { getXWindowId } from '../../../apps/companion/src/desktop/x11/windows/public-window-id';
import { waitUntil } from '../../../dev/fakes/wait-until';
import type { VirtualDesktop } from './virtual-desktop';

export async function runTool(
  virtualDesktop: VirtualDesktop,
  command: string,
  ...args: (string | number)[]
) {
  return (await virtualDesktop.runCommand(command, args.map(String))).toString();
}

/** In root coordinates. */
export async function readWindowInfo(virtualDesktop: VirtualDesktop, windowId: number) {
  const output = await runTool(virtualDesktop, 'xwininfo', '-id', getXWindowId(windowId));
  const readField = (label: string) =>
    Number(new RegExp(`${label}:\\s+(-?\\d+)`).exec(output)?.[1]);
  const rect: Rect = {
    x: readField('Absolute upper-left X'),
    y: readField('Absolute upper-left Y'),
    width: readField('Width'),
    height: readField('Height'),
  };
  return { rect, isViewable: output.includes('IsViewable') };
}

/** Where the client area starts within the frame. */
export async function readClientOffset(
  virtualDesktop: VirtualDesktop,
  windowId: number,
): Promise<Point> {
  const output = await runTool(
    virtualDesktop,
    'xprop',
    '-id',
    getXWindowId(windowId),
    '_NET_FRAME_EXTENTS',
  );
  const [left = 0, , top = 0] = output.split('=')[1]?.split(',').map(Number) ?? [];
  return { x: left, y: top };
}

/** Moves the frame's top-left corner. */
export async function moveWindow(
  virtualDesktop: VirtualDesktop,
  windowId: number,
  { x, y }: Point,
) {
  const offset = await readClientOffset(virtualDesktop, windowId);
  await runTool(
    virtualDesktop,
    'wmctrl',
    '-i',
    '-r',
    getXWindowId(windowId),
    '-e',
    `1,${x},${y},-1,-1`,
  );
  await waitUntil('the window has moved', async () => {
    const { rect } = await readWindowInfo(virtualDesktop, windowId);
    return rect.x === x + offset.x && rect.y === y + offset.y;
  });
}

export async function addWindowState(
  virtualDesktop: VirtualDesktop,
  windowId: number,
  states: string,
) {
  await runTool(
    virtualDesktop,
    'wmctrl',
    '-i',
    '-r',
    getXWindowId(windowId),
    '-b',
    `add,${states}`,
  );
  await waitUntil(`the window is ${states}`, async () => {
    const output = await readWindowState(virtualDesktop, windowId);
    return states.split(',').every((state) => output.includes(state.toUpperCase()));
  });
}

export async function activateWindow(virtualDesktop: VirtualDesktop, windowId: number) {
  await runTool(virtualDesktop, 'xdotool', 'windowactivate', '--sync', getXWindowId(windowId));
}

export async function minimizeWindow(virtualDesktop: VirtualDesktop, windowId: number) {
  await runTool(virtualDesktop, 'xdotool', 'windowminimize', '--sync', getXWindowId(windowId));
}

/** The RGBA pixels that the screen shows in `rect`. */
export function captureScreen(virtualDesktop: VirtualDesktop, { x, y, width, height }: Rect) {
  const crop = `${width}x${height}+${x}+${y}`;
  return virtualDesktop.runCommand('import', [
    '-silent',
    '-window',
    'root',
    '-crop',
    crop,
    '-depth',
    '8',
    'rgba:-',
  ]);
}

/** The rectangle of the topmost open menu of an app, or null. */
export async function findPopupRect(virtualDesktop: VirtualDesktop, className: string) {
  const search = ['search', '--onlyvisible', '--maxdepth', 1, '--class', className];
  const output = await runTool(virtualDesktop, 'xdotool', ...search).catch(() => '');
  const windowId = output.trim().split('\n').at(-1);
  return windowId ? (await readWindowInfo(virtualDesktop, Number(windowId))).rect : null;
}

/** The keycodes and buttons that the XTEST devices hold down. */
export async function listHeldInput(virtualDesktop: VirtualDesktop): Promise<string[]> {
  const outputs = await Promise.all(
    ['keyboard', 'pointer'].map((device) =>
      runTool(virtualDesktop, 'xinput', 'query-state', `Virtual core XTEST ${device}`),
    ),
  );
  return outputs.join('').match(/\w+\[\d+\](?==down)/g) ?? [];
}

export async function renameWindow(
  virtualDesktop: VirtualDesktop,
  windowId: number,
  title: string,
) {
  await runTool(virtualDesktop, 'wmctrl', '-i', '-r', getXWindowId(windowId), '-N', title);
}

export async function resizeWindow(
  virtualDesktop: VirtualDesktop,
  windowId: number,
  { width, height }: Size,
) {
  await runTool(
    virtualDesktop,
    'xdotool',
    'windowsize',
    '--sync',
    getXWindowId(windowId),
    width,
    height,
  );
}

export function readWindowState(virtualDesktop: VirtualDesktop, windowId: number): Promise<string> {
  return runTool(virtualDesktop, 'xprop', '-id', getXWindowId(windowId), '_NET_WM_STATE');
}

/** In root coordinates. */
export async function readPointerPosition(virtualDesktop: VirtualDesktop): Promise<Point> {
  const [x = NaN, y = NaN] =
    (await runTool(virtualDesktop, 'xdotool', 'getmouselocation')).match(/\d+/g)?.map(Number) ?? [];
  return { x, y };
}

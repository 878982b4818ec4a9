import type { Modifier, Rect } from '@remote-mac/protocol';

import type { SimulatorCommand } from '../../desktop';
import { DesktopError } from '../../desktop-error';
import type { ManagedWindow } from './screen-snapshot';

const EMULATOR_TITLE_PATTERN = /^Android Emulator - .+:\d+$/;

export function isAndroidEmulator(window: ManagedWindow): boolean {
  return EMULATOR_TITLE_PATTERN.test(window.title);
}

/** The area that is streamed, and the origin of the phone's points. */
export function getStreamedRect(window: ManagedWindow): Rect {
  return isAndroidEmulator(window) ? window.clientRect : window.frame;
}

/** The emulator's keyboard shortcut for `command`. Null when it already has that orientation. */
export function getEmulatorShortcut(
  window: ManagedWindow,
  command: SimulatorCommand,
): { key: string; modifiers: Modifier[] } | null {
  if (!isAndroidEmulator(window) || command.type === 'pinch') {
    throw new DesktopError(
      'UNSUPPORTED',
      `Window ${window.windowId} has no ${command.type} command`,
    );
  }
  if (command.type === 'home') return { key: 'h', modifiers: ['control'] };
  const isLandscape = window.clientRect.width > window.clientRect.height;
  if (isLandscape === (command.orientation === 'landscape')) return null;
  return { key: isLandscape ? 'ArrowRight' : 'ArrowLeft', modifiers: ['control'] };
}

import type { Orientation, Size } from '@remote-mac/protocol';

import type { MenuNode } from '../../desktop';
import type { Simulator } from './detect-simulator';

/** The absolute command first. The window turns with the device, so either landscape is upright. */
const MENU_TITLES: Record<Orientation, string[]> = {
  portrait: ['Portrait', 'Rotate Right'],
  landscape: ['Landscape Left', 'Rotate Left'],
};

export type RotationPlan =
  | { type: 'none' }
  | { type: 'menu'; elementId: number }
  | { type: 'devicectl'; orientation: 'portrait' | 'landscapeLeft' }
  /** Each step turns the emulator 90 degrees clockwise. */
  | { type: 'adb'; stepCount: number }
  | { type: 'unsupported' };

export function getOrientation({ width, height }: Size): Orientation {
  return width > height ? 'landscape' : 'portrait';
}

export function planRotation(
  simulatorType: Simulator['type'],
  screenSize: Size,
  orientation: Orientation,
  commands: MenuNode[],
): RotationPlan {
  if (getOrientation(screenSize) === orientation) return { type: 'none' };
  const isLandscape = orientation === 'landscape';
  if (simulatorType === 'android') return { type: 'adb', stepCount: isLandscape ? 1 : 3 };
  const command = findCommand(commands, MENU_TITLES[orientation]);
  if (command) return { type: 'menu', elementId: command.index };
  if (simulatorType === 'simulator') return { type: 'unsupported' };
  return { type: 'devicectl', orientation: isLandscape ? 'landscapeLeft' : 'portrait' };
}

/** By title across all menus, because each Xcode version arranges them differently. */
export function findCommand(commands: MenuNode[], titles: string[]): MenuNode | undefined {
  return titles.flatMap((title) =>
    commands.filter((command) => command.isEnabled && command.title === title),
  )[0];
}

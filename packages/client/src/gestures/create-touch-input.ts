import type { Clock, Point } from '@remote-mac/protocol';

import { GestureRecognizer } from './gesture-recognizer';
import { RemoteMouse } from './remote-mouse';
import { SimulatorInput } from './simulator-input';
import type { GestureOutput, TouchInput } from './touch-input';
import { TouchMode } from './touch-mode';
import { TrackpadMode } from './trackpad-mode';

export type TouchInputMode = 'touch' | 'trackpad' | 'simulator';

/** `pointer` is the window point at which the trackpad's pointer starts. */
export function createTouchInput(
  mode: TouchInputMode,
  clock: Clock,
  output: GestureOutput,
  pointer: Point,
): TouchInput {
  const mouse = new RemoteMouse(clock, output);
  switch (mode) {
    case 'touch':
      return new GestureRecognizer(clock, new TouchMode(mouse));
    case 'trackpad':
      return new GestureRecognizer(clock, new TrackpadMode(mouse, output, pointer));
    case 'simulator':
      return new SimulatorInput(mouse, output);
  }
}

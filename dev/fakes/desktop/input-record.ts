import type { Modifier, Point } from '@remote-mac/protocol';

import type { PointerAction, SimulatorCommand } from '../../../apps/companion/src/desktop/desktop';

/** One input call that `FakeDesktop` received. */
export type InputRecord = { windowId: number } & (
  | ({ kind: 'pointer' } & PointerAction)
  | { kind: 'scroll'; point: Point; delta: Point }
  | { kind: 'text'; text: string }
  | { kind: 'key'; key: string; modifiers: readonly Modifier[] }
  | { kind: 'simulator'; command: SimulatorCommand }
);

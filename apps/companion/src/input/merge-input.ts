import type { InputMessage } from '@remote-mac/protocol';

/** One message with the effect of `earlier` followed by `later`, or null if there is none. */
export function mergeInput(earlier: InputMessage, later: InputMessage): InputMessage | null {
  if (earlier.t === 'input' && later.t === 'input') {
    return earlier.kind === 'move' && later.kind === 'move' ? later : null;
  }
  if (earlier.t === 'simulator.pinch' && later.t === 'simulator.pinch') {
    return earlier.phase === 'move' && later.phase === 'move' ? later : null;
  }
  if (earlier.t === 'scroll' && later.t === 'scroll') {
    // Another point can lie over another scroll view.
    if (earlier.x !== later.x || earlier.y !== later.y) return null;
    const deltaX = earlier.deltaX + later.deltaX;
    const deltaY = earlier.deltaY + later.deltaY;
    return { ...later, deltaX, deltaY };
  }
  return null;
}

import type { InputMessage, Point } from '@remote-mac/protocol';

const SCROLL_STEP_POINTS = 240;

/** The gestures that a screen reader offers as actions. */
export const WINDOW_ACTIONS = [
  { name: 'activate', label: 'Click' },
  { name: 'rightClick', label: 'Right-click' },
  { name: 'scrollUp', label: 'Scroll up' },
  { name: 'scrollDown', label: 'Scroll down' },
];

export function createActionMessage(actionName: string, { x, y }: Point): InputMessage | null {
  switch (actionName) {
    case 'activate':
      return { t: 'input', kind: 'tap', x, y };
    case 'rightClick':
      return { t: 'input', kind: 'rightClick', x, y };
    case 'scrollUp':
      return { t: 'scroll', x, y, deltaX: 0, deltaY: SCROLL_STEP_POINTS };
    case 'scrollDown':
      return { t: 'scroll', x, y, deltaX: 0, deltaY: -SCROLL_STEP_POINTS };
    default:
      return null;
  }
}

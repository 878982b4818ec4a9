import { intersectRects } from '../../rects';
import { findManagedWindow, type ScreenSnapshot, type TopLevelWindow } from './screen-snapshot';

/** Bounds the walk along `WM_TRANSIENT_FOR`, which an app can make cyclic. */
const MAX_TRANSIENT_DEPTH = 16;

/**
 * The viewable top-level windows that the phone may see and control when it streams `windowId`:
 * the window, its dialogs and its menus, bottom to top.
 */
export function selectWindowGroup(snapshot: ScreenSnapshot, windowId: number): TopLevelWindow[] {
  const managedMembers = snapshot.managedWindows.filter((window) =>
    listTransientChain(snapshot, window.windowId).includes(windowId),
  );
  const isSameClient = (firstId: number, secondId: number) =>
    ((firstId ^ secondId) & ~snapshot.resourceMask) === 0;

  function isMemberPopup({ topLevelId, rect, transientFor }: TopLevelWindow): boolean {
    if (!managedMembers.some((member) => isSameClient(member.windowId, topLevelId))) return false;
    // Toolkits keep helper windows mapped outside the screen.
    if (!intersectRects(rect, snapshot.screenRect)) return false;
    const chain = listTransientChain(snapshot, transientFor);
    return chain.includes(windowId) || !chain.some((id) => findManagedWindow(snapshot, id));
  }

  return snapshot.topLevelWindows.filter(
    (window) =>
      managedMembers.some((member) => member.topLevelId === window.topLevelId) ||
      (window.isPopup && isMemberPopup(window)),
  );
}

/** `windowId`, the window that it is transient for, and so on. */
function listTransientChain(snapshot: ScreenSnapshot, windowId: number): number[] {
  const chain = [windowId];
  let currentId = windowId;
  while (chain.length < MAX_TRANSIENT_DEPTH) {
    const window =
      findManagedWindow(snapshot, currentId) ??
      snapshot.topLevelWindows.find(({ topLevelId }) => topLevelId === currentId);
    if (!window?.transientFor) break;
    currentId = window.transientFor;
    chain.push(currentId);
  }
  return chain;
}

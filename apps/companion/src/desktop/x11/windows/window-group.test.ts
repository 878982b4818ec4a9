import { describe, expect, it } from 'vitest';

import { selectWindowGroup } from './window-group';

const RECT = { x: 10, y: 10, width: 100, height: 100 };
// The bits above the resource mask name the X client.
const EDITOR = 0x200001;
const SIBLING = 0x200002;
const DIALOG = 0x200003;
const POPUP = 0x200004;
const OTHER_APP = 0x400001;
const OTHER_POPUP = 0x400002;

/** Each window is its own top-level window, as without a reparenting window manager. */
function selectIds(managed, popups = []) {
  const createWindow = (isPopup) => (window) => ({
    topLevelId: window.windowId,
    rect: RECT,
    transientFor: 0,
    isPopup,
    ...window,
  });
  const managedWindows = [{ windowId: EDITOR }, ...managed].map(createWindow(false));
  const snapshot = {
    managedWindows,
    topLevelWindows: [...managedWindows, ...popups.map(createWindow(true))],
    screenRect: { x: 0, y: 0, width: 800, height: 600 },
    resourceMask: 0x1fffff,
  };
  return selectWindowGroup(snapshot, EDITOR).map(({ topLevelId }) => topLevelId);
}

describe('selectWindowGroup', () => {
  it('leaves out sibling windows and other apps', () => {
    expect(selectIds([{ windowId: SIBLING }, { windowId: OTHER_APP }])).toEqual([EDITOR]);
  });

  it("includes a dialog and the dialog's menu", () => {
    const ids = selectIds(
      [{ windowId: DIALOG, transientFor: EDITOR }],
      [{ windowId: POPUP, transientFor: DIALOG }],
    );
    expect(ids).toEqual([EDITOR, DIALOG, POPUP]);
  });

  it('includes a popup of the same client that names no window', () => {
    expect(selectIds([], [{ windowId: POPUP }, { windowId: OTHER_POPUP }])).toEqual([
      EDITOR,
      POPUP,
    ]);
  });

  it('leaves out the menu of a sibling window', () => {
    expect(
      selectIds([{ windowId: SIBLING }], [{ windowId: POPUP, transientFor: SIBLING }]),
    ).toEqual([EDITOR]);
  });

  it('leaves out a helper window outside the screen', () => {
    expect(selectIds([], [{ windowId: POPUP, rect: { ...RECT, x: -200 } }])).toEqual([EDITOR]);
  });

  it('ends on windows that are transient for each other', () => {
    const cycle = [
      { windowId: SIBLING, transientFor: DIALOG },
      { windowId: DIALOG, transientFor: SIBLING },
    ];
    expect(selectIds(cycle)).toEqual([EDITOR]);
  });
});

import type { Rect } from '@remote-mac/protocol';

import { catchPeerError, type DbusObject } from '../dbus-client';
import type { ManagedWindow } from '../windows/screen-snapshot';
import type { AccessibilityBus } from './accessibility-bus';

const ROLE_MENU_BAR = 34;
const MAX_SEARCH_DEPTH = 12;
const MAX_LEVEL_SIZE = 100;

/** Null when the app publishes no menu bar for the window. */
export async function findMenuBar(
  bus: AccessibilityBus,
  processId: number,
  window: ManagedWindow,
): Promise<DbusObject | null> {
  const frame = await findFrame(bus, processId, window);
  // Breadth first, since a menu bar is near the top of the widget tree.
  let level = frame ? [frame] : [];
  for (let depth = 0; depth < MAX_SEARCH_DEPTH && level.length > 0; depth++) {
    const roles = await Promise.all(level.map((node) => catchPeerError(bus.readRole(node))));
    const menuBar = level[roles.indexOf(ROLE_MENU_BAR)];
    if (menuBar) return menuBar;
    const children = await Promise.all(
      level.map((node) => catchPeerError(listChildrenWithinLimit(bus, node))),
    );
    level = children.flatMap((nodes) => nodes ?? []).slice(0, MAX_LEVEL_SIZE);
  }
  return null;
}

/** Asking a table or a document for its children makes the app create every one of them. */
async function listChildrenWithinLimit(
  bus: AccessibilityBus,
  node: DbusObject,
): Promise<DbusObject[]> {
  const childCount = await bus.readChildCount(node);
  return childCount > 0 && childCount <= MAX_LEVEL_SIZE ? bus.listChildren(node) : [];
}

/** AT-SPI does not know X window ids, so the frame is matched by title, then by position. */
async function findFrame(bus: AccessibilityBus, processId: number, window: ManagedWindow) {
  const applications = await bus.findApplications(processId);
  const frames = (await Promise.all(applications.map((app) => bus.listChildren(app)))).flat();
  const candidates = await Promise.all(
    frames.map(async (frame) => {
      const [name, extents] = await Promise.all([
        catchPeerError(bus.readName(frame)),
        catchPeerError(bus.readExtents(frame)),
      ]);
      return {
        frame,
        hasTitle: name === window.title.trim(),
        distance: extents ? measureDistance(extents, window.clientRect) : Number.MAX_VALUE,
      };
    }),
  );
  candidates.sort(
    (first, second) =>
      Number(second.hasTitle) - Number(first.hasTitle) || first.distance - second.distance,
  );
  return candidates[0]?.frame ?? null;
}

function measureDistance(first: Rect, second: Rect): number {
  return Math.hypot(
    first.x - second.x,
    first.y - second.y,
    first.width - second.width,
    first.height - second.height,
  );
}

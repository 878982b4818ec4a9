import type { Rect } from '@remote-mac/protocol';
import x11, { type Geometry, type WindowAttributes } from 'x11';

import { readNumbers, readText } from '../connection/properties';
import { catchRequestError } from '../connection/request-tracker';
import { NONE, type XConnection } from '../connection/x-connection';
import { readProcessId } from './process-info';
import type { ManagedWindow, ScreenSnapshot, TopLevelWindow } from './screen-snapshot';

const MAP_STATE_VIEWABLE = 2;

/** Windows that are destroyed during the read are left out. */
export async function readScreenSnapshot(connection: XConnection): Promise<ScreenSnapshot> {
  const { root, extensions } = connection;
  const rootTree = queryTree(connection, root);
  const [managedWindows, topLevelWindows, rootGeometry, monitors, workArea] = await Promise.all([
    readNumbers(connection, root, '_NET_CLIENT_LIST').then((windowIds) =>
      readExistingWindows(windowIds, (windowId) => readManagedWindow(connection, windowId)),
    ),
    rootTree.then(({ children }) =>
      readExistingWindows(children, (windowId) => readTopLevelWindow(connection, windowId)),
    ),
    readGeometry(connection, root),
    connection.sendRequest<Rect[]>((done) => extensions.xinerama.QueryScreens(done)),
    readNumbers(connection, root, '_NET_WORKAREA'),
  ]);
  // _NET_CLIENT_LIST_STACKING has this order too, but openbox rewrites it on every click, which would
  // invalidate the snapshot on the latency path.
  const { children: stackedIds } = await rootTree;
  managedWindows.sort(
    (first, second) => stackedIds.indexOf(first.topLevelId) - stackedIds.indexOf(second.topLevelId),
  );
  const screenRect = getOuterRect(rootGeometry);
  const [x = 0, y = 0, width = screenRect.width, height = screenRect.height] = workArea;
  return {
    managedWindows,
    topLevelWindows,
    screenRect,
    monitors: monitors.length > 0 ? monitors : [screenRect],
    workArea: { x, y, width, height },
    resourceMask: connection.display.resource_mask,
  };
}

export function queryTree(connection: XConnection, windowId: number) {
  return connection.sendRequest<{ parent: number; children: number[] }>((done) =>
    connection.client.QueryTree(windowId, done),
  );
}

export function readGeometry(connection: XConnection, windowId: number): Promise<Geometry> {
  return connection.sendRequest((done) => connection.client.GetGeometry(windowId, done));
}

/** The ancestor of `windowId`, or itself, that is a child of the root window. */
export async function findTopLevelId(connection: XConnection, windowId: number): Promise<number> {
  const { parent } = await queryTree(connection, windowId);
  if (parent === connection.root || parent === NONE) return windowId;
  return findTopLevelId(connection, parent);
}

async function readExistingWindows<Value>(
  windowIds: number[],
  readWindow: (windowId: number) => Promise<Value | null>,
): Promise<Value[]> {
  const values = await Promise.all(windowIds.map((id) => catchRequestError(readWindow(id))));
  return values.filter((value) => value !== null);
}

async function readTopLevelWindow(
  connection: XConnection,
  topLevelId: number,
): Promise<TopLevelWindow | null> {
  const attributes = await readAttributes(connection, topLevelId);
  if (attributes.mapState !== MAP_STATE_VIEWABLE || attributes.klass === x11.InputOnly) return null;
  const [geometry, [transientFor = NONE]] = await Promise.all([
    readGeometry(connection, topLevelId),
    readNumbers(connection, topLevelId, 'WM_TRANSIENT_FOR'),
  ]);
  return {
    topLevelId,
    rect: getOuterRect(geometry),
    borderWidth: geometry.borderWidth,
    visual: attributes.visual,
    depth: geometry.depth,
    isPopup: Boolean(attributes.overrideRedirect),
    transientFor,
  };
}

async function readManagedWindow(
  connection: XConnection,
  windowId: number,
): Promise<ManagedWindow> {
  const { client, getAtom } = connection;
  // Selected before the window is read, so that no change is missed. A window manager resizes and
  // maps a window separately from its frame.
  client.ChangeWindowAttributes(windowId, {
    eventMask: x11.eventMask.PropertyChange | x11.eventMask.StructureNotify,
  });
  const [
    topLevelId,
    processId,
    rects,
    attributes,
    title,
    legacyTitle,
    [transientFor = NONE],
    [type],
    states,
  ] = await Promise.all([
    findTopLevelId(connection, windowId),
    readProcessId(connection, windowId),
    readWindowRects(connection, windowId),
    readAttributes(connection, windowId),
    readText(connection, windowId, '_NET_WM_NAME'),
    readText(connection, windowId, 'WM_NAME'),
    readNumbers(connection, windowId, 'WM_TRANSIENT_FOR'),
    readNumbers(connection, windowId, '_NET_WM_WINDOW_TYPE'),
    readNumbers(connection, windowId, '_NET_WM_STATE'),
  ]);
  return {
    windowId,
    topLevelId,
    processId,
    ...rects,
    title: title || legacyTitle,
    transientFor,
    isApplicationWindow:
      type === undefined ||
      type === getAtom('_NET_WM_WINDOW_TYPE_NORMAL') ||
      type === getAtom('_NET_WM_WINDOW_TYPE_DIALOG'),
    isViewable: attributes.mapState === MAP_STATE_VIEWABLE,
    isFullScreen: states.includes(getAtom('_NET_WM_STATE_FULLSCREEN')),
    isMaximized:
      states.includes(getAtom('_NET_WM_STATE_MAXIMIZED_HORZ')) ||
      states.includes(getAtom('_NET_WM_STATE_MAXIMIZED_VERT')),
  };
}

async function readWindowRects(connection: XConnection, windowId: number) {
  const [origin, { width, height }, decorationExtents, shadowExtents] = await Promise.all([
    connection.sendRequest<{ destX: number; destY: number }>((done) =>
      connection.client.TranslateCoordinates(windowId, connection.root, 0, 0, done),
    ),
    readGeometry(connection, windowId),
    readNumbers(connection, windowId, '_NET_FRAME_EXTENTS'),
    readNumbers(connection, windowId, '_GTK_FRAME_EXTENTS'),
  ]);
  const clientRect = { x: origin.destX, y: origin.destY, width, height };
  const shadowInsets = shadowExtents.map((extent) => -extent);
  return { clientRect, frame: expandRect(expandRect(clientRect, decorationExtents), shadowInsets) };
}

function expandRect(rect: Rect, [left = 0, right = 0, top = 0, bottom = 0]: number[]): Rect {
  return {
    x: rect.x - left,
    y: rect.y - top,
    width: rect.width + left + right,
    height: rect.height + top + bottom,
  };
}

function readAttributes(connection: XConnection, windowId: number): Promise<WindowAttributes> {
  return connection.sendRequest((done) => connection.client.GetWindowAttributes(windowId, done));
}

function getOuterRect({ xPos, yPos, width, height, borderWidth }: Geometry): Rect {
  return { x: xPos, y: yPos, width: width + 2 * borderWidth, height: height + 2 * borderWidth };
}

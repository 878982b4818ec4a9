import type { WindowInfo } from '../bridge/message-values';
import { ignoreAppRefusal } from '../bridge/platform-error';
import { NORMAL_WINDOW_LAYER, type WindowDirectory, type WindowSnapshot } from './window-directory';
import { isAuxiliaryWindow, matchWindow, type WindowElements } from './window-elements';

/** The menu bar and its status items. */
const MENU_BAR_LAYERS = [24, 25];
const PANEL_SERVICE_BUNDLE_ID = 'com.apple.appkit.xpc.openAndSavePanelService';

/** The menus, sheets, popovers and dialogs in front of a window. They are shown and take input. */
export async function findAttachedWindows(
  { window, onScreenWindows }: WindowSnapshot,
  directory: WindowDirectory,
  elements: WindowElements,
): Promise<WindowInfo[]> {
  const windowIndex = onScreenWindows.findIndex(({ windowId }) => windowId === window.windowId);
  const windowsInFront = onScreenWindows
    .slice(0, Math.max(0, windowIndex))
    .filter(({ layer, alpha }) => alpha > 0 && !MENU_BAR_LAYERS.includes(layer));
  const ownWindows = windowsInFront.filter(({ processId }) => processId === window.processId);
  const foreignWindows = windowsInFront.filter(({ processId }) => processId !== window.processId);
  return [
    ...(await removeDocumentWindows(ownWindows, window.processId, elements)),
    ...(await findFilePanels(foreignWindows, directory)),
  ];
}

async function removeDocumentWindows(
  windows: WindowInfo[],
  processId: number,
  elements: WindowElements,
): Promise<WindowInfo[]> {
  if (!windows.some(({ layer }) => layer === NORMAL_WINDOW_LAYER)) return windows;
  // The picture has to go on while the app is too busy to answer.
  const appElements = (await elements.listElements(processId).catch(ignoreAppRefusal)) ?? [];
  return windows.filter((window) => {
    const element = matchWindow(window, appElements);
    return window.layer !== NORMAL_WINDOW_LAYER || !element || isAuxiliaryWindow(element);
  });
}

/**
 * A system service owns Open and Save panels, and macOS does not tell for which app. A panel counts
 * as ours when no other app's window lies between it and ours.
 */
async function findFilePanels(
  foreignWindows: WindowInfo[],
  directory: WindowDirectory,
): Promise<WindowInfo[]> {
  if (foreignWindows.length === 0) return [];
  const applications = await directory.listApplications(foreignWindows);
  const panels: WindowInfo[] = [];
  for (const window of foreignWindows.toReversed()) {
    const bundleId = applications.get(window.processId)?.bundleId;
    if (bundleId === PANEL_SERVICE_BUNDLE_ID) panels.push(window);
    else if (window.layer === NORMAL_WINDOW_LAYER) break;
  }
  return panels;
}

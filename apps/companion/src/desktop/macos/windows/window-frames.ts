import type { Rect } from '@remote-mac/protocol';
import { z } from 'zod';

import { DesktopError } from '../../desktop-error';
import { attributeTypes, readApplication, writeAttribute } from '../accessibility';
import type { Bridge } from '../bridge/bridge';
import type { WindowInfo } from '../bridge/message-values';
import { ignoreAppRefusal } from '../bridge/platform-error';
import type { WindowElement, WindowElements } from './window-elements';

const ENHANCED_INTERFACE = 'AXEnhancedUserInterface';
const animationSchema = z.object({ [ENHANCED_INTERFACE]: attributeTypes.boolean });

/** Prefers the app's own figure, because the window server's lags behind a resize. */
export async function getWindowFrame(elements: WindowElements, window: WindowInfo): Promise<Rect> {
  const element = await elements.findElement(window).catch(ignoreAppRefusal);
  return element ? getElementFrame(element) : window.frame;
}

/** Resolves with the frame that the app accepted. A full-screen window is left as it is. */
export async function setWindowFrame(
  bridge: Bridge,
  elements: WindowElements,
  window: WindowInfo,
  { x, y, width, height }: Rect,
): Promise<Rect> {
  const element = await elements.findElement(window);
  if (!element) {
    throw new DesktopError('UNSUPPORTED', `Window ${window.windowId} has no Accessibility element`);
  }
  if (element.AXFullScreen) return getElementFrame(element);

  const application = await readApplication(bridge, window.processId, animationSchema);
  const setAnimated = async (isAnimated: boolean) => {
    if (!application?.[ENHANCED_INTERFACE]) return;
    const { elementId } = application;
    await writeAttribute(bridge, elementId, ENHANCED_INTERFACE, isAnimated).catch(ignoreAppRefusal);
  };
  const { elementId } = element;
  // An animated change ends at the wrong size.
  await setAnimated(false);
  try {
    // The display's edge limits the size at the old position, so the size is set on both sides.
    await writeAttribute(bridge, elementId, 'AXSize', { width, height }).catch(ignoreAppRefusal);
    await writeAttribute(bridge, elementId, 'AXPosition', { x, y }).catch(ignoreAppRefusal);
    await writeAttribute(bridge, elementId, 'AXSize', { width, height }).catch(ignoreAppRefusal);
  } finally {
    await setAnimated(true);
  }
  return getWindowFrame(elements, window);
}

function getElementFrame({ AXPosition, AXSize }: WindowElement): Rect {
  return { ...AXPosition, ...AXSize };
}

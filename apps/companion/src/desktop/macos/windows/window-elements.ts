import { z } from 'zod';

import { attributeTypes, readApplication, readElements, type Element } from '../accessibility';
import type { Bridge } from '../bridge/bridge';
import type { WindowInfo } from '../bridge/message-values';

const FRAME_TOLERANCE_POINTS = 5;
/** The oldest entry is dropped past it. */
const MAX_REMEMBERED_WINDOW_COUNT = 64;
const DIALOG_SUBROLES = ['AXDialog', 'AXSystemDialog', 'AXFloatingWindow'];
/** A modeless Open or Save panel can have the subrole of a document window. */
const FILE_PANEL_IDENTIFIERS = ['open-panel', 'save-panel'];

const windowListSchema = z.object({ AXWindows: attributeTypes.elements });
const windowSchema = z.object({
  AXRole: attributeTypes.string,
  AXSubrole: attributeTypes.string,
  AXIdentifier: attributeTypes.string,
  AXTitle: attributeTypes.string,
  AXPosition: attributeTypes.point,
  AXSize: attributeTypes.size,
  AXParent: attributeTypes.element,
  AXModal: attributeTypes.boolean,
  AXMinimized: attributeTypes.boolean,
  AXFullScreen: attributeTypes.boolean,
});

/** `windowId` is 0 where macOS does not tell it. */
export type WindowElement = Element<typeof windowSchema> & { windowId: number };

/** Maps the window server's windows to their Accessibility elements. */
export class WindowElements {
  /** `AXWindows` omits windows on other Spaces, but an element found earlier still works. */
  private readonly elementIdsByWindowId = new Map<number, number>();

  constructor(private readonly bridge: Bridge) {}

  async findElement(window: WindowInfo): Promise<WindowElement | null> {
    const rememberedElement = await this.readWindow(
      this.elementIdsByWindowId.get(window.windowId) ?? null,
    );
    if (rememberedElement) return rememberedElement;
    const element = matchWindow(window, await this.listElements(window.processId));
    if (element) this.rememberElement(window.windowId, element.elementId);
    return element;
  }

  /** Whether the window had an element, which its app has since destroyed. */
  async isDestroyed(window: WindowInfo): Promise<boolean> {
    return this.elementIdsByWindowId.has(window.windowId) && !(await this.findElement(window));
  }

  async listElements(processId: number): Promise<WindowElement[]> {
    const application = await readApplication(this.bridge, processId, windowListSchema);
    return this.readWindows(application?.AXWindows ?? []);
  }

  async readWindow(elementId: number | null): Promise<WindowElement | null> {
    const [element] = await this.readWindows(elementId === null ? [] : [elementId]);
    return element ?? null;
  }

  private async readWindows(elementIds: number[]): Promise<WindowElement[]> {
    const elements = await readElements(this.bridge, elementIds, windowSchema);
    if (elements.length === 0) return [];
    const { windowIds } = await this.bridge.sendRequest('getWindowIds', {
      elementIds: elements.map((element) => element.elementId),
    });
    return elements.map((element, index) => ({ ...element, windowId: windowIds[index] ?? 0 }));
  }

  private rememberElement(windowId: number, elementId: number): void {
    this.elementIdsByWindowId.set(windowId, elementId);
    const [oldestWindowId = windowId] = this.elementIdsByWindowId.keys();
    if (this.elementIdsByWindowId.size > MAX_REMEMBERED_WINDOW_COUNT) {
      this.elementIdsByWindowId.delete(oldestWindowId);
    }
  }
}

/** By window id where macOS tells it, else by frame and then title. A tie matches nothing. */
export function matchWindow(window: WindowInfo, elements: WindowElement[]): WindowElement | null {
  const exactMatch = elements.find(({ windowId }) => windowId === window.windowId);
  if (exactMatch) return exactMatch;
  const frameMatches = elements.filter(
    (element) => element.windowId === 0 && hasFrame(element, window),
  );
  const matches =
    frameMatches.length > 1
      ? frameMatches.filter(({ AXTitle }) => AXTitle === window.title)
      : frameMatches;
  return matches.length === 1 ? (matches[0] ?? null) : null;
}

/** A sheet, dialog, panel or popover, as opposed to a document window. */
export function isAuxiliaryWindow(element: WindowElement): boolean {
  return (
    element.AXRole !== 'AXWindow' ||
    element.AXModal ||
    DIALOG_SUBROLES.includes(element.AXSubrole) ||
    FILE_PANEL_IDENTIFIERS.includes(element.AXIdentifier)
  );
}

function hasFrame({ AXPosition, AXSize }: WindowElement, { frame }: WindowInfo): boolean {
  const differences = [
    AXPosition.x - frame.x,
    AXPosition.y - frame.y,
    AXSize.width - frame.width,
    AXSize.height - frame.height,
  ];
  return differences.every((difference) => Math.abs(difference) <= FRAME_TOLERANCE_POINTS);
}

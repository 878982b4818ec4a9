import type { Params } from '../../../apps/companion/src/desktop/macos/bridge/messages';
import { EditorWindow } from '../desktop/editor/editor-window';
import type { FakeWindow } from '../desktop/fake-window';
import type { MenuCommand } from '../desktop/menu-command';
import { FakePlatformError } from './fake-platform-error';
import type { FakeWindowServer } from './fake-window-server';

const INVALID_ELEMENT = -25202;
const ATTRIBUTE_UNSUPPORTED = -25205;
const APPLE_MENU: MenuCommand = { title: 'Apple', children: [{ title: 'Shut Down…' }] };
const MODIFIER_MASKS = { '⇧': 1, '⌥': 2, '⌃': 4 };

interface FakeElement {
  /** Null once the element no longer exists. */
  readAttributes(): Record<string, unknown> | null;
  writeAttribute?(name: string, value: Params<'writeAttribute'>['value']): void | Promise<void>;
  performAction?(): void | Promise<void>;
  window?: FakeWindow;
}

/** The Accessibility trees of the apps on a `FakeWindowServer`. */
export class FakeAccessibility {
  /** When false, macOS lacks the private function that gives an element's window id. */
  hasWindowIds = true;
  /** Attributes that replace those of an ordinary document window. */
  readonly windowOverrides = new Map<FakeWindow, Record<string, unknown>>();
  private readonly idsByPath = new Map<string, number>();
  private readonly elementsById = new Map<number, FakeElement>();

  constructor(private readonly server: FakeWindowServer) {}

  getApplicationElement(processId: number): { elementId: number } {
    return this.registerElement(`${processId}`, {
      readAttributes: () => this.readApplication(processId),
      writeAttribute: async (name) => {
        const [window] = this.server.listAppWindows(processId);
        if (window && name === 'AXFrontmost') await this.server.raiseWindow(window);
      },
    });
  }

  readAttributes({ elementIds, names }: Params<'readAttributes'>): unknown[][] {
    return elementIds.map((elementId) => {
      const attributes = this.elementsById.get(elementId)?.readAttributes();
      return attributes ? names.map((name) => attributes[name] ?? null) : [];
    });
  }

  async writeAttribute({ elementId, name, value }: Params<'writeAttribute'>): Promise<void> {
    await this.getElement(elementId).writeAttribute?.(name, value);
  }

  async performAction(elementId: number): Promise<void> {
    await this.getElement(elementId).performAction?.();
  }

  getWindowId(elementId: number): number {
    return (this.hasWindowIds && this.elementsById.get(elementId)?.window?.windowId) || 0;
  }

  private getElement(elementId: number): FakeElement {
    const element = this.elementsById.get(elementId);
    if (!element?.readAttributes()) throw new FakePlatformError(INVALID_ELEMENT);
    return element;
  }

  private registerElement(path: string, element: FakeElement): { elementId: number } {
    const elementId = this.idsByPath.get(path) ?? this.idsByPath.size + 1;
    this.idsByPath.set(path, elementId);
    this.elementsById.set(elementId, element);
    return { elementId };
  }

  private readApplication(processId: number): Record<string, unknown> | null {
    const { offScreenReasons, visibleWindows, isOwnAppActive } = this.server;
    const windows = this.server.listAppWindows(processId);
    const [frontWindow] = windows;
    if (!frontWindow) return null;
    const focusedWindow = windows.find((window) => visibleWindows.includes(window));
    const listedWindows = windows.filter(
      (window) => (offScreenReasons.get(window) ?? 'minimized') === 'minimized',
    );
    const getMenus = () => [APPLE_MENU, ...frontWindow.getMenus()];
    return {
      AXFrontmost:
        !isOwnAppActive && focusedWindow !== undefined && focusedWindow === visibleWindows[0],
      AXHidden: false,
      AXFocusedWindow: focusedWindow && this.registerWindow(focusedWindow),
      AXFocusedUIElement: focusedWindow && this.registerContent(focusedWindow),
      AXWindows: listedWindows.map((window) => this.registerWindow(window)),
      AXMenuBar: this.registerMenu(frontWindow, [], getMenus),
    };
  }

  private registerWindow(window: FakeWindow): { elementId: number } {
    const { server } = this;
    return this.registerElement(`window ${window.windowId}`, {
      window,
      readAttributes: () => {
        const offScreenReason = server.offScreenReasons.get(window);
        if (!server.desktop.windows.includes(window) || offScreenReason === 'retained') return null;
        const { x, y, width, height } = server.getFrame(window);
        return {
          AXRole: 'AXWindow',
          AXSubrole: 'AXStandardWindow',
          AXTitle: window.title,
          AXPosition: { x, y },
          AXSize: { width, height },
          AXMinimized: offScreenReason === 'minimized',
          AXFullScreen: window.isFullScreen,
          AXChildren: [this.registerContent(window)],
          ...this.windowOverrides.get(window),
        };
      },
      writeAttribute: (name, value) => {
        if (typeof value === 'object') window.setFrame(value);
        else if (name === 'AXMinimized') server.offScreenReasons.delete(window);
        else if (name !== 'AXMain') throw new FakePlatformError(ATTRIBUTE_UNSUPPORTED);
      },
      performAction: () => server.raiseWindow(window),
    });
  }

  private registerContent(window: FakeWindow): { elementId: number } {
    return this.registerElement(`content ${window.windowId}`, {
      readAttributes: () => {
        const { x, y, width, height } = window.frame;
        if (window instanceof EditorWindow) {
          // A text area is as large as its document, and moves as that scrolls.
          const AXPosition = { x, y: y - window.view.scrollOffset.y };
          return { AXRole: 'AXTextArea', AXValue: window.text, AXPosition };
        }
        const AXSubrole = window.isSimulator ? 'iOSContentGroup' : null;
        return { AXRole: 'AXGroup', AXSubrole, AXPosition: { x, y }, AXSize: { width, height } };
      },
    });
  }

  /** Every menu ends with a separator. `titles` is the path from the menu bar. */
  private registerMenu(window: FakeWindow, titles: string[], getCommands: () => MenuCommand[]) {
    const path = `menu ${window.windowId} ${titles.join()}`;
    return this.registerElement(path, {
      readAttributes: () => ({
        AXRole: titles.length === 0 ? 'AXMenuBar' : 'AXMenu',
        AXChildren: [
          ...getCommands().map((_, index) =>
            this.registerItem(window, titles, `${path} ${index}`, () => getCommands()[index]),
          ),
          this.registerElement(`${path} separator`, { readAttributes: () => ({ AXTitle: '' }) }),
        ],
      }),
    });
  }

  private registerItem(
    window: FakeWindow,
    menuTitles: string[],
    path: string,
    getCommand: () => MenuCommand | undefined,
  ): { elementId: number } {
    return this.registerElement(path, {
      readAttributes: () => {
        const command = getCommand();
        if (!command) return null;
        const { title, shortcut = '', children } = command;
        const getChildren = () => getCommand()?.children ?? [];
        const masks = Object.entries(MODIFIER_MASKS).filter(([symbol]) =>
          shortcut.includes(symbol),
        );
        return {
          AXTitle: title,
          AXEnabled: command.isEnabled ?? true,
          AXChildren: children
            ? [this.registerMenu(window, [...menuTitles, title], getChildren)]
            : [],
          AXMenuItemCmdChar: shortcut.at(-1),
          AXMenuItemCmdModifiers: masks.reduce((sum, [, mask]) => sum + mask, 0),
          AXMenuItemMarkChar: command.isChecked ? '✓' : null,
        };
      },
      performAction: () => {
        const command = getCommand();
        if (command)
          window.runCommand({ command, path: [...menuTitles, command.title].join(' > ') });
      },
    });
  }
}

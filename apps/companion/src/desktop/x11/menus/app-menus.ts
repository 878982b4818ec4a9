import type { MenuItemReference, MenuTree } from '../../desktop';
import { DesktopError } from '../../desktop-error';
import { catchPeerError, type DbusObject } from '../dbus-client';
import type { ManagedWindow } from '../windows/screen-snapshot';
import { AccessibilityBus } from './accessibility-bus';
import { findMenuBar } from './find-menu-bar';
import { MenuReader } from './menu-reader';

/** A command may name the previous read while the palette refreshes. The oldest read is dropped. */
const MAX_CACHED_READ_COUNT = 4;

/** Reads and runs the menu bars that apps publish through AT-SPI. */
export class AppMenus {
  private bus: Promise<AccessibilityBus> | null = null;
  private generation = 0;
  private reads: { generation: number; windowId: number; accessibles: DbusObject[] }[] = [];

  constructor(private readonly sessionBusAddress: string | undefined) {}

  /** A Qt app checks only at its start whether to publish menus. `readMenus` reports a failure. */
  async enableAccessibility(): Promise<void> {
    await Promise.allSettled([this.getBus()]);
  }

  async readMenus(window: ManagedWindow): Promise<MenuTree> {
    try {
      return await this.readMenuTree(window);
    } catch (error) {
      // The bus may have exited, so the next read connects again.
      await this.close();
      throw error;
    }
  }

  private async readMenuTree(window: ManagedWindow): Promise<MenuTree> {
    const { processId } = window;
    const generation = ++this.generation;
    const bus = await this.getBus();
    const reader = new MenuReader(bus);
    const menuBar = processId === null ? null : await findMenuBar(bus, processId, window);
    const menus = menuBar ? await reader.readMenuBar(menuBar) : [];
    const read = { generation, windowId: window.windowId, accessibles: reader.accessibles };
    this.reads = [...this.reads, read].slice(-MAX_CACHED_READ_COUNT);
    return { generation, menus, isTruncated: reader.isTruncated };
  }

  async runMenuItem(
    windowId: number,
    { generation, index, title }: MenuItemReference,
  ): Promise<void> {
    const read = this.reads.find(
      (entry) => entry.generation === generation && entry.windowId === windowId,
    );
    const item = read?.accessibles[index];
    const staleError = new DesktopError(
      'MENU_ITEM_STALE',
      `Menu item ${index} of read ${generation} changed`,
    );
    if (!item) throw staleError;

    const bus = await this.getBus();
    const current = await catchPeerError(Promise.all([bus.readName(item), bus.readStates(item)]));
    if (!current) throw staleError;
    const [currentTitle, { isEnabled }] = current;
    if (currentTitle !== title) throw staleError;
    // DoAction reports success for a disabled item.
    if (!isEnabled) throw new DesktopError('MENU_ITEM_DISABLED', `Menu item ${index} is disabled`);
    bus.runAction(item);
  }

  async close(): Promise<void> {
    const connecting = this.bus;
    this.bus = null;
    const bus = await connecting?.catch(() => null);
    bus?.close();
  }

  private async getBus(): Promise<AccessibilityBus> {
    if (this.sessionBusAddress === undefined) {
      throw new DesktopError('UNSUPPORTED', 'Menus need a D-Bus session bus');
    }
    this.bus ??= AccessibilityBus.connect(this.sessionBusAddress).catch((error: unknown) => {
      this.bus = null;
      throw new DesktopError('UNSUPPORTED', 'The AT-SPI bus is unavailable', { cause: error });
    });
    return this.bus;
  }
}

import type { MenuItem } from '@remote-mac/protocol';

import { coalesceCalls } from '../coalesce-calls';
import type { Desktop, MenuItemReference } from '../desktop/desktop';
import { RefusalError } from '../errors';
import { flattenMenus, type FlatMenus } from './flatten-menus';

/** Maps the menu ids of one window to the backend's references. */
export class MenuCatalog {
  /** The latest read. It is null if that read failed. */
  private latestMenus: Promise<FlatMenus | null> = Promise.resolve(null);

  constructor(
    private readonly desktop: Desktop,
    private readonly windowId: number,
  ) {}

  async listItems(): Promise<{ items: MenuItem[]; isTruncated: boolean }> {
    const { commands, isTruncated } = await this.readMenus();
    return { items: [...commands.values()].map(({ item }) => item), isTruncated };
  }

  /** Refuses with `MENU_ITEM_STALE` or `MENU_ITEM_DISABLED`. */
  async resolveReference(id: string): Promise<MenuItemReference> {
    // A read in progress is awaited, because it makes the references of earlier reads stale.
    const knownCommand = (await this.latestMenus)?.commands.get(id);
    if (knownCommand?.item.enabled) return knownCommand.reference;

    // The item may have appeared or become enabled since.
    const command = (await this.readMenus()).commands.get(id);
    if (!command || (knownCommand && knownCommand.item.title !== command.item.title)) {
      throw new RefusalError('MENU_ITEM_STALE');
    }
    if (!command.item.enabled) throw new RefusalError('MENU_ITEM_DISABLED');
    return command.reference;
  }

  private readMenus(): Promise<FlatMenus> {
    const reading = this.readFlatMenus();
    this.latestMenus = reading.catch(() => null);
    return reading;
  }

  private readonly readFlatMenus = coalesceCalls(async () =>
    flattenMenus(await this.desktop.readMenus(this.windowId)),
  );
}

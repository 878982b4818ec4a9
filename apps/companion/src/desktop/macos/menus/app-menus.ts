import { z } from 'zod';

import type { MenuItemReference, MenuTree } from '../../desktop';
import { DesktopError } from '../../desktop-error';
import { attributeTypes, readElement } from '../accessibility';
import type { Bridge } from '../bridge/bridge';
import { AX_CANNOT_COMPLETE, PlatformError } from '../bridge/platform-error';
import type { MacContext } from '../mac-context';
import { listCommands, readMenuBar } from './read-menu-bar';

const stateSchema = z.object({ AXTitle: attributeTypes.string, AXEnabled: attributeTypes.boolean });

/** Runs only commands of the latest read, and only for the app that was read. */
export class AppMenus {
  private latestRead = { generation: 0, processId: 0, commandIds: new Set<number>() };

  constructor(private readonly context: MacContext) {}

  async readMenus(processId: number): Promise<MenuTree> {
    const tree = await readMenuBar(this.context, processId);
    const generation = this.latestRead.generation + 1;
    const commandIds = new Set(listCommands(tree.menus).map(({ index }) => index));
    this.latestRead = { generation, processId, commandIds };
    return { ...tree, generation };
  }

  async runMenuItem(
    processId: number,
    { generation, index, title }: MenuItemReference,
  ): Promise<void> {
    const { latestRead } = this;
    const isKnown =
      generation === latestRead.generation &&
      processId === latestRead.processId &&
      latestRead.commandIds.has(index);
    const item = isKnown ? await readElement(this.context.bridge, index, stateSchema) : null;
    if (item?.AXTitle !== title) {
      throw new DesktopError('MENU_ITEM_STALE', `Menu item ${index} of read ${generation} changed`);
    }
    // Pressing a disabled item succeeds and does nothing.
    if (!item.AXEnabled)
      throw new DesktopError('MENU_ITEM_DISABLED', `Menu item ${index} is disabled`);
    await pressMenuItem(this.context.bridge, index);
  }
}

export async function pressMenuItem(bridge: Bridge, elementId: number): Promise<void> {
  try {
    await bridge.sendRequest('performAction', { elementId, name: 'AXPress' });
  } catch (error) {
    // The app does not answer while the command's modal dialog is open. A retry would run it twice.
    if (!(error instanceof PlatformError && error.platformCode === AX_CANNOT_COMPLETE)) throw error;
  }
}

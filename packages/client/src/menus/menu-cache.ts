import type { MenuItem } from '@remote-mac/protocol';
import { proxy, ref } from 'valtio/vanilla';

const MAX_RECENT_COMMAND_COUNT = 5;
/** Past this, the app that was used longest ago is dropped. */
const MAX_CACHED_APP_COUNT = 16;

export interface MenuListing {
  items: MenuItem[];
  isTruncated: boolean;
}

interface AppMenusState {
  /** The latest listing. It stays while a refresh is in flight or has failed. */
  listing: ReturnType<typeof ref<MenuListing>> | null;
  status: 'loading' | 'loaded' | 'failed';
  /** Most recent first. */
  recentIds: string[];
}

/** The menus of one app. They stay in memory only, because titles can name documents. */
export class AppMenus {
  readonly state = proxy<AppMenusState>({ listing: null, status: 'loading', recentIds: [] });
  private refreshCount = 0;

  /** Never rejects. Of overlapping refreshes, only the last one changes the state. */
  async refreshListing(listMenuItems: () => Promise<MenuListing>): Promise<void> {
    this.refreshCount += 1;
    const refreshNumber = this.refreshCount;
    this.state.status = 'loading';
    const listing = await listMenuItems().catch(() => null);
    if (refreshNumber !== this.refreshCount) return;
    if (listing) this.state.listing = ref(listing);
    this.state.status = listing ? 'loaded' : 'failed';
  }

  recordCommand(id: string): void {
    const otherIds = this.state.recentIds.filter((recentId) => recentId !== id);
    this.state.recentIds = [id, ...otherIds].slice(0, MAX_RECENT_COMMAND_COUNT);
  }
}

export class MenuCache {
  private readonly menusByApp = new Map<string, AppMenus>();

  getAppMenus(appKey: string): AppMenus {
    const menus = this.menusByApp.get(appKey) ?? new AppMenus();
    // A Map iterates in insertion order, so reinserting keeps the oldest key first.
    this.menusByApp.delete(appKey);
    this.menusByApp.set(appKey, menus);
    const [oldestKey = appKey] = this.menusByApp.keys();
    if (this.menusByApp.size > MAX_CACHED_APP_COUNT) this.menusByApp.delete(oldestKey);
    return menus;
  }
}

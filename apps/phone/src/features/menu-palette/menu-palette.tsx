import { MenuCache, type Client, type Session } from '@remote-mac/client';
import { useMemo } from 'react';

import { useClient } from '../../contexts';
import { Sheet } from '../../ui/sheet';
import { PaletteContent } from './palette-content';

interface Props {
  hostId: string;
  session: Session;
  isOpen: boolean;
  onClose(): void;
}

/** The cache outlives sessions and connections, and is dropped with the client's storage. */
const menuCaches = new WeakMap<Client, MenuCache>();

function getMenuCache(client: Client): MenuCache {
  const cache = menuCaches.get(client) ?? new MenuCache();
  menuCaches.set(client, cache);
  return cache;
}

export function MenuPalette({ hostId, session, isOpen, onClose }: Props) {
  const client = useClient();
  const { appName, bundleId } = session.state.window;
  const menus = useMemo(
    () => getMenuCache(client).getAppMenus(`${hostId} ${bundleId} ${appName}`),
    [client, hostId, bundleId, appName],
  );
  return (
    <Sheet title={`${appName} menus`} isOpen={isOpen} onClose={onClose}>
      <PaletteContent session={session} menus={menus} onClose={onClose} />
    </Sheet>
  );
}

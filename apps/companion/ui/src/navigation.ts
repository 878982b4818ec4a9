import { useEffect, useState } from 'react';

import type { CompanionState } from '../../src/companion-state';
import { getFragmentParameter, removeFragmentParameter } from './api/fragment';
import { hasAllPermissions } from './host-status';

export const PAGE_NAMES = ['pair', 'devices', 'history', 'permissions'] as const;
export type PageName = (typeof PAGE_NAMES)[number];

function getRequestedPage(): PageName | null {
  return PAGE_NAMES.find((name) => name === getFragmentParameter('page')) ?? null;
}

/** Null during first-launch setup, which shows Permissions until all are granted. */
function getStartPage(state: CompanionState): PageName | null {
  if (state.devices.length > 0) return 'devices';
  return hasAllPermissions(state) ? 'pair' : null;
}

export function useNavigation(state: CompanionState): [PageName, (page: PageName) => void] {
  const [selectedPage, selectPage] = useState(getRequestedPage);
  const startPage = getStartPage(state);
  if (selectedPage === null && startPage !== null) selectPage(startPage);

  // The menu-bar app requests a page through the fragment. Removing it lets the request repeat.
  useEffect(() => {
    const handleHashChange = () => {
      const requestedPage = getRequestedPage();
      if (requestedPage) selectPage(requestedPage);
      removeFragmentParameter('page');
    };
    removeFragmentParameter('page');
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  }, []);

  return [selectedPage ?? startPage ?? 'permissions', selectPage];
}

import { History, QrCode, ShieldCheck, Smartphone } from 'lucide-react';

import type { CompanionState } from '../../../src/companion-state';
import { getHostStatus } from '../host-status';
import { PAGE_NAMES, type PageName } from '../navigation';
import { StatusLabel } from './status-label';

const PAGE_LINKS = {
  pair: { label: 'Pair a phone', icon: QrCode },
  devices: { label: 'Devices', icon: Smartphone },
  history: { label: 'History', icon: History },
  permissions: { label: 'Permissions', icon: ShieldCheck },
};

interface SidebarProps {
  state: CompanionState;
  currentPage: PageName;
  openPage: (page: PageName) => void;
}

export function Sidebar({ state, currentPage, openPage }: SidebarProps) {
  return (
    <aside className="sidebar">
      <p className="brand">
        <img src="/icon.svg" alt="" />
        Remote Mac
      </p>
      <nav aria-label="Pages">
        {PAGE_NAMES.map((page) => {
          const { label, icon: Icon } = PAGE_LINKS[page];
          return (
            <button
              key={page}
              type="button"
              aria-current={page === currentPage && 'page'}
              onClick={() => openPage(page)}
            >
              <Icon size={18} />
              {label}
            </button>
          );
        })}
      </nav>
      <div className="host-status">
        <StatusLabel {...getHostStatus(state)} />
        <p title={state.hostName}>{state.hostName}</p>
        <p title={state.addresses.join('\n')}>{state.addresses[0]}</p>
      </div>
    </aside>
  );
}

import { useState } from 'react';

import type { CompanionState } from '../../src/companion-state';
import { postCommand } from './api/admin-api';
import { ApprovalDialog } from './components/approval-dialog';
import { Button } from './components/button';
import { Notice } from './components/notice';
import { Sidebar } from './components/sidebar';
import { hasAllPermissions } from './host-status';
import { useNavigation } from './navigation';
import type { PageProps } from './page-props';
import { DevicesPage } from './pages/devices-page';
import { HistoryPage } from './pages/history-page';
import { PairPage } from './pages/pair-page';
import { PermissionsPage } from './pages/permissions-page';

const PAGE_COMPONENTS = {
  pair: PairPage,
  devices: DevicesPage,
  history: HistoryPage,
  permissions: PermissionsPage,
};

export function CompanionWindow({ state }: { state: CompanionState }) {
  const [page, openPage] = useNavigation(state);
  const [commandFailure, setCommandFailure] = useState<string | null>(null);
  const pageProps: PageProps = {
    state,
    openPage,
    sendCommand: (command) => void postCommand(command).then(setCommandFailure),
  };
  const { approval, storageFailure } = state;
  // The storage notice says the same, and disappears once the save succeeds.
  if (commandFailure !== null && commandFailure === storageFailure) setCommandFailure(null);
  const PageComponent = PAGE_COMPONENTS[page];

  return (
    <div className="window">
      <Sidebar state={state} currentPage={page} openPage={openPage} />
      {/* Focusable, so that the keyboard can scroll it. */}
      <main className="content" key={page} tabIndex={0}>
        {storageFailure && <Notice tone="danger" text={storageFailure} />}
        {commandFailure && (
          <Notice tone="danger" text={commandFailure}>
            <Button onClick={() => setCommandFailure(null)}>Dismiss</Button>
          </Notice>
        )}
        {page !== 'permissions' && !hasAllPermissions(state) && (
          <Notice
            tone="warning"
            text="Phones can’t use your apps until every permission is allowed."
          >
            <Button onClick={() => openPage('permissions')}>Review</Button>
          </Notice>
        )}
        <PageComponent {...pageProps} />
      </main>
      {approval && <ApprovalDialog key={approval.approvalId} approval={approval} {...pageProps} />}
    </div>
  );
}

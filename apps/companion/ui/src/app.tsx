import { Link2Off, Power } from 'lucide-react';

import { COMPANION_WINDOW_TITLE } from '../../src/admin/window-title';
import { useCompanionConnection } from './api/use-companion-connection';
import { CompanionWindow } from './companion-window';
import { MessageView } from './components/message-view';

const DISCONNECTED_MESSAGES = {
  notRunning: {
    icon: Power,
    title: 'The companion isn’t running',
    body: 'Phones can’t connect until you open Remote Mac on this computer again.',
  },
  tokenRefused: {
    icon: Link2Off,
    title: 'This link is out of date',
    body: 'The companion makes a new link each time it starts. Use the window or the link from its latest start.',
  },
};

export function App() {
  const connection = useCompanionConnection();
  const isApprovalPending = connection.type === 'connected' && connection.state.approval !== null;
  // A background tab shows only its title.
  const titlePrefix = isApprovalPending ? 'Allow this phone? – ' : '';
  return (
    <>
      <title>{titlePrefix + COMPANION_WINDOW_TITLE}</title>
      {connection.type === 'connected' && <CompanionWindow state={connection.state} />}
      {connection.type === 'disconnected' && (
        <main className="disconnected">
          <h1 className="visually-hidden">{COMPANION_WINDOW_TITLE}</h1>
          <MessageView tone="warning" {...DISCONNECTED_MESSAGES[connection.reason]} />
        </main>
      )}
    </>
  );
}

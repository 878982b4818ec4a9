import { Link2Off, Power } from 'lucide-react';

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
  if (connection.type === 'connecting') return null;
  if (connection.type === 'connected') return <CompanionWindow state={connection.state} />;
  return (
    <main className="disconnected">
      <h1 className="visually-hidden">Remote Mac</h1>
      <MessageView tone="warning" {...DISCONNECTED_MESSAGES[connection.reason]} />
    </main>
  );
}

import { CircleCheck, RefreshCw } from 'lucide-react';
import { useEffect, useState } from 'react';

import { openSocket } from '../api/admin-api';
import { Button } from '../components/button';
import { KeepAwakeCard } from '../components/keep-awake-card';
import { MessageView } from '../components/message-view';
import { PageHeader } from '../components/page-header';
import { getHostNoun } from '../host-status';
import type { PageProps } from '../page-props';
import { getPairingFailure } from './pairing-failure';
import { PairingPanel } from './pairing-panel';

/** Keeps a pairing code alive while mounted. The returned callback replaces the code. */
function useOffer(): () => void {
  const [refreshCount, setRefreshCount] = useState(0);
  useEffect(() => {
    const socket = openSocket('offer');
    return () => socket.close();
  }, [refreshCount]);
  return () => setRefreshCount(refreshCount + 1);
}

export function PairPage(props: PageProps) {
  const refreshOffer = useOffer();
  return (
    <>
      <PageHeader title="Pair a phone" subtitle="The phone must be on this network or your VPN." />
      <PairPageBody {...props} refreshOffer={refreshOffer} />
    </>
  );
}

function PairPageBody({ refreshOffer, ...props }: PageProps & { refreshOffer: () => void }) {
  const { state, openPage } = props;
  if (state.pairingOutcome?.result === 'accepted') {
    return (
      <MessageView
        icon={CircleCheck}
        tone="success"
        title={
          <>
            <bdi>{state.pairingOutcome.displayName}</bdi> is paired
          </>
        }
        body={`On the phone, choose ${getHostNoun(state)} and pick an app.`}
      >
        <KeepAwakeCard {...props} />
        <div className="button-pair">
          <Button size="large" onClick={refreshOffer}>
            Pair another
          </Button>
          <Button size="large" variant="primary" onClick={() => openPage('devices')}>
            Done
          </Button>
        </div>
      </MessageView>
    );
  }

  const failure = getPairingFailure(state);
  if (failure) {
    return (
      <MessageView {...failure}>
        <Button size="large" variant="primary" icon={RefreshCw} onClick={refreshOffer}>
          Try again
        </Button>
      </MessageView>
    );
  }
  return <PairingPanel state={state} refreshOffer={refreshOffer} />;
}

import { History, RefreshCw, Trash2, TriangleAlert } from 'lucide-react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useHistory } from '../api/use-history';
import { Button } from '../components/button';
import { ConfirmDialog } from '../components/confirm-dialog';
import { MessageView } from '../components/message-view';
import { PageHeader } from '../components/page-header';
import { getHostNoun } from '../host-status';
import type { PageProps } from '../page-props';
import { formatCount } from '../time-format';
import { HistoryList } from './history-list';

export function HistoryPage({ state, sendCommand }: PageProps) {
  const { result, loadMore } = useHistory(state.historyRevision);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const { entries, totalCount } =
    result.type === 'loaded' ? result : { entries: [], totalCount: 0 };
  const endedCount = totalCount - entries.filter(({ endedAt }) => endedAt === null).length;

  return (
    <>
      <PageHeader title="History" subtitle="The last 30 days. Never keystrokes or screen contents.">
        {endedCount > 0 && (
          <Button variant="destructive" onClick={() => setIsConfirmingClear(true)}>
            Clear
          </Button>
        )}
      </PageHeader>
      {result.type === 'loading' && <div className="history-placeholder skeleton" />}
      {result.type === 'failed' && (
        <MessageView
          icon={TriangleAlert}
          tone="warning"
          title="Couldn’t load the history"
          body="The companion didn’t answer."
        >
          <Button size="large" variant="primary" icon={RefreshCw} onClick={loadMore}>
            Try again
          </Button>
        </MessageView>
      )}
      {result.type === 'loaded' && entries.length === 0 && (
        <MessageView
          icon={History}
          tone="accent"
          title="No sessions yet"
          body={`When a phone uses an app on ${getHostNoun(state)}, you’ll see which one and when.`}
        />
      )}
      {entries.length > 0 && <HistoryList entries={entries} />}
      {entries.length < totalCount && (
        <LoadMorePlaceholder key={entries.length} onVisible={loadMore} />
      )}
      {isConfirmingClear && (
        <ConfirmDialog
          icon={Trash2}
          title="Clear the history?"
          body={`This deletes ${formatCount(endedCount, 'session')}. Your devices stay paired.`}
          confirmLabel="Clear"
          onConfirm={() => sendCommand({ type: 'clearHistory' })}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </>
  );
}

function LoadMorePlaceholder({ onVisible }: { onVisible: () => void }) {
  const elementRef = useRef<HTMLDivElement>(null);
  const handleVisible = useEffectEvent(onVisible);
  useEffect(() => {
    const observer = new IntersectionObserver((changes) => {
      if (!changes.some(({ isIntersecting }) => isIntersecting)) return;
      observer.disconnect();
      handleVisible();
    });
    if (elementRef.current) observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, []);
  return <div ref={elementRef} className="history-placeholder skeleton" />;
}

import { useEffect, useState } from 'react';

import type { HistorySlice } from '../../../src/admin/history-slice';
import { fetchHistory } from './admin-api';

const INITIAL_ENTRY_COUNT = 20;

type HistoryResult = { type: 'loading' } | { type: 'failed' } | ({ type: 'loaded' } & HistorySlice);

/** Loads the newest entries, and again whenever `revision` changes. `loadMore` also retries. */
export function useHistory(revision: number): { result: HistoryResult; loadMore: () => void } {
  const [result, setResult] = useState<HistoryResult>({ type: 'loading' });
  const [limit, setLimit] = useState(INITIAL_ENTRY_COUNT);

  useEffect(() => {
    let isCurrent = true;
    fetchHistory(limit).then(
      (slice) => isCurrent && setResult({ type: 'loaded', ...slice }),
      () => isCurrent && setResult({ type: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [revision, limit]);

  // Doubling keeps the total transfer linear in the number of entries shown.
  return { result, loadMore: () => setLimit(limit * 2) };
}

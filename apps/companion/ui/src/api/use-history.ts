import { useEffect, useState } from 'react';

import type { HistoryEntry } from '../../../src/companion-state';
import { fetchHistory } from './admin-api';

type HistoryResult =
  { type: 'loading' } | { type: 'failed' } | { type: 'loaded'; entries: HistoryEntry[] };

/** Loads the history, and again whenever `revision` changes. */
export function useHistory(revision: number): { result: HistoryResult; reloadHistory: () => void } {
  const [result, setResult] = useState<HistoryResult>({ type: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    fetchHistory().then(
      (entries) => isCurrent && setResult({ type: 'loaded', entries }),
      () => isCurrent && setResult({ type: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [revision, attemptCount]);

  return { result, reloadHistory: () => setAttemptCount(attemptCount + 1) };
}

import PQueue from 'p-queue';

/**
 * Runs `task` one call at a time. All calls made during a run share the next run, so each caller
 * gets a result that is at least as recent as its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const queue = new PQueue({ concurrency: 1 });
  let latestRun: Promise<Result> | null = null;
  return () => {
    if (latestRun && queue.size > 0) return latestRun;
    latestRun = queue.add(task, { throwOnTimeout: true });
    return latestRun;
  };
}

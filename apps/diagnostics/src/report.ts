import type { Database } from './database';

const MAX_CRASH_COUNT = 10;

interface SessionSummary {
  startedCount: number;
  installCount: number;
}

interface DurationSummary {
  layoutMode: string;
  endedCount: number;
  medianSeconds: number;
  p95Seconds: number;
}

interface PairingFailureSummary {
  reason: string;
  count: number;
}

interface CrashSummary {
  errorType: string;
  /** The innermost frame, as `function:line:column`. */
  location: string;
  platform: string;
  appVersion: string;
  count: number;
}

export interface Report {
  sessions: SessionSummary[];
  durations: DurationSummary[];
  pairingFailures: PairingFailureSummary[];
  topCrashes: CrashSummary[];
}

export async function buildReport(database: Database, startDate: Date): Promise<Report> {
  const sessions = await database.runQuery<SessionSummary>(
    `SELECT count(*)::int AS "startedCount", count(DISTINCT distinct_id)::int AS "installCount"
     FROM events WHERE name = 'session_started' AND received_at >= $1`,
    [startDate],
  );
  const durations = await database.runQuery<DurationSummary>(
    `SELECT coalesce(layout_mode, 'all') AS "layoutMode", count(*)::int AS "endedCount",
       percentile_disc(0.5) WITHIN GROUP (ORDER BY seconds) AS "medianSeconds",
       percentile_disc(0.95) WITHIN GROUP (ORDER BY seconds) AS "p95Seconds"
     FROM (
       SELECT props->>'layoutMode' AS layout_mode, (props->>'durationSeconds')::int AS seconds
       FROM events WHERE name = 'session_ended' AND received_at >= $1
     ) AS sessions
     GROUP BY ROLLUP (layout_mode) HAVING count(*) > 0 ORDER BY layout_mode NULLS FIRST`,
    [startDate],
  );
  const pairingFailures = await database.runQuery<PairingFailureSummary>(
    `SELECT props->>'reason' AS reason, count(*)::int AS count
     FROM events WHERE name = 'pairing_failed' AND received_at >= $1
     GROUP BY reason ORDER BY count DESC, reason`,
    [startDate],
  );
  const topCrashes = await database.runQuery<CrashSummary>(
    `SELECT props->>'errorType' AS "errorType",
       concat_ws(':', props#>>'{frames,0,functionName}', props#>>'{frames,0,line}',
         props#>>'{frames,0,column}') AS location,
       platform, app_version AS "appVersion", count(*)::int AS count
     FROM events WHERE name = 'crash' AND received_at >= $1
     GROUP BY "errorType", location, platform, "appVersion"
     ORDER BY count DESC, "errorType", location LIMIT $2`,
    [startDate, MAX_CRASH_COUNT],
  );
  return {
    sessions: sessions.rows,
    durations: durations.rows,
    pairingFailures: pairingFailures.rows,
    topCrashes: topCrashes.rows,
  };
}

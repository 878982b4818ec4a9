import type { DiagnosticsBatch } from '@remote-mac/protocol';

import type { Database } from './database';

export const RETENTION_DAYS = 90;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Inserts all of the batch's events in one statement, or none. */
export async function insertBatch(
  database: Database,
  batch: DiagnosticsBatch,
  receivedAtEpochMs: number,
): Promise<void> {
  await database.runQuery(
    `INSERT INTO events
       (format_version, received_at, distinct_id, platform, app_version, name, props)
     SELECT $1, $2, $3, $4, $5, event, props
     FROM jsonb_to_recordset($6) AS batch (event text, props jsonb)`,
    [
      batch.version,
      new Date(receivedAtEpochMs),
      batch.distinctId,
      batch.platform,
      batch.appVersion,
      JSON.stringify(batch.events),
    ],
  );
}

/** Bounds one statement, so that a backlog cannot exceed the query timeout. */
const MAX_DELETED_ROW_COUNT = 10_000;

export async function deleteExpiredEvents(database: Database, nowEpochMs: number): Promise<void> {
  let deletedRowCount: number | null;
  do {
    const result = await database.runQuery(
      'DELETE FROM events WHERE id IN (SELECT id FROM events WHERE received_at < $1 LIMIT $2)',
      [subtractDays(nowEpochMs, RETENTION_DAYS), MAX_DELETED_ROW_COUNT],
    );
    deletedRowCount = result.rowCount;
  } while (deletedRowCount === MAX_DELETED_ROW_COUNT);
}

export function subtractDays(epochMs: number, dayCount: number): Date {
  return new Date(epochMs - dayCount * DAY_MS);
}

import { InvalidArgumentError, program } from 'commander';

import { readConfig } from './config';
import { Database } from './database';
import { describeError } from './describe-error';
import { RETENTION_DAYS, subtractDays } from './event-store';
import { buildReport, type Report } from './report';

const DEFAULT_DAY_COUNT = 30;
const QUERY_TIMEOUT_MS = 120_000;

function parseDayCount(text: string): number {
  const dayCount = Number(text);
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > RETENTION_DAYS) {
    throw new InvalidArgumentError(`Expected a whole number from 1 to ${RETENTION_DAYS}.`);
  }
  return dayCount;
}

function printSection(title: string, rows: object[]): void {
  console.log(`\n${title}`);
  if (rows.length === 0) console.log('None');
  else console.table(rows);
}

function printReport(report: Report, dayCount: number): void {
  console.log(`Diagnostics of the last ${dayCount} day(s)`);
  printSection('Sessions', report.sessions);
  printSection('Durations', report.durations);
  printSection('Pairing failures', report.pairingFailures);
  printSection('Top crashes', report.topCrashes);
}

async function runReport({ days, json }: { days: number; json: boolean }): Promise<void> {
  const database = new Database({
    databaseUrl: readConfig(process.env).databaseUrl,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    onConnectionError: (error) => console.error(describeError(error)),
  });
  try {
    const report = await buildReport(database, subtractDays(Date.now(), days));
    if (json) console.log(JSON.stringify(report, null, 2));
    else printReport(report, days);
  } finally {
    await database.close();
  }
}

await program
  .name('npm run diagnostics:report --')
  .description('Summarizes the events in the database at DATABASE_URL.')
  .option('--days <count>', 'the period to cover', parseDayCount, DEFAULT_DAY_COUNT)
  .option('--json', 'print JSON', false)
  .action(runReport)
  .parseAsync()
  .catch((error: unknown) => program.error(describeError(error)));

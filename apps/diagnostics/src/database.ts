import { fileURLToPath } from 'node:url';

import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 3_000;

interface DatabaseOptions {
  databaseUrl: string;
  queryTimeoutMs: number;
  /** An idle connection failed. The pool opens a new one for the next query. */
  onConnectionError(error: Error): void;
}

/** A connection pool that migrates before its first query, so it can be created during an outage. */
export class Database {
  private readonly pool: pg.Pool;
  private migration: Promise<void> | null = null;

  constructor(private readonly options: DatabaseOptions) {
    this.pool = new pg.Pool({
      connectionString: options.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: options.queryTimeoutMs,
    });
    this.pool.on('error', options.onConnectionError);
  }

  async runQuery<Row extends pg.QueryResultRow>(
    text: string,
    values: unknown[] = [],
  ): Promise<pg.QueryResult<Row>> {
    this.migration ??= this.migrateSchema().catch((error: unknown) => {
      this.migration = null;
      throw error;
    });
    await this.migration;
    return this.pool.query<Row>(text, values);
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  private async migrateSchema(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.options.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    client.on('error', this.options.onConnectionError);
    await client.connect();
    try {
      await runMigrations({
        dbClient: client,
        dir: MIGRATIONS_DIRECTORY,
        direction: 'up',
        migrationsTable: 'migrations',
        singleTransaction: true,
        log: () => undefined,
      });
    } finally {
      await client.end();
    }
  }
}

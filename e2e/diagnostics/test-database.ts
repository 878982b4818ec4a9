import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { describeError } from '../../apps/diagnostics/src/describe-error';

const CONNECTION_TIMEOUT_MS = 10_000;
const SETUP_INSTRUCTIONS = `The diagnostics tests need a running PostgreSQL server.
Start one (Debian: "sudo service postgresql start"; macOS: "brew services start postgresql@17"),
and set DATABASE_URL to its address, with a role that may create databases:
  export DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/postgres
The tests create and drop their own databases, and change nothing in the one that the address names.`;

export interface TestDatabase {
  url: string;
  readRows(text: string): Promise<pg.QueryResultRow[]>;
  /** With false, ends every connection and refuses new ones, as a stopped server does. */
  setAvailable(isAvailable: boolean): Promise<void>;
  drop(): Promise<void>;
}

/** Creates an empty database on the server that `serverUrl` names. */
export async function createTestDatabase(
  serverUrl = process.env.DATABASE_URL ?? '',
): Promise<TestDatabase> {
  if (serverUrl === '') throw new Error(`DATABASE_URL is not set.\n${SETUP_INSTRUCTIONS}`);
  const name = `remote_mac_test_${randomBytes(8).toString('hex')}`;
  await runStatement(serverUrl, `CREATE DATABASE ${name}`).catch((error: unknown) => {
    throw new Error(`DATABASE_URL is not usable: ${describeError(error)}\n${SETUP_INSTRUCTIONS}`);
  });
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;

  return {
    url: url.href,
    readRows: (text) => runStatement(url.href, text),
    async setAvailable(isAvailable) {
      await runStatement(serverUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`);
      if (isAvailable) return;
      await runStatement(
        serverUrl,
        `SELECT pg_terminate_backend(pid, ${CONNECTION_TIMEOUT_MS}) FROM pg_stat_activity
         WHERE datname = '${name}' AND usename = current_user`,
      );
    },
    async drop() {
      await runStatement(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

async function runStatement(connectionString: string, text: string): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

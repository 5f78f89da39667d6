import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, type QueryResultRow } from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
// Not parsed with URL, which refuses a user name without a host.
const URL_THROUGH_DATABASE_NAME = /^(\w+:\/\/[^/?]*)[^?]*/;

export interface TestDatabase {
  url: string;
  query<Row extends QueryResultRow>(sql: string): Promise<Row[]>;
  drop(): Promise<void>;
}

/** Follows psql: the PG* variables, otherwise the local socket and the operating system's user. */
function getLocalServerUrl(): string {
  const {
    PGHOST,
    PGPORT = '5432',
    PGUSER,
    PGDATABASE = 'postgres',
  } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`)
  );
  const parameters = new URLSearchParams({
    host: PGHOST ?? socketDirectory ?? 'localhost',
    port: PGPORT,
    user: PGUSER ?? userInfo().username,
  });
  return `postgres:///${PGDATABASE}?${parameters}`;
}

async function runQuery<Row extends QueryResultRow>(
  url: string,
  sql: string
): Promise<Row[]> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at DATABASE_URL, by default a local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL || getLocalServerUrl();
  const name = `khanak_test_${randomBytes(8).toString('hex')}`;
  try {
    await runQuery(serverUrl, `create database ${name}`);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      'These tests need a running PostgreSQL server and a role that may create databases. ' +
        'Start a local one, or set DATABASE_URL=postgres://user:password@host:5432/postgres. ' +
        `Cause: ${message || code}`
    );
  }
  const url = serverUrl.replace(URL_THROUGH_DATABASE_NAME, `$1/${name}`);
  return {
    url,
    query: (sql) => runQuery(url, sql),
    async drop() {
      await runQuery(serverUrl, `drop database ${name} with (force)`);
    },
  };
}

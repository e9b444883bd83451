import { describeConnectionError } from "@hereabouts/server/database/connection";
import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Returns the address through which dev and test databases are created and dropped. */
function getAdminUrl(): string {
  // USER can be unset, and pg then has no default user name.
  return process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;
}

export async function runAdminQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getAdminUrl() });
  try {
    await client.connect().catch((error: unknown) => {
      throw new Error(describeConnectionError(getAdminUrl(), error));
    });
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await runAdminQuery("SELECT FROM pg_database WHERE datname = $1", [name]);
  if (rowCount === 0) {
    const statement = `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`;
    await runAdminQuery(statement).catch((error: Error) => {
      throw new Error(`Cannot create database ${name}: ${error.message}. Set DATABASE_URL to a role with CREATEDB.`);
    });
  }
  const url = new URL(getAdminUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  // WITH (FORCE) fails for a non-superuser while an autovacuum worker is connected; a plain DROP cancels that worker.
  await runAdminQuery(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
    [name],
  );
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `hereabouts_test_${randomBytes(6).toString("hex")}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

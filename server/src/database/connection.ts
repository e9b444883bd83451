import { SECOND_MS } from "@hereabouts/contract";
import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import { StallDetector } from "./StallDetector";
import type { Tables } from "./tables";

/** The connection pool or an open transaction. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 12;
const TOO_MANY_CONNECTIONS_SQLSTATE = "53300";
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
/**
 * JIT compilation of a plan that has a node for every partition takes seconds.
 * Without backend_flush_after, written pages reach the disk in bursts that delay every commit, an alarm's included.
 * The timeouts release the device locks of a server that has stopped responding, which would otherwise block alarms.
 * Only the TCP timeouts apply if its host fails in the middle of a statement.
 */
const SESSION_SETTINGS = `
  SET jit = off;
  SET backend_flush_after = '256kB';
  SET idle_in_transaction_session_timeout = '30s';
  SET tcp_keepalives_idle = '10s';
  SET tcp_keepalives_interval = '5s';
  SET tcp_user_timeout = '30s'`;

/** Returns one line that names the address and the cause of a failed connection, without the password. */
export function describeConnectionError(databaseUrl: string, error: unknown): string {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const { message, code } = error as NodeJS.ErrnoException;
  const refusalRemedy =
    code === TOO_MANY_CONNECTIONS_SQLSTATE ? "Close other clients or raise max_connections." : "Correct DATABASE_URL.";
  const remedy = error instanceof pg.DatabaseError ? refusalRemedy : "Start PostgreSQL or correct DATABASE_URL.";
  return `Cannot connect to PostgreSQL at ${host}:${port}: ${message || code}. ${remedy}`;
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<{ pool: pg.Pool; db: Database }> {
  const stallDetector = new StallDetector(databaseUrl, logger);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits it; its types omit that.
    onConnect: async (client) => {
      await stallDetector.monitorClient(client as pg.Client);
      await client.query(SESSION_SETTINGS);
    },
  });
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, "Database connection failed");
  pool.on("error", logConnectionError);
  // The pool listens to idle clients only; an unhandled error event on a checked-out client would end the process.
  pool.on("connect", (client) => client.on("error", logConnectionError));
  void stallDetector.runCheckLoop(pool);
  try {
    await pool.query("SELECT 1");
  } catch (error) {
    await pool.end();
    throw new Error(describeConnectionError(databaseUrl, error), { cause: error });
  }
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { pool, db };
}

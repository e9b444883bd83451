import pg from "pg";
import type { BackendOptions } from "./startBackend";

/** Stores each advance of the clock in the dev database, so that time never goes backwards relative to its data. */
export async function openClockStore(databaseUrl: string): Promise<BackendOptions["clockStore"]> {
  async function runQuery<Row extends pg.QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]> {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    return (await client.query<Row>(text, values).finally(() => client.end())).rows;
  }

  await runQuery("CREATE TABLE IF NOT EXISTS dev_clock_advances (duration_ms double precision NOT NULL)");
  const [total] = await runQuery<{ sum: number | null }>("SELECT sum(duration_ms) FROM dev_clock_advances");
  return {
    initialOffsetMs: total?.sum ?? 0,
    addOffset: async (durationMs) => {
      await runQuery("INSERT INTO dev_clock_advances VALUES ($1)", [durationMs]);
    },
  };
}

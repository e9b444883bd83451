import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { createPartitions, getPartitionName } from "../database/partitions";
import { deleteExpiredRows } from "./deleteExpiredRows";
import { getRetentionCutoff } from "./retentionPeriod";

test("no batch scans a whole table or index, even if the statistics describe an empty table", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const now = new Date("2100-06-01T12:00:00Z");
  const cutoffMs = getRetentionCutoff(now).getTime();
  const partition = getPartitionName("fixes", cutoffMs);
  await createPartitions(server.context.db, [cutoffMs], ["fixes"]);

  await server.context.db.connection().execute(async (connection) => {
    const insertion = sql`
      INSERT INTO fixes SELECT gen_random_uuid(), ${new Date(cutoffMs - 1)}, 1, 1, 10, 0, 'gps' FROM generate_series(1, 20000)`;
    const getScanCounts = async () => {
      await sql`SELECT pg_stat_force_next_flush()`.execute(connection);
      const query = sql`SELECT seq_scan, idx_scan FROM pg_stat_user_tables WHERE relname = ${partition}`;
      return (await query.execute(connection)).rows;
    };
    await insertion.execute(connection);
    await sql`DELETE FROM fixes`.execute(connection);
    await sql`VACUUM (ANALYZE, TRUNCATE false) fixes`.execute(connection);
    await insertion.execute(connection);

    const initialCounts = await getScanCounts();
    await deleteExpiredRows(connection, now);
    expect(await getScanCounts()).toEqual(initialCounts);
    expect(await connection.selectFrom("fixes").select("ts").execute()).toEqual([]);
  });
});

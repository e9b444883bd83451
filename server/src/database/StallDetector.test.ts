import { createTemporaryDatabase } from "@hereabouts/dev/database/databases";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { createLogger } from "../logger";
import { connectDatabase } from "./connection";

// dev/faultTests/databaseStalls.test.ts covers connections that do stall.
test("a long statement, a lock wait and an idle transaction are not stalls", async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const { db } = await connectDatabase(database.url, createLogger("silent"));
  onTestFinished(() => db.destroy());

  const lockStatement = sql`SELECT pg_advisory_xact_lock(1)`;
  const { blockedQuery } = await db.transaction().execute(async (transaction) => {
    await lockStatement.execute(transaction);
    const blockedQuery = lockStatement.execute(db);
    await sql`SELECT pg_sleep(5)`.execute(db);
    return { blockedQuery };
  });
  expect((await blockedQuery).rows).toHaveLength(1);
});

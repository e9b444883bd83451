import { LISTENER_APPLICATION_NAME } from "@hereabouts/server/stream/ChangeListener";
import pg from "pg";
import { dropDatabase, ensureDatabase, runAdminQuery } from "../database/databases";

function getStagingName(name: string): string {
  return `${name}_seeding`;
}

/**
 * Returns the URL of the database `name`. A missing one is seeded under a staging name and then renamed, so that
 * `name` is never partly seeded.
 */
export async function ensureSeededDatabase(
  name: string,
  seedDatabase: (url: string) => Promise<void>,
): Promise<string> {
  const { rowCount } = await runAdminQuery("SELECT FROM pg_database WHERE datname = $1", [name]);
  if (rowCount === 0) {
    const stagingName = getStagingName(name);
    await dropDatabase(stagingName);
    try {
      await seedDatabase(await ensureDatabase(stagingName));
      await runAdminQuery(`ALTER DATABASE ${pg.escapeIdentifier(stagingName)} RENAME TO ${pg.escapeIdentifier(name)}`);
    } finally {
      await dropDatabase(stagingName);
    }
  }
  return ensureDatabase(name);
}

/** Drops the database `name`. Throws while a server is connected to it. */
export async function dropDevDatabase(name: string): Promise<void> {
  const { rowCount } = await runAdminQuery(
    "SELECT FROM pg_stat_activity WHERE datname = $1 AND application_name = $2",
    [name, LISTENER_APPLICATION_NAME],
  );
  if (rowCount) throw new Error(`A server is using the database ${name}. Stop "npm run dev" first.`);
  await dropDatabase(name);
  await dropDatabase(getStagingName(name));
}

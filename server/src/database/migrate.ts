import { Migrator, sql, type Migration } from "kysely";
import { readdir, readFile } from "node:fs/promises";
import { basename } from "node:path";
import type { Database } from "./connection";

const MIGRATION_DIRECTORY = new URL("migrations/", import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of (await readdir(MIGRATION_DIRECTORY)).filter((name) => name.endsWith(".sql"))) {
    const statements = await readFile(new URL(fileName, MIGRATION_DIRECTORY), "utf8");
    migrations[basename(fileName, ".sql")] = {
      up: async (db) => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations in one transaction. An advisory lock serializes concurrent servers. */
export async function migrateDatabase(db: Database): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw new Error(`Database migration failed: ${(error as Error).message}`, { cause: error });
}

import { randomBytes } from "node:crypto";
import { afterAll, expect, test, vi } from "vitest";
import { runAdminQuery } from "../database/databases";
import { dropDevDatabase, ensureSeededDatabase } from "./devDatabase";

const databaseName = `hereabouts_test_${randomBytes(6).toString("hex")}`;
afterAll(() => dropDevDatabase(databaseName));

test("a failed seed leaves no database, and a completed one is not repeated", async () => {
  const seedDatabase = vi.fn().mockRejectedValueOnce(new Error("Interrupted"));
  await expect(ensureSeededDatabase(databaseName, seedDatabase)).rejects.toThrow("Interrupted");
  const { rows } = await runAdminQuery("SELECT datname FROM pg_database WHERE datname ^@ $1", [databaseName]);
  expect(rows).toEqual([]);

  const url = await ensureSeededDatabase(databaseName, seedDatabase);
  expect(new URL(url).pathname).toBe(`/${databaseName}`);
  expect(await ensureSeededDatabase(databaseName, seedDatabase)).toBe(url);
  expect(seedDatabase).toHaveBeenCalledTimes(2);
});

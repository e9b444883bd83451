import type pg from "pg";

/** Returns the tables, in every schema, with a row that contains `text` as text or as bytes, in any letter case. */
export async function findTablesContaining(pool: pg.Pool, text: string): Promise<string[]> {
  const { rows: tables } = await pool.query<{ name: string }>(`
    SELECT oid::regclass::text AS name FROM pg_class
    WHERE relkind IN ('r', 'p') AND NOT relispartition
      AND relnamespace::regnamespace::text NOT IN ('pg_catalog', 'information_schema')
    ORDER BY name`);
  const matchingTables: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS entry WHERE strpos(lower(entry::text), lower($1)) > 0 OR strpos(entry::text, $2) > 0`,
      [text, Buffer.from(text).toString("hex")],
    );
    if (rowCount) matchingTables.push(name);
  }
  return matchingTables;
}

import { sql, type RawBuilder } from "kysely";
import type { Database } from "../database/connection";

type ColumnValue = string | number | boolean | null | undefined;

/** The PostgreSQL type of a column and the getter of its value. A timestamptz is given in milliseconds since the epoch. */
type ColumnSource<Row> = [type: string, getValue: (row: Row) => ColumnValue];

/** Returns an array parameter. JSON and array literals agree for all values except strings with control characters. */
export function encodeArray(values: ColumnValue[], type: string): RawBuilder<unknown> {
  return sql`${`{${JSON.stringify(values).slice(1, -1)}}`}::${sql.raw(type)}[]`;
}

/** Returns a SELECT of `rows` that has one array parameter per column. */
export function selectRows<Row>(rows: Row[], columns: Record<string, ColumnSource<Row>>): RawBuilder<unknown> {
  const selections = Object.entries(columns).map(([name, [type, getValue]]) =>
    type === "timestamptz"
      ? sql`to_timestamp(unnest(${encodeArray(rows.map(getValue), "int8")}) / 1000::float8) AS ${sql.raw(name)}`
      : sql`unnest(${encodeArray(rows.map(getValue), type)}) AS ${sql.raw(name)}`,
  );
  return sql`SELECT ${sql.join(selections)}`;
}

/** Returns an INSERT that skips the rows whose key exists, or null if `rows` is empty. */
export function buildInsert<Row>(
  table: string,
  rows: Row[],
  columns: Record<string, ColumnSource<Row>>,
): RawBuilder<unknown> | null {
  if (rows.length === 0) return null;
  const target = sql.raw(`${table} (${Object.keys(columns).join()})`);
  return sql`INSERT INTO ${target} ${selectRows(rows, columns)} ON CONFLICT DO NOTHING`;
}

/** Returns an UPDATE that matches rows by the first of `columns`, or null if `rows` is empty. */
export function buildUpdate<Row>(
  table: string,
  rows: Row[],
  columns: Record<string, ColumnSource<Row>>,
): RawBuilder<unknown> | null {
  if (rows.length === 0) return null;
  const [key, ...names] = Object.keys(columns);
  const target = sql.raw(`${table} SET ${names.map((name) => `${name} = input.${name}`).join()}`);
  return sql`UPDATE ${target} FROM (${selectRows(rows, columns)}) AS input WHERE ${sql.raw(`${table}.${key} = input.${key}`)}`;
}

/** Executes `statements` in one round trip. No statement sees the rows that another one writes. */
export async function executeWrites(db: Database, statements: (RawBuilder<unknown> | null)[]): Promise<void> {
  const expressions = statements
    .filter((statement) => statement !== null)
    .map((statement, index) => sql`${sql.raw(`write_${index}`)} AS (${statement})`);
  if (expressions.length > 0) await sql`WITH ${sql.join(expressions)} SELECT`.execute(db);
}

/** Returns the timestamptz `column` in milliseconds since the epoch. */
export function selectEpochMs(column: string): RawBuilder<number> {
  return sql.raw(`(date_part('epoch', ${column}) * 1000)::int8`);
}

/** Returns the rows of `query`, transferred as one JSON value to avoid the driver's and the plugins' work per row. */
export async function queryJsonRows<Row>(db: Database, query: RawBuilder<Row>): Promise<Row[]> {
  const { rows } = await sql<{ rows: Row[] | null }>`SELECT json_agg(row) AS rows FROM (${query}) AS row`.execute(db);
  return rows[0]?.rows ?? [];
}

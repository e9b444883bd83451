import { sql, type RawBuilder } from "kysely";
import pg from "pg";
import type { Database } from "../database/connection";

type Nullable<Value> = Value | null | undefined;

/** The type of a column and the getter of its value. A "timeMs" is a timestamptz in milliseconds since the epoch. */
export type ColumnSource<Row> =
  | [type: "number" | "timeMs", getValue: (row: Row) => Nullable<number>]
  | [type: "uuid" | "text" | "bool" | "bytea", getValue: (row: Row) => Nullable<string | boolean>];

/** Returns an array parameter. JSON and array literals agree for all values except strings with control characters. */
export function encodeArray(values: Nullable<string | boolean>[], type: string): RawBuilder<unknown> {
  return sql`${`{${JSON.stringify(values).slice(1, -1)}}`}::${sql.raw(type)}[]`;
}

/** Returns `values` in PostgreSQL's binary format of float8[], which saves formatting and parsing each number. */
function encodeFloatArray(values: Nullable<number>[]): Buffer {
  // Dimension count, null flag, element type, length, lower bound.
  const header = [1, 1, pg.types.builtins.FLOAT8, values.length, 1];
  const buffer = Buffer.allocUnsafe(4 * header.length + 12 * values.length);
  const view = new DataView(buffer.buffer, buffer.byteOffset);
  let offset = 0;
  for (const field of header) offset = buffer.writeInt32BE(field, offset);
  for (const value of values) {
    const byteCount = typeof value === "number" ? 8 : 0;
    view.setInt32(offset, byteCount || -1);
    if (typeof value === "number") view.setFloat64(offset + 4, value);
    offset += 4 + byteCount;
  }
  return buffer.subarray(0, offset);
}

function selectColumn<Row>(rows: Row[], [type, getValue]: ColumnSource<Row>): RawBuilder<unknown> {
  switch (type) {
    case "number":
      return sql`unnest(${encodeFloatArray(rows.map(getValue))}::float8[])`;
    case "timeMs":
      return sql`to_timestamp(unnest(${encodeFloatArray(rows.map(getValue))}::float8[]) / 1000)`;
    default:
      return sql`unnest(${encodeArray(rows.map(getValue), type)})`;
  }
}

/** Returns a FROM item named input that yields `rows` from one array parameter per column. */
export function buildInputTable<Row>(rows: Row[], columns: Record<string, ColumnSource<Row>>): RawBuilder<unknown> {
  const selections = Object.values(columns).map((source) => selectColumn(rows, source));
  return sql`(SELECT ${sql.join(selections)}) AS input (${sql.raw(Object.keys(columns).join())})`;
}

/** Returns an INSERT that skips the rows whose key exists, or null if `rows` is empty. */
export function buildInsert<Row>(
  table: string,
  rows: Row[],
  columns: Record<string, ColumnSource<Row>>,
): RawBuilder<unknown> | null {
  if (rows.length === 0) return null;
  const target = sql.raw(`${table} (${Object.keys(columns).join()})`);
  return sql`INSERT INTO ${target} SELECT * FROM ${buildInputTable(rows, columns)} ON CONFLICT DO NOTHING`;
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
  return sql`UPDATE ${target} FROM ${buildInputTable(rows, columns)} WHERE ${sql.raw(`${table}.${key} = input.${key}`)}`;
}

/** Executes `statements` and `query` in one round trip, unless all `statements` are null. None sees another's rows. */
export async function executeWrites(
  db: Database,
  query: RawBuilder<unknown>,
  statements: (RawBuilder<unknown> | null)[],
): Promise<void> {
  const expressions = statements
    .filter((statement) => statement !== null)
    .map((statement, index) => sql`${sql.raw(`write_${index}`)} AS (${statement})`);
  // The plugins would copy every node of the statement.
  if (expressions.length > 0) await sql`WITH ${sql.join(expressions)} ${query}`.execute(db.withoutPlugins());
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

import { RETENTION_MS } from "@hereabouts/contract";
import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";

export interface UptimePeriod {
  startedAt: Date;
  endedAt: Date;
}

const periodIdsByContext = new WeakMap<ServerContext, string>();

/**
 * Extends this server's uptime period to `now`, however far the clock has moved. A failed write ends the period,
 * because a server that cannot reach the database stores no reports either.
 */
export async function recordUptime(context: ServerContext, now: Date): Promise<void> {
  const id = periodIdsByContext.get(context) ?? randomUUID();
  periodIdsByContext.set(context, id);
  try {
    await sql`
      WITH expired AS (DELETE FROM uptime_periods WHERE ended_at < ${new Date(now.getTime() - RETENTION_MS)} AND id <> ${id})
      INSERT INTO uptime_periods (id, started_at, ended_at) VALUES (${id}, ${now}, ${now})
      ON CONFLICT (id) DO UPDATE SET ended_at = greatest(uptime_periods.ended_at, excluded.ended_at)
    `.execute(context.db);
  } catch (error) {
    periodIdsByContext.delete(context);
    throw error;
  }
}

/** Returns the disjoint periods in which at least one server was running, newest first. */
export async function listUptimePeriods(db: Database): Promise<UptimePeriod[]> {
  const { rows } = await sql<UptimePeriod>`
    SELECT lower(period) AS started_at, upper(period) AS ended_at
    FROM unnest((SELECT range_agg(tstzrange(started_at, ended_at)) FROM uptime_periods)) AS period
    ORDER BY period DESC
  `.execute(db);
  return rows;
}

/** Returns the latest time that `uptimeMs` of uptime separates from `now`, or null if `periods` contain less. */
export function subtractUptime(periods: UptimePeriod[], now: Date, uptimeMs: number): Date | null {
  let remainingMs = uptimeMs;
  for (const { startedAt, endedAt } of periods) {
    const endMs = Math.min(endedAt.getTime(), now.getTime());
    const durationMs = Math.max(0, endMs - startedAt.getTime());
    if (durationMs >= remainingMs) return new Date(endMs - remainingMs);
    remainingMs -= durationMs;
  }
  return null;
}

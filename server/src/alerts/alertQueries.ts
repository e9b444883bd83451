import type { AlertEvent, AlertPage } from "@hereabouts/contract";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../database/connection";
import { createNotFoundError, createValidationError } from "../http/ApiError";
import { getRetentionCutoff } from "../retention/retentionPeriod";
import { IS_PINNED_SQL, serializeAlert, type AlertRow } from "./alertEvents";

export interface AlertFilter {
  userId: string;
  deviceId?: string;
  cursor?: string;
}

/** Number of unpinned alerts per page. */
const ALERT_PAGE_SIZE = 50;
/** A cursor is the ts, in milliseconds, and the sequenceNumber of the previous page's last alert. */
const CURSOR_PATTERN = /^(\d{1,14})_(\d{1,18})$/;

function buildRetentionCondition(now: Date): RawBuilder<boolean> {
  return sql`ts >= ${getRetentionCutoff(now)}`;
}

/** An alert's last known position can expire before the alert does. */
function serializeRetainedAlert(row: AlertRow, now: Date): AlertEvent {
  const isPositionExpired = row.positionTs !== null && row.positionTs < getRetentionCutoff(now);
  return serializeAlert(isPositionExpired ? { ...row, lat: null, lng: null, accuracyM: null, positionTs: null } : row);
}

function buildCursorCondition(cursor: string): RawBuilder<boolean> {
  const [, tsMs, sequenceNumber] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!tsMs) throw createValidationError({ field: "cursor", message: "must be the nextCursor of a previous page" });
  return sql`(ts, sequence_number) < (${new Date(Number(tsMs))}, ${sequenceNumber})`;
}

/** Returns the alerts that `subquery` selects, newest first, with deviceName and ackByEmail. */
async function selectAlertRows(
  db: Database,
  subquery: RawBuilder<unknown>,
): Promise<(AlertRow & { isPinned: boolean })[]> {
  const { rows } = await sql<AlertRow & { isPinned: boolean }>`
    SELECT alerts.*, ${IS_PINNED_SQL} AS is_pinned,
      (SELECT name FROM devices WHERE devices.id = device_id) AS device_name,
      (SELECT email FROM users WHERE users.id = ack_by) AS ack_by_email
    FROM (${subquery}) AS alerts
    ORDER BY ts DESC, sequence_number DESC
  `.execute(db);
  return rows;
}

/** Throws NOT_FOUND for an unknown or expired `alertId`. The caller checks membership. */
export async function getAlert(db: Database, alertId: string, now: Date): Promise<AlertEvent> {
  const [row] = await selectAlertRows(
    db,
    sql`SELECT * FROM alerts WHERE id = ${alertId} AND ${buildRetentionCondition(now)}`,
  );
  if (!row) throw createNotFoundError();
  return serializeRetainedAlert(row, now);
}

/**
 * Returns one page of the feed. One statement reads the pinned and the unpinned alerts, so that a concurrently
 * acknowledged alert appears exactly once. It reads at most one page of unpinned alerts per device.
 */
export async function listAlerts(
  db: Database,
  { userId, deviceId, cursor }: AlertFilter,
  now: Date,
): Promise<AlertPage> {
  const selectNewest = (condition: RawBuilder<unknown>, limit: number | null): RawBuilder<unknown> => sql`(
    SELECT alerts.* FROM memberships, LATERAL (
      SELECT * FROM alerts WHERE device_id = memberships.device_id AND ${buildRetentionCondition(now)} AND ${condition}
      ORDER BY ts DESC, sequence_number DESC LIMIT ${limit}
    ) AS alerts
    WHERE user_id = ${userId} AND ${deviceId ? sql`memberships.device_id = ${deviceId}` : true}
    ORDER BY ts DESC, sequence_number DESC LIMIT ${limit}
  )`;
  const isUnpinned = sql`NOT ${IS_PINNED_SQL}`;
  const rows = await selectAlertRows(
    db,
    cursor
      ? selectNewest(sql`${isUnpinned} AND ${buildCursorCondition(cursor)}`, ALERT_PAGE_SIZE + 1)
      : sql`${selectNewest(IS_PINNED_SQL, null)} UNION ALL ${selectNewest(isUnpinned, ALERT_PAGE_SIZE + 1)}`,
  );
  const pinnedRows = rows.filter((row) => row.isPinned);
  const unpinnedRows = rows.filter((row) => !row.isPinned);
  const lastRow = unpinnedRows.length > ALERT_PAGE_SIZE ? unpinnedRows[ALERT_PAGE_SIZE - 1] : undefined;
  return {
    alerts: [...pinnedRows, ...unpinnedRows.slice(0, ALERT_PAGE_SIZE)].map((row) => serializeRetainedAlert(row, now)),
    nextCursor: lastRow ? `${lastRow.ts.getTime()}_${lastRow.sequenceNumber}` : null,
  };
}

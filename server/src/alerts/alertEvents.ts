import { EMERGENCY_ALERT_TYPES, type AlertEvent } from "@hereabouts/contract";
import { sql, type Selectable } from "kysely";
import type { Database } from "../database/connection";
import { publishChanges } from "../stream/publishChanges";
import type { AlertTables } from "./tables";

export type AlertRow = Selectable<AlertTables["alerts"]> & { deviceName: string; ackByEmail: string | null };

const EMERGENCY_TYPE_LITERALS = sql.join(EMERGENCY_ALERT_TYPES.map((type) => sql.lit(type)));
/** The SQL form of isPinnedAlert. Its literals match the predicate of alerts_pinned_idx. */
export const IS_PINNED_SQL = sql<boolean>`(alerts.ack_at IS NULL AND alerts.type IN (${EMERGENCY_TYPE_LITERALS}))`;

export function serializeAlert(row: AlertRow): AlertEvent {
  return {
    id: row.id,
    deviceId: row.deviceId,
    deviceName: row.deviceName,
    type: row.type,
    ts: row.ts.toISOString(),
    receivedAt: row.receivedAt.toISOString(),
    lat: row.lat,
    lng: row.lng,
    accuracyM: row.accuracyM,
    positionTs: row.positionTs?.toISOString() ?? null,
    fenceId: row.fenceId,
    fenceName: row.fenceName,
    batteryPct: row.batteryPct,
    lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
    state: row.ackAt ? "acknowledged" : "open",
    ackBy: row.ackBy,
    ackByEmail: row.ackByEmail,
    ackAt: row.ackAt?.toISOString() ?? null,
  };
}

export function publishAlerts(db: Database, alerts: AlertEvent[]): Promise<void> {
  return publishChanges(
    db,
    alerts.map((alert) => ({ type: "event", deviceId: alert.deviceId, event: { type: "alert", alert } })),
  );
}

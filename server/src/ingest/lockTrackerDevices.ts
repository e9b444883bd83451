import { sql, type RawBuilder } from "kysely";
import type { Database } from "../database/connection";
import { encodeArray } from "./bulkSql";
import { PROTOCOL_KEY_PREFIX } from "./parseReport";

export interface DeviceLock {
  key: string;
  id: string;
  /** The id of the transaction that last wrote the device's state row, or null if another transaction holds its lock. */
  version: string | null;
}

interface LockResult {
  transactionId: string;
  devices: DeviceLock[];
}

/** Returns a SELECT of each key with its IMEI. It omits an unknown protocolDeviceId, but not an unknown IMEI. */
function selectImeis(trackerKeys: string[]): RawBuilder<unknown> {
  const imeis = trackerKeys.filter((key) => !key.startsWith(PROTOCOL_KEY_PREFIX));
  const imeiSelection = sql`SELECT imei AS key, imei FROM unnest(${encodeArray(imeis, "text")}) AS imei`;
  if (imeis.length === trackerKeys.length) return imeiSelection;
  const protocolDeviceIds = trackerKeys
    .filter((key) => key.startsWith(PROTOCOL_KEY_PREFIX))
    .map((key) => key.slice(PROTOCOL_KEY_PREFIX.length));
  return sql`${imeiSelection} UNION ALL
    SELECT ${PROTOCOL_KEY_PREFIX} || protocol_device_id, imei
    FROM unnest(${encodeArray(protocolDeviceIds, "text")}) AS protocol_device_id JOIN trackers USING (protocol_device_id)`;
}

/**
 * Finds the devices of the claimed trackers among `trackerKeys` and takes those of their locks that are free.
 * The same round trip makes the planner prefer index lookups to table scans for the rest of the transaction.
 * OFFSET 0 keeps it from repeating the id lookup for the outer condition.
 */
export async function lockTrackerDevices(transaction: Database, trackerKeys: string[]): Promise<LockResult> {
  const { rows } = await sql<LockResult>`
    SELECT pg_current_xact_id()::xid AS transaction_id, coalesce(json_agg(device), '[]') AS devices,
      set_config('random_page_cost', '1', true) AS random_page_cost
    FROM (
      SELECT key, id, version
      FROM (
        SELECT key, (SELECT id FROM devices WHERE imei = input.imei) FROM (${selectImeis(trackerKeys)}) AS input ORDER BY id OFFSET 0
      ) AS claim
      LEFT JOIN LATERAL (
        SELECT xmin AS version FROM device_states WHERE device_id = id FOR NO KEY UPDATE SKIP LOCKED
      ) AS state ON true
      WHERE id IS NOT NULL
    ) AS device`.execute(transaction);
  return rows[0] as LockResult;
}

export async function findRegisteredTrackers(db: Database, trackerKeys: string[]): Promise<Set<string>> {
  if (trackerKeys.length === 0) return new Set();
  const { rows } = await sql<{ key: string }>`
    SELECT key FROM (${selectImeis(trackerKeys)}) AS input JOIN trackers USING (imei)`.execute(db);
  return new Set(rows.map((row) => row.key));
}

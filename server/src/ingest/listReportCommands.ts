import { sql } from "kysely";
import type { NewCommand } from "../commands/createCommands";
import type { Database } from "../database/connection";
import type { BatchChanges } from "./batchChanges";

/**
 * A device's first report sets its interval, unless a user already requested one. If the tracker had an earlier claim,
 * it also replaces the previous owner's SOS contacts with the newest requested ones.
 */
async function listFirstReportCommands(transaction: Database, deviceIds: string[]): Promise<NewCommand[]> {
  if (deviceIds.length === 0) return [];
  const { rows } = await sql<NewCommand>`
    SELECT id AS device_id, 'setInterval' AS kind, to_jsonb(update_interval_sec) AS value FROM devices
    WHERE id = ANY(${deviceIds}::uuid[])
      AND NOT EXISTS (SELECT FROM commands WHERE device_id = devices.id AND kind = 'setInterval')
    UNION ALL
    SELECT id, 'setSosContacts', coalesce(
      (SELECT value FROM commands WHERE device_id = devices.id AND kind = 'setSosContacts' ORDER BY sequence_number DESC LIMIT 1),
      to_jsonb(sos_contacts)
    ) FROM devices
    WHERE id = ANY(${deviceIds}::uuid[]) AND is_reclaimed`.execute(transaction);
  return rows;
}

/** Returns the commands that the reports behind `changes` create. */
export async function listReportCommands(transaction: Database, changes: BatchChanges): Promise<NewCommand[]> {
  return [
    ...[...changes.fixRequestDeviceIds].map((deviceId): NewCommand => ({ deviceId, kind: "requestFix", value: null })),
    ...(await listFirstReportCommands(transaction, changes.firstReportDeviceIds)),
  ];
}

import { sql } from "kysely";
import type { Database } from "../database/connection";
import { encodeArray, queryJsonRows } from "./bulkSql";
import { PROTOCOL_KEY_PREFIX } from "./parseReport";

/** Returns the device id for each registered tracker among `trackerKeys`, or null for one that is unclaimed. */
export async function resolveTrackers(db: Database, trackerKeys: string[]): Promise<Map<string, string | null>> {
  const imeis = trackerKeys.filter((key) => !key.startsWith(PROTOCOL_KEY_PREFIX));
  const protocolDeviceIds = trackerKeys
    .filter((key) => key.startsWith(PROTOCOL_KEY_PREFIX))
    .map((key) => key.slice(PROTOCOL_KEY_PREFIX.length));
  const rows = await queryJsonRows(
    db,
    sql<{ key: string; id: string | null }>`
      SELECT key, (SELECT id FROM devices WHERE devices.imei = matches.imei) FROM (
        SELECT imei AS key, imei FROM trackers WHERE imei = ANY(${encodeArray(imeis, "text")})
        UNION ALL
        SELECT ${PROTOCOL_KEY_PREFIX} || protocol_device_id, imei FROM trackers
        WHERE protocol_device_id = ANY(${encodeArray(protocolDeviceIds, "text")})
      ) AS matches`,
  );
  return new Map(rows.map(({ key, id }) => [key, id]));
}

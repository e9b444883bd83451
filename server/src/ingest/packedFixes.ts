import { fixSourceSchema, type FixSource } from "@hereabouts/contract";
import { sql } from "kysely";
import { selectEpochMs } from "./bulkSql";
import type { TimedFix } from "./fixRollups";
import { roundToHundredths } from "./parseReport";

/** A packed fix is tsMs, lat and lng as doubles, accuracyM and speedKmh (NaN for null) as floats, and source's initial. */
const PACKED_FIX_BYTES = 33;
const SOURCE_BY_INITIAL = new Map(fixSourceSchema.options.map((source) => [source.charCodeAt(0), source]));
export const PACKED_FIXES_AGGREGATE = sql`string_agg(
  float8send(${selectEpochMs("ts")}) || float8send(lat) || float8send(lng)
    || float4send(accuracy_m) || float4send(coalesce(speed_kmh, 'NaN')) || charsend(source::"char"),
  '' ORDER BY ts)`;

function unpackFix(view: DataView, offset: number): TimedFix {
  const speedKmh = view.getFloat32(offset + 28);
  return {
    tsMs: view.getFloat64(offset),
    lat: view.getFloat64(offset + 8),
    lng: view.getFloat64(offset + 16),
    accuracyM: roundToHundredths(view.getFloat32(offset + 24)),
    speedKmh: Number.isNaN(speedKmh) ? null : roundToHundredths(speedKmh),
    source: SOURCE_BY_INITIAL.get(view.getUint8(offset + 32)) as FixSource,
  };
}

export function unpackRows(rows: { packedFixes: Buffer }[]): TimedFix[] {
  const fixes: TimedFix[] = [];
  for (const { packedFixes } of rows) {
    const view = new DataView(packedFixes.buffer, packedFixes.byteOffset);
    for (let offset = 0; offset < packedFixes.length; offset += PACKED_FIX_BYTES) fixes.push(unpackFix(view, offset));
  }
  return fixes;
}

export function packFixes(fixes: TimedFix[]): Buffer {
  const buffer = Buffer.allocUnsafe(fixes.length * PACKED_FIX_BYTES);
  let offset = 0;
  for (const { tsMs, lat, lng, accuracyM, speedKmh, source } of fixes) {
    for (const value of [tsMs, lat, lng]) offset = buffer.writeDoubleBE(value, offset);
    for (const value of [accuracyM, speedKmh ?? NaN]) offset = buffer.writeFloatBE(value, offset);
    offset = buffer.writeUInt8(source.charCodeAt(0), offset);
  }
  return buffer;
}

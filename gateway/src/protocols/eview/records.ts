import { MINUTE_MS, SECOND_MS, type Alarm } from "@hereabouts/contract";
import type { DecodedReport } from "../protocol";
import { ALARM_MASK, DATA_KEY } from "./codes";
import { findValue, type Item } from "./items";
import { decodeFix } from "./location";

/** A record's fix is the position of its alarm only if their times differ by at most this duration. */
const MAX_ALARM_FIX_OFFSET_MS = MINUTE_MS;
const STEP_ENTRY_LENGTH = 8;

function readTimestamp(value: Buffer, offset: number): string | undefined {
  return value.length >= offset + 4 ? new Date(value.readUInt32LE(offset) * SECOND_MS).toISOString() : undefined;
}

/** Each status item starts a record. The first record holds the items before the first status item. */
function splitRecords(items: Item[]): Item[][] {
  const records: Item[][] = [[]];
  for (const item of items) {
    if (item.key === DATA_KEY.status) records.push([]);
    records.at(-1)?.push(item);
  }
  return records;
}

function decodeAlarms(value: Buffer): Alarm[] {
  const bits = value.length >= 4 ? value.readUInt32LE(0) : 0;
  const alarms: Alarm[] = [];
  if (bits & ALARM_MASK.sos) alarms.push(bits & ALARM_MASK.sosEnded ? "sosEnded" : "sos");
  if (bits & ALARM_MASK.fall) alarms.push("fall");
  return alarms;
}

function decodeStatus(items: Item[]): DecodedReport | undefined {
  const value = findValue(items, DATA_KEY.status);
  if (!value || value.length < 8) return undefined;
  const status = value.readUInt32LE(4);
  const batteryPct = status >>> 24;
  return {
    ts: readTimestamp(value, 0),
    fix: decodeFix(items, status),
    batteryPct: batteryPct <= 100 ? batteryPct : undefined,
  };
}

/**
 * An alarm that has the time of `record` is added to it, so that the frame's acknowledgement waits for no routine
 * report. Any other is returned as a separate report, because its own time identifies it across resends.
 */
function decodeAlarmReports(value: Buffer, record: DecodedReport = {}): DecodedReport[] {
  const alarms = decodeAlarms(value);
  const ts = readTimestamp(value, 4) ?? record.ts;
  if (alarms.length > 0 && record.ts && ts === record.ts) {
    record.alarms = [...(record.alarms ?? []), ...alarms];
    return [];
  }
  const isFixCurrent = Math.abs(Date.parse(ts ?? "") - Date.parse(record.ts ?? "")) <= MAX_ALARM_FIX_OFFSET_MS;
  return alarms.length > 0 ? [{ ts, alarms, fix: isFixCurrent ? record.fix : undefined }] : [];
}

function decodeStepReports(value: Buffer): DecodedReport[] {
  return Array.from({ length: Math.floor(value.length / STEP_ENTRY_LENGTH) }, (_, index) => ({
    ts: readTimestamp(value, index * STEP_ENTRY_LENGTH),
    stepDelta: value.readUInt32LE(index * STEP_ENTRY_LENGTH + 4),
  }));
}

/** Reads the first entry only, because the entry length is unknown. Heart rates 0 and 1 mean no reading. */
function decodeHeartRateReports(value: Buffer): DecodedReport[] {
  const heartRate = value[4] ?? 0;
  return heartRate > 1 ? [{ ts: readTimestamp(value, 0), heartRate }] : [];
}

/** Decodes the items of a data frame. Unknown and truncated items are skipped. */
export function decodeRecords(items: Item[]): DecodedReport[] {
  const reports: DecodedReport[] = [];
  for (const recordItems of splitRecords(items)) {
    const statusReport = decodeStatus(recordItems);
    if (statusReport) reports.push(statusReport);
    for (const { key, value } of recordItems) {
      if (key === DATA_KEY.alarm) reports.push(...decodeAlarmReports(value, statusReport));
      if (key === DATA_KEY.steps) reports.push(...decodeStepReports(value));
      if (key === DATA_KEY.heartRate) reports.push(...decodeHeartRateReports(value));
    }
  }
  return reports;
}

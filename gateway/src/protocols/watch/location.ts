import type { Alarm } from "@hereabouts/contract";
import { isValidPosition, type DecodedReport } from "../protocol";
import { parseNumber, parsePercent } from "./fields";

const FIELD_INDEX = {
  date: 0,
  time: 1,
  validity: 2,
  lat: 3,
  latHemisphere: 4,
  lng: 5,
  lngHemisphere: 6,
  speed: 7,
  battery: 12,
  steps: 13,
  status: 15,
  networkData: 16,
};
const STATUS_MASK = { sos: 1 << 16, fall: 1 << 21, anyAlarm: 0xffff << 16 };

/** Converts DDMMYY and HHMMSS in UTC to ISO 8601. Returns undefined for a date or time that does not exist. */
function parseTimestamp(date = "", time = ""): string | undefined {
  if (!/^\d{6}$/.test(date) || !/^\d{6}$/.test(time)) return undefined;
  const day = date.slice(0, 2);
  const ts = `20${date.slice(4)}-${date.slice(2, 4)}-${day}T${time.slice(0, 2)}:${time.slice(2, 4)}:${time.slice(4)}Z`;
  return new Date(ts).getUTCDate() === Number(day) ? ts : undefined;
}

/** Returns NaN if `field` is malformed, or if neither a minus sign nor `hemisphere` gives its sign. */
function parseCoordinate(field = "", hemisphere = ""): number {
  if (!/^[-+]?\d+(\.\d*)?$/.test(field)) return NaN;
  if (field.startsWith("-") || /^[SW]$/i.test(hemisphere)) return -Math.abs(Number(field));
  return /^[NE]$/i.test(hemisphere) ? Number(field) : NaN;
}

/** The network data ends in an accuracy only if its last field has a decimal point and is above 0. */
function parseAccuracy(fields: string[]): number | undefined {
  const field = fields.length > FIELD_INDEX.networkData ? (fields.at(-1) ?? "") : "";
  return (/^\d+\.\d+$/.test(field) && Number(field)) || undefined;
}

function parseFix(fields: string[]): DecodedReport["fix"] {
  if (fields[FIELD_INDEX.validity] !== "A") return undefined;
  const lat = parseCoordinate(fields[FIELD_INDEX.lat], fields[FIELD_INDEX.latHemisphere]);
  const lng = parseCoordinate(fields[FIELD_INDEX.lng], fields[FIELD_INDEX.lngHemisphere]);
  if (!isValidPosition(lat, lng)) return undefined;
  return {
    lat,
    lng,
    source: "gps",
    accuracyM: parseAccuracy(fields),
    speedKmh: parseNumber(fields[FIELD_INDEX.speed]),
  };
}

function parseAlarms(statusField = "", isAlarmFrame: boolean): Alarm[] | undefined {
  const status = /^[0-9a-f]{1,8}$/i.test(statusField) ? parseInt(statusField, 16) : 0;
  const alarms: Alarm[] = [];
  // An alarm frame without a readable cause counts as an SOS: a false alarm is preferable to a missed one.
  if (status & STATUS_MASK.sos || (isAlarmFrame && !(status & STATUS_MASK.anyAlarm))) alarms.push("sos");
  if (status & STATUS_MASK.fall) alarms.push("fall");
  return alarms.length > 0 ? alarms : undefined;
}

/** Decodes the fields of a UD, AL or WT frame. A malformed field is omitted without affecting the others. */
export function decodeLocation(fields: string[], isAlarmFrame: boolean): DecodedReport {
  const ts = parseTimestamp(fields[FIELD_INDEX.date], fields[FIELD_INDEX.time]);
  return {
    ts,
    // Without ts, the server would date a stored position at its arrival.
    fix: ts ? parseFix(fields) : undefined,
    batteryPct: parsePercent(fields[FIELD_INDEX.battery]),
    cumulativeStepCount: parseNumber(fields[FIELD_INDEX.steps]),
    alarms: parseAlarms(fields[FIELD_INDEX.status], isAlarmFrame),
  };
}

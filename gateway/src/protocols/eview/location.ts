import type { Coordinates } from "@hereabouts/contract";
import { isValidPosition, type DecodedReport } from "../protocol";
import { DATA_KEY, GPS_FIX_STATUS_MASK } from "./codes";
import type { Item } from "./items";

export const UNITS_PER_DEGREE = 1e7;
const GPS_OFFSET = { speed: 8, precision: 14 };
const MIN_GPS_ACCURACY_M = 15;
const ACCESSORY_ACCURACY_M = 50;
const HAS_COORDINATES_MASK = 0x80;

/** With `hasFlags`, the first byte of the value tells whether coordinates are present at `offset`. */
const ACCESSORY_LAYOUT_BY_KEY = new Map([
  [DATA_KEY.bleBaseStation, { offset: 6, hasFlags: false }],
  [DATA_KEY.ble, { offset: 6, hasFlags: false }],
  [DATA_KEY.smartLocation, { offset: 0, hasFlags: false }],
  [DATA_KEY.beacon, { offset: 9, hasFlags: true }],
  [DATA_KEY.homeWifi, { offset: 8, hasFlags: true }],
  [DATA_KEY.beaconWithBattery, { offset: 10, hasFlags: true }],
]);

function readPosition(value: Buffer, offset: number): Coordinates | undefined {
  if (value.length < offset + 8) return undefined;
  const lat = value.readInt32LE(offset) / UNITS_PER_DEGREE;
  const lng = value.readInt32LE(offset + 4) / UNITS_PER_DEGREE;
  return isValidPosition(lat, lng) ? { lat, lng } : undefined;
}

function decodeGpsFix({ key, value }: Item): DecodedReport["fix"] {
  if (key !== DATA_KEY.gps || value.length < GPS_OFFSET.precision + 2) return undefined;
  const position = readPosition(value, 0);
  // The unit of precision is HDOP × 10 on some models and decimetres on others.
  const precision = value.readUInt16LE(GPS_OFFSET.precision);
  if (!position || precision === 0) return undefined;
  return {
    lat: position.lat,
    lng: position.lng,
    source: "gps",
    accuracyM: Math.max(MIN_GPS_ACCURACY_M, precision / 2),
    speedKmh: value.readUInt16LE(GPS_OFFSET.speed),
  };
}

/** Bluetooth accessories also get the source "wifi", the API's only short-range source. */
function decodeAccessoryFix({ key, value }: Item): DecodedReport["fix"] {
  const layout = ACCESSORY_LAYOUT_BY_KEY.get(key);
  const position = layout && readPosition(value, layout.offset);
  if (!position || (layout.hasFlags && !(value.readUInt8(0) & HAS_COORDINATES_MASK))) return undefined;
  return { ...position, source: "wifi", accuracyM: ACCESSORY_ACCURACY_M };
}

/** Returns the GPS fix among the `items` of one record, or else the position of its first accessory that has one. */
export function decodeFix(items: Item[], status: number): DecodedReport["fix"] {
  const gpsFix = status & GPS_FIX_STATUS_MASK ? items.map(decodeGpsFix).find(Boolean) : undefined;
  return gpsFix ?? items.map(decodeAccessoryFix).find(Boolean);
}

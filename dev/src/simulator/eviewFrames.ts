import { SECOND_MS } from "@hereabouts/contract";
import {
  ACK_REQUEST_FLAG,
  ALARM_MASK,
  COMMAND,
  DATA_KEY,
  GPS_FIX_STATUS_MASK,
  IMEI_KEY,
  SERVICE_KEY,
} from "@hereabouts/gateway/protocols/eview/codes";
import { encodeEviewFrame } from "@hereabouts/gateway/protocols/eview/framing";
import { createItem, encodeInt32, type Item } from "@hereabouts/gateway/protocols/eview/items";
import { UNITS_PER_DEGREE } from "@hereabouts/gateway/protocols/eview/location";
import type { LocationSample, SimulatedFix } from "./trackerCodec";

function encodeTime(ts: Date): Buffer {
  return encodeInt32(ts.getTime() / SECOND_MS);
}

function createGpsItem({ lat, lng, speedKmh = 0, accuracyM = 15 }: SimulatedFix): Item {
  const value = Buffer.alloc(21);
  value.writeInt32LE(Math.round(lat * UNITS_PER_DEGREE), 0);
  value.writeInt32LE(Math.round(lng * UNITS_PER_DEGREE), 4);
  value.writeUInt16LE(Math.round(speedKmh), 8);
  value.writeUInt16LE(Math.ceil(accuracyM * 2), 14);
  return createItem(DATA_KEY.gps, value);
}

/** Builds a frame that starts with `imei` and requests an ACK. */
export function buildEviewFrame(imei: string, sequenceId: number, items: Item[], command = COMMAND.data): Buffer {
  const imeiItem = createItem(IMEI_KEY, Buffer.from(imei));
  return encodeEviewFrame({ flags: ACK_REQUEST_FLAG, sequenceId, command, items: [imeiItem, ...items] });
}

export function buildEviewHeartbeatFrame(imei: string, sequenceId: number): Buffer {
  return buildEviewFrame(imei, sequenceId, [createItem(SERVICE_KEY.heartbeat, [0x5a])], COMMAND.service);
}

export function buildEviewLocationFrame(imei: string, sequenceId: number, sample: LocationSample): Buffer {
  const { ts, fix, alarm, batteryPct } = sample;
  const status = (Math.round(batteryPct) << 24) | (fix ? GPS_FIX_STATUS_MASK : 0);
  const items = [createItem(DATA_KEY.status, encodeTime(ts), encodeInt32(status))];
  if (alarm) items.push(createItem(DATA_KEY.alarm, encodeInt32(ALARM_MASK[alarm]), encodeTime(ts)));
  if (fix) items.push(createGpsItem(fix));
  return buildEviewFrame(imei, sequenceId, items);
}

export function buildEviewStepsFrame(imei: string, sequenceId: number, stepDelta: number, ts: Date): Buffer {
  return buildEviewFrame(imei, sequenceId, [createItem(DATA_KEY.steps, encodeTime(ts), encodeInt32(stepDelta))]);
}

export function buildEviewHeartRateFrame(imei: string, sequenceId: number, heartRate: number, ts: Date): Buffer {
  return buildEviewFrame(imei, sequenceId, [createItem(DATA_KEY.heartRate, encodeTime(ts), [heartRate])]);
}

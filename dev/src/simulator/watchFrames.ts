import { getDefaultProtocolDeviceId } from "@hereabouts/contract";
import { encodeWatchFrame } from "@hereabouts/gateway/protocols/watch/framing";
import type { LocationSample } from "./trackerCodec";

const STATUS_BY_ALARM = { none: "00000000", sos: "00010000", fall: "00200000" };

/** Builds a frame of the 3G watch with `imei`, which sends its 10-digit id. */
export function buildWatchFrame(imei: string, content: string): Buffer {
  return encodeWatchFrame({ prefix: "3G", deviceId: getDefaultProtocolDeviceId(imei) }, content);
}

export function buildWatchHeartbeatFrame(imei: string, batteryPct: number, cumulativeStepCount = 0): Buffer {
  return buildWatchFrame(imei, `LK,${cumulativeStepCount},0,${Math.round(batteryPct)}`);
}

export function buildWatchLocationFrame(imei: string, sample: LocationSample): Buffer {
  const { ts, fix, alarm, batteryPct, cumulativeStepCount = 0 } = sample;
  const { lat = 0, lng = 0, speedKmh = 0, accuracyM = 0 } = fix ?? {};
  const fields = [
    alarm ? "AL_LTE" : "UD_LTE",
    ts.toISOString().replace(/^\d\d(\d\d)-(\d\d)-(\d\d)T(\d\d):(\d\d):(\d\d).*/, "$3$2$1,$4$5$6"),
    fix ? "A" : "V",
    `${Math.abs(lat).toFixed(7)},${lat < 0 ? "S" : "N"}`,
    `${Math.abs(lng).toFixed(7)},${lng < 0 ? "W" : "E"}`,
    speedKmh.toFixed(2),
    "0.0,0.0,9,80", // course, altitude, satellite count, signal
    `${Math.round(batteryPct)},${cumulativeStepCount},0`,
    STATUS_BY_ALARM[alarm ?? "none"],
    "1,1,310,260,1200,5550001,140,0", // one cell, no access points
    accuracyM.toFixed(1),
  ];
  return buildWatchFrame(imei, fields.join());
}

export function buildWatchHeartRateFrame(imei: string, heartRate: number): Buffer {
  return buildWatchFrame(imei, `bphrt,0,0,${heartRate},,,,`);
}

import type { Alarm, FixSource } from "@hereabouts/contract";
import type { Generated } from "kysely";

export interface IngestTables {
  deviceStates: {
    deviceId: string;
    lastSeenAt: Date | null;
    fixTs: Date | null;
    fixLat: number | null;
    fixLng: number | null;
    fixAccuracyM: number | null;
    fixSpeedKmh: number | null;
    fixSource: FixSource | null;
    usableFixTs: Date | null;
    usableFixLat: number | null;
    usableFixLng: number | null;
    usableFixAccuracyM: number | null;
    batteryTs: Date | null;
    batteryPct: number | null;
    isLowBatteryArmed: Generated<boolean>;
    isReportTimeoutArmed: Generated<boolean>;
    firmwareTs: Date | null;
    firmware: string | null;
  };
  fixes: {
    deviceId: string;
    ts: Date;
    lat: number;
    lng: number;
    accuracyM: number;
    speedKmh: number | null;
    source: FixSource;
  };
  /** Read through readRollupFixes. */
  fixRollups: { deviceId: string; ts: Date; packedFixes: Buffer };
  healthReadings: {
    deviceId: string;
    ts: Date;
    kind: "stepDelta" | "cumulativeStepCount" | "heartRate";
    value: number;
  };
  batteryReadings: { deviceId: string; ts: Date; batteryPct: number };
  alarmReceipts: { deviceId: string; alarm: Alarm; reportedTsMs: number | null; receivedAt: Date };
}

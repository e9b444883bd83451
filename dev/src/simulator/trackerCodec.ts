import type { Coordinates } from "@hereabouts/contract";

export interface SimulatedFix extends Coordinates {
  accuracyM?: number;
  speedKmh?: number;
}

export type SimulatedAlarm = "sos" | "fall";

/** The content of one location frame. */
export interface LocationSample {
  ts: Date;
  batteryPct: number;
  fix?: SimulatedFix;
  alarm?: SimulatedAlarm;
  /** Only watch frames contain it. */
  cumulativeStepCount?: number;
}

/** The state of a simulated tracker, which its codec reads and updates. */
export interface TrackerState {
  readonly imei: string;
  readonly firmware: string;
  readonly batteryPct: number;
  readonly cumulativeStepCount: number;
  readonly isIgnoringCommands: boolean;
  updateIntervalSec: number;
  sosContacts: string[];
}

/** The effect of one frame from the gateway. */
export interface FrameEffect {
  response?: Buffer;
  event?: "alarmAcknowledged" | "settingsChanged" | "fixRequested";
}

/** The tracker's side of one protocol. */
export interface TrackerCodec {
  encodeHeartbeat(): Buffer;
  encodeLocation(sample: LocationSample): Buffer;
  encodeSteps(stepDelta: number, ts: Date): Buffer;
  encodeHeartRate(heartRate: number, ts: Date): Buffer;
  /** Returns the function that handles the incoming bytes of one connection. */
  createChunkHandler(): (chunk: Buffer) => FrameEffect[];
}

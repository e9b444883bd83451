import { createFix, type DeviceState, type FixSource, type StreamEvent } from "@hereabouts/contract";
import type { DeviceSnapshot } from "../ingest/deviceSnapshots";

type ReportedState = Pick<DeviceSnapshot, "lastSeenAtMs" | "batteryPct" | "firmware" | "lastFix">;

/** A committed change that every server relays to its open streams. */
export type Change =
  /** `event` is sent unchanged to the members of `deviceId`. */
  | { type: "event"; deviceId: string; event: StreamEvent }
  /** Reports changed `deviceId`: its members receive a deviceState event, unless a newer one replaces it. */
  | { type: "deviceState"; deviceId: string; state: ReportedState }
  /** Settings of `deviceId` changed: each member receives the Device as their role may see it. */
  | { type: "deviceChanged"; deviceId: string }
  /** The memberships of `userIds` in `deviceId` were created, changed or ended. */
  | { type: "membershipsChanged"; deviceId: string; userIds: string[] }
  /** The streams of `sessionId` are closed. */
  | { type: "sessionEnded"; sessionId: string };

export const RECORD_TAGS = {
  event: "e",
  deviceState: "s",
  deviceChanged: "d",
  membershipsChanged: "m",
  sessionEnded: "x",
} as const;

/**
 * One line of a NOTIFY payload: a tag character, the device or session id, then `body`.
 * The fixed-width prefix lets a server discard a record without parsing `body`.
 */
export interface ChangeRecord {
  tag: (typeof RECORD_TAGS)[keyof typeof RECORD_TAGS];
  id: string;
  body: string;
}

/** Omits keys and derived ids. Times stay numeric, so that only a state with a subscriber pays for formatting them. */
type StateTuple = [
  lastSeenAtMs: number | null,
  batteryPct: number | null,
  firmware: string | null,
  fix: [tsMs: number, lat: number, lng: number, accuracyM: number, speedKmh: number | null, source: FixSource] | null,
];

/** PostgreSQL requires a payload shorter than 8,000 bytes. */
const MAX_PAYLOAD_BYTES = 7999;
const BODY_OFFSET = 1 + "00000000-0000-0000-0000-000000000000".length;

function encodeState({ lastSeenAtMs, batteryPct, firmware, lastFix: fix }: ReportedState): string {
  return JSON.stringify([
    lastSeenAtMs,
    batteryPct,
    firmware,
    fix && [fix.tsMs, fix.lat, fix.lng, fix.accuracyM, fix.speedKmh, fix.source],
  ] satisfies StateTuple);
}

export function decodeState({ id, body }: ChangeRecord): DeviceState {
  const [lastSeenAtMs, batteryPct, firmware, fix] = JSON.parse(body) as StateTuple;
  const lastSeenAt = lastSeenAtMs === null ? null : new Date(lastSeenAtMs).toISOString();
  if (!fix) return { lastFix: null, lastSeenAt, batteryPct, firmware };
  const [tsMs, lat, lng, accuracyM, speedKmh, source] = fix;
  const lastFix = createFix(id, new Date(tsMs), { lat, lng, accuracyM, speedKmh, source });
  return { lastFix, lastSeenAt, batteryPct, firmware };
}

function encodeChange(change: Change): string {
  switch (change.type) {
    case "event":
      return RECORD_TAGS.event + change.deviceId + JSON.stringify(change.event);
    case "deviceState":
      return RECORD_TAGS.deviceState + change.deviceId + encodeState(change.state);
    case "deviceChanged":
      return RECORD_TAGS.deviceChanged + change.deviceId;
    case "membershipsChanged":
      return RECORD_TAGS.membershipsChanged + change.deviceId + change.userIds.join(",");
    case "sessionEnded":
      return RECORD_TAGS.sessionEnded + change.sessionId;
  }
}

/** Packs `changes`, in order, into the fewest NOTIFY payloads. */
export function encodePayloads(changes: Change[]): string[] {
  const payloads: string[] = [];
  let freeByteCount = 0;
  for (const change of changes) {
    const line = encodeChange(change);
    const byteCount = Buffer.byteLength(line);
    if (byteCount < freeByteCount) {
      payloads[payloads.length - 1] += `\n${line}`;
      freeByteCount -= byteCount + 1;
    } else {
      payloads.push(line);
      freeByteCount = MAX_PAYLOAD_BYTES - byteCount;
    }
  }
  return payloads;
}

export function decodePayload(payload: string): ChangeRecord[] {
  return payload.split("\n").map((line) => ({
    tag: line[0] as ChangeRecord["tag"],
    id: line.slice(1, BODY_OFFSET),
    body: line.slice(BODY_OFFSET),
  }));
}

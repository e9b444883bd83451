import { z } from "zod";
import type { AlertEvent } from "./alerts";
import type { CommandRequest } from "./commands";
import type { Device } from "./devices";
import type { Fence } from "./fences";
import { SECOND_MS } from "./time";

export const streamAuthSchema = z.object({ type: z.literal("auth"), token: z.string().max(200) });

/** WebSocket close code for an invalid or ended session. Any other close code is transient. */
export const STREAM_UNAUTHENTICATED_CLOSE_CODE = 4401;
/** Interval of heartbeat events, which let a client detect a dead connection. */
export const STREAM_HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

/** The fields of a Device that reports change. */
export type DeviceState = Pick<Device, "lastFix" | "lastSeenAt" | "batteryPct" | "firmware">;

/** One WebSocket message from the server. A client refetches its data after each `ready`. */
export type StreamEvent =
  | { type: "ready" }
  | { type: "heartbeat"; serverTime: string }
  /** The newest state. Of several reports in quick succession, the earlier ones can have no event. */
  | { type: "deviceState"; deviceId: string; state: DeviceState }
  | { type: "device"; device: Device }
  | { type: "deviceRemoved"; deviceId: string }
  | { type: "members"; deviceId: string }
  | { type: "fence"; fence: Fence }
  | { type: "fenceRemoved"; deviceId: string; fenceId: string }
  | { type: "command"; command: CommandRequest }
  | { type: "alert"; alert: AlertEvent };

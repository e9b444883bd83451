import { DAY_MS } from "@hereabouts/contract";
import type { ProtocolName } from "@hereabouts/gateway/createGateway";
import type { PushPayload } from "@hereabouts/server/push/pushSender";
import { z } from "zod";
import type { ReceivedMail } from "../standIns/localInbox";

export const trackerActionSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("setBattery"), batteryPct: z.int().min(1).max(100) }),
  z.object({ type: z.literal("setConnected"), isConnected: z.boolean() }),
  z.object({ type: z.literal("setIgnoringCommands"), isIgnoringCommands: z.boolean() }),
  z.object({
    type: z.enum([
      "sendSos",
      "sendSosWithoutFix",
      "sendLateSos",
      "sendFall",
      "leaveHome",
      "returnHome",
      "raiseReportTimeout",
    ]),
  }),
]);
export type TrackerAction = z.infer<typeof trackerActionSchema>;

export const clockAdvanceSchema = z.object({
  durationMs: z
    .int()
    .min(0)
    .max(366 * DAY_MS),
});

export interface TrackerSummary {
  imei: string;
  protocol: ProtocolName;
  /** null while the tracker is unclaimed. */
  deviceName: string | null;
  isConnected: boolean;
  isIgnoringCommands: boolean;
  isMoving: boolean;
  homeDistanceM: number;
  batteryPct: number;
  updateIntervalSec: number;
  sosContacts: string[];
}

/** Response of GET /state. `pushes` and `mail` are newest first. */
export interface ControlState {
  serverTime: string;
  clockOffsetMs: number;
  trackers: TrackerSummary[];
  /** `recipient` is the email of the token's session, or the token after that session has ended. */
  pushes: (PushPayload & { recipient: string })[];
  mail: ReceivedMail[];
}

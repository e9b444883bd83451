import { z } from "zod";
import { alertTypeSchema } from "./alerts";
import { idSchema } from "./primitives";

export const pushTokenSchema = z.strictObject({
  token: z.string().regex(/^[\x21-\x7e]{1,1024}$/, "must have 1 to 1024 printable ASCII characters"),
  platform: z.enum(["ios", "android"]),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** The custom data of a push. It contains ids only: no coordinates or health values. */
export const pushDataSchema = z.discriminatedUnion("type", [
  z.object({ type: alertTypeSchema, alertId: idSchema, deviceId: idSchema }),
  z.object({ type: z.literal("acknowledgement"), alertId: idSchema, deviceId: idSchema }),
  z.object({ type: z.literal("test"), testId: idSchema }),
]);
export type PushData = z.infer<typeof pushDataSchema>;

/** Android notification channels. The app creates them and the server addresses them. */
export const PUSH_CHANNEL_BY_TYPE = {
  sos: "sos",
  fall: "sos",
  test: "sos",
  fenceExit: "fence-exit",
  reportTimeout: "report-timeout",
  fenceEnter: "fence-enter",
  lowBattery: "low-battery",
  acknowledgement: "acknowledgement",
} as const satisfies Record<PushData["type"], string>;
export type PushChannelId = (typeof PUSH_CHANNEL_BY_TYPE)[PushData["type"]];

/** Response of POST /me/test-push. The push carries the same `testId`. */
export const testPushSchema = z.object({ testId: idSchema });
export type TestPush = z.infer<typeof testPushSchema>;

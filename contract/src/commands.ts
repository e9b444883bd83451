import { z } from "zod";
import { COMMAND_TIMEOUT_MS, UPDATE_INTERVALS_SEC } from "./limits";
import { idSchema, timestampSchema } from "./primitives";

export const commandPayloadSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("setInterval"), value: z.int() }),
  z.object({ kind: z.literal("setSosContacts"), value: z.array(z.string()) }),
  z.object({ kind: z.literal("requestFix"), value: z.null() }),
]);
export type CommandPayload = z.infer<typeof commandPayloadSchema>;
export type CommandKind = CommandPayload["kind"];

export const commandRequestSchema = z
  .object({
    id: idSchema,
    deviceId: idSchema,
    state: z.enum(["pending", "applied", "failed"]),
    failureReason: z.enum(["timeout", "rejected", "superseded"]).nullable(),
    createdAt: timestampSchema,
  })
  .and(commandPayloadSchema);
export type CommandRequest = z.infer<typeof commandRequestSchema>;

export const COMMAND_TIMEOUT_FAILURE = { state: "failed", failureReason: "timeout" } as const;

/** True if `command` is still stored as pending after its timeout. The server stores the failure up to a minute later. */
export function hasCommandExpired({ state, createdAt }: CommandRequest, nowMs: number): boolean {
  return state === "pending" && nowMs - Date.parse(createdAt) >= COMMAND_TIMEOUT_MS;
}

export const commandListSchema = z.object({ commands: z.array(commandRequestSchema) });
export type CommandList = z.infer<typeof commandListSchema>;

/** A setSosContacts command is created by PATCH /devices/:id with `sosContacts`. */
export const commandCreationSchema = z.discriminatedUnion("kind", [
  z.strictObject({ kind: z.literal("setInterval"), value: z.literal(UPDATE_INTERVALS_SEC) }),
  z.strictObject({ kind: z.literal("requestFix"), value: z.null().default(null) }),
]);
export type CommandCreation = z.input<typeof commandCreationSchema>;

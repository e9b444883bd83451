import {
  commandCreationSchema,
  commandListSchema,
  commandRequestSchema,
  commandResultSchema,
  EMERGENCY_ALERT_TYPES,
  gatewayCommandListSchema,
  idParamsSchema,
} from "@hereabouts/contract";
import assert from "node:assert";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { requireDeviceRole, runDeviceTransaction } from "../devices/authorization";
import type { HttpApp } from "../http/createHttpApp";
import { listCommands, listPendingCommands } from "./commandQueries";
import { createCommands } from "./createCommands";
import { recordCommandResult } from "./recordCommandResult";

async function hasOpenEmergency(db: Database, deviceId: string): Promise<boolean> {
  const alert = await db
    .selectFrom("alerts")
    .select("id")
    .where("deviceId", "=", deviceId)
    .where("type", "in", EMERGENCY_ALERT_TYPES)
    .where("ackAt", "is", null)
    .limit(1)
    .executeTakeFirst();
  return alert !== undefined;
}

export function registerCommandRoutes(app: HttpApp, { db, clock }: ServerContext): void {
  app.get(
    "/devices/:id/commands",
    { schema: { summary: "List a device's commands", params: idParamsSchema, response: { 200: commandListSchema } } },
    async ({ session: { userId }, params: { id: deviceId } }) => {
      await requireDeviceRole(db, { userId, deviceId, minimumRole: "viewer" });
      return { commands: await listCommands(db, deviceId, clock.getNow()) };
    },
  );

  app.post(
    "/devices/:id/commands",
    {
      schema: {
        summary: "Send a command to the tracker",
        params: idParamsSchema,
        body: commandCreationSchema,
        response: { 201: commandRequestSchema },
      },
    },
    async ({ session: { userId }, params: { id: deviceId }, body }, reply) => {
      const minimumRole = body.kind === "requestFix" && (await hasOpenEmergency(db, deviceId)) ? "viewer" : "manager";
      const [command] = await runDeviceTransaction(db, { userId, deviceId, minimumRole }, (transaction) =>
        createCommands(transaction, [{ deviceId, ...body }], clock.getNow()),
      );
      assert(command);
      return reply.status(201).send(command);
    },
  );

  app.get(
    "/gateway/commands",
    {
      config: { auth: "gateway" },
      schema: { summary: "List the pending commands", response: { 200: gatewayCommandListSchema } },
    },
    async () => ({ commands: await listPendingCommands(db, clock.getNow()) }),
  );

  app.post(
    "/gateway/commands/:id/result",
    {
      config: { auth: "gateway" },
      schema: {
        summary: "Report a command's result",
        params: idParamsSchema,
        body: commandResultSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ params, body }, reply) => {
      await db.transaction().execute((transaction) => recordCommandResult(transaction, params.id, body));
      return reply.status(204).send();
    },
  );
}

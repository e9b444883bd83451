import {
  deviceClaimSchema,
  deviceListSchema,
  deviceSchema,
  deviceUpdateSchema,
  idParamsSchema,
} from "@hereabouts/contract";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { HttpApp } from "../http/createHttpApp";
import { createClaimAndJoinLimiter } from "../rateLimits/limiters";
import { runDeviceTransaction } from "./authorization";
import { claimTracker } from "./claimTracker";
import { getDevice, listDevices } from "./deviceQueries";
import { removeDevices, startRemovalTasks } from "./removeDevices";
import { getMinimumUpdateRole, updateDevice } from "./updateDevice";

export function registerDeviceRoutes(app: HttpApp, context: ServerContext): void {
  const { db, clock } = context;

  app.get(
    "/devices",
    { schema: { summary: "List the caller's devices", response: { 200: deviceListSchema } } },
    async ({ session }) => {
      const now = clock.getNow();
      return { devices: await listDevices(db, session.userId, now), serverTime: now.toISOString() };
    },
  );

  app.get(
    "/devices/:id",
    { schema: { summary: "Get a device", params: idParamsSchema, response: { 200: deviceSchema } } },
    ({ session, params }) => getDevice(db, session.userId, clock.getNow(), params.id),
  );

  app.post(
    "/devices",
    { schema: { summary: "Claim a tracker", body: deviceClaimSchema, response: { 201: deviceSchema } } },
    async ({ session, body }, reply) => {
      const now = clock.getNow();
      const device = await createClaimAndJoinLimiter(context, session.userId).runCountingFailure(async (transaction) =>
        getDevice(transaction, session.userId, now, await claimTracker(transaction, session.userId, body, now)),
      );
      return reply.status(201).send(device);
    },
  );

  app.patch(
    "/devices/:id",
    {
      schema: {
        summary: "Change a device's settings",
        params: idParamsSchema,
        body: deviceUpdateSchema,
        response: { 200: deviceSchema },
      },
    },
    ({ session: { userId }, params: { id: deviceId }, body }) =>
      runDeviceTransaction(db, { userId, deviceId, minimumRole: getMinimumUpdateRole(body) }, async (transaction) => {
        await updateDevice(transaction, deviceId, body, clock.getNow());
        return getDevice(transaction, userId, clock.getNow(), deviceId);
      }),
  );

  app.delete(
    "/devices/:id",
    { schema: { summary: "Remove a device and its data", params: idParamsSchema, response: { 204: z.undefined() } } },
    async ({ session: { userId }, params: { id: deviceId } }, reply) => {
      await runDeviceTransaction(db, { userId, deviceId, minimumRole: "owner" }, (transaction) =>
        removeDevices(transaction, [deviceId], clock.getNow()),
      );
      startRemovalTasks(context);
      return reply.status(204).send();
    },
  );
}

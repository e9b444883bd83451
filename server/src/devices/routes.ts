import { deviceClaimSchema, deviceListSchema, deviceSchema, idParamsSchema } from "@hereabouts/contract";
import type { ServerContext } from "../context";
import type { HttpApp } from "../http/createHttpApp";
import { claimTracker } from "./claimTracker";
import { getDevice, listDevices } from "./deviceQueries";

export function registerDeviceRoutes(app: HttpApp, { db, clock }: ServerContext): void {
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
      const deviceId = await db
        .transaction()
        .execute((transaction) => claimTracker(transaction, session.userId, body, now));
      reply.status(201);
      return getDevice(db, session.userId, now, deviceId);
    },
  );
}

import {
  deviceSchema,
  idParamsSchema,
  inviteCreationSchema,
  inviteListSchema,
  inviteSchema,
} from "@hereabouts/contract";
import { z } from "zod";
import type { ServerContext } from "../context";
import { requireDeviceRole, runDeviceTransaction } from "../devices/authorization";
import { getDevice } from "../devices/deviceQueries";
import { createNotFoundError } from "../http/ApiError";
import type { HttpApp } from "../http/createHttpApp";
import { createClaimAndJoinLimiter } from "../rateLimits/limiters";
import { createInvite, findInvite, listOpenInvites, revokeInvite } from "./invites";
import { joinDevice } from "./joinDevice";

/** A malformed code is an unknown code, not a validation error. */
const codeParamsSchema = z.object({ code: z.string() });

export function registerInviteRoutes(app: HttpApp, context: ServerContext): void {
  const { db, clock } = context;

  app.get(
    "/devices/:id/invites",
    {
      schema: { summary: "List a device's open invites", params: idParamsSchema, response: { 200: inviteListSchema } },
    },
    async ({ session: { userId }, params: { id: deviceId } }) => {
      await requireDeviceRole(db, { userId, deviceId, minimumRole: "owner" });
      return { invites: await listOpenInvites(db, deviceId, clock.getNow()) };
    },
  );

  app.post(
    "/devices/:id/invites",
    {
      schema: {
        summary: "Invite an email address",
        params: idParamsSchema,
        body: inviteCreationSchema,
        response: { 201: inviteSchema },
      },
    },
    async ({ session: { userId }, params: { id: deviceId }, body }, reply) => {
      const invite = await runDeviceTransaction(db, { userId, deviceId, minimumRole: "owner" }, (transaction) =>
        createInvite(transaction, deviceId, body, clock.getNow()),
      );
      return reply.status(201).send(invite);
    },
  );

  app.delete(
    "/invites/:code",
    { schema: { summary: "Revoke an invite", params: codeParamsSchema, response: { 204: z.undefined() } } },
    async ({ session: { userId }, params }, reply) => {
      const invite = await findInvite(db, params.code, clock.getNow());
      if (!invite) throw createNotFoundError();
      await runDeviceTransaction(db, { userId, deviceId: invite.deviceId, minimumRole: "owner" }, (transaction) =>
        revokeInvite(transaction, invite),
      );
      return reply.status(204).send();
    },
  );

  app.post(
    "/invites/:code/join",
    { schema: { summary: "Join a device with an invite", params: codeParamsSchema, response: { 200: deviceSchema } } },
    ({ session: { userId }, params }) =>
      createClaimAndJoinLimiter(context, userId).runCountingFailure(async (transaction) => {
        const now = clock.getNow();
        return getDevice(transaction, userId, now, await joinDevice(transaction, userId, params.code, now));
      }),
  );
}

import { idParamsSchema, idSchema, memberListSchema, memberSchema, memberUpdateSchema } from "@hereabouts/contract";
import { z } from "zod";
import type { ServerContext } from "../context";
import { requireDeviceRole, runDeviceTransaction } from "../devices/authorization";
import type { HttpApp } from "../http/createHttpApp";
import { changeMemberRole, listMembers, removeMember } from "./members";

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

export function registerMemberRoutes(app: HttpApp, { db }: ServerContext): void {
  app.get(
    "/devices/:id/members",
    { schema: { summary: "List a device's members", params: idParamsSchema, response: { 200: memberListSchema } } },
    async ({ session: { userId }, params: { id: deviceId } }) => {
      await requireDeviceRole(db, { userId, deviceId, minimumRole: "viewer" });
      return { members: await listMembers(db, deviceId) };
    },
  );

  app.patch(
    "/devices/:id/members/:userId",
    {
      schema: {
        summary: "Change a member's role",
        params: memberParamsSchema,
        body: memberUpdateSchema,
        response: { 200: memberSchema },
      },
    },
    ({ session, params: { id: deviceId, userId }, body }) =>
      runDeviceTransaction(db, { userId: session.userId, deviceId, minimumRole: "owner" }, (transaction) =>
        changeMemberRole(transaction, { deviceId, userId }, body.role),
      ),
  );

  app.delete(
    "/devices/:id/members/:userId",
    { schema: { summary: "Revoke a member, or leave", params: memberParamsSchema, response: { 204: z.undefined() } } },
    async ({ session, params: { id: deviceId, userId } }, reply) => {
      const minimumRole = userId === session.userId ? "viewer" : "owner";
      await runDeviceTransaction(db, { userId: session.userId, deviceId, minimumRole }, (transaction) =>
        removeMember(transaction, { deviceId, userId }),
      );
      return reply.status(204).send();
    },
  );
}

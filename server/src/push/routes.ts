import { pushTokenSchema } from "@hereabouts/contract";
import type { ServerContext } from "../context";
import type { HttpApp } from "../http/createHttpApp";
import { assignPushToken } from "./assignPushToken";

export function registerPushRoutes(app: HttpApp, context: ServerContext): void {
  const { db } = context;

  app.put(
    "/me/push-token",
    { schema: { summary: "Register the session's push token", body: pushTokenSchema } },
    async ({ session, body }, reply) => {
      await assignPushToken(db, session.id, body);
      return reply.status(204).send();
    },
  );
}

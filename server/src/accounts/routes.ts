import { deletionSummarySchema, userSchema, userUpdateSchema } from "@hereabouts/contract";
import { z } from "zod";
import type { ServerContext } from "../context";
import { startRemovalTasks } from "../devices/removeDevices";
import type { HttpApp } from "../http/createHttpApp";
import { deleteAccount, getDeletionSummary } from "./accountDeletion";
import { getUser, updateAlertPrefs } from "./users";

export function registerAccountRoutes(app: HttpApp, context: ServerContext): void {
  const { db, clock } = context;

  app.get("/me", { schema: { summary: "Get the caller's account", response: { 200: userSchema } } }, ({ session }) =>
    getUser(context, session.userId),
  );

  app.patch(
    "/me",
    { schema: { summary: "Change alert preferences", body: userUpdateSchema, response: { 200: userSchema } } },
    async ({ session, body }) => {
      await updateAlertPrefs(db, session.userId, body);
      return getUser(context, session.userId);
    },
  );

  app.get(
    "/me/deletion-summary",
    { schema: { summary: "Count what deleting the account affects", response: { 200: deletionSummarySchema } } },
    ({ session }) => getDeletionSummary(db, session.userId),
  );

  app.delete(
    "/me",
    { schema: { summary: "Delete the account and its data", response: { 204: z.undefined() } } },
    async ({ session }, reply) => {
      await db.transaction().execute((transaction) => deleteAccount(transaction, session.userId, clock.getNow()));
      startRemovalTasks(context);
      return reply.status(204).send();
    },
  );
}

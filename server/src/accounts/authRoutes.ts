import {
  authResponseSchema,
  credentialsSchema,
  passwordResetSchema,
  registrationSchema,
  resetCodeRequestSchema,
} from "@hereabouts/contract";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { HttpApp } from "../http/createHttpApp";
import { queueMails } from "../mail/queueMails";
import { startMailDelivery } from "../mail/sendDueMail";
import { createLoginLimiter, createResetMailLimiter } from "../rateLimits/limiters";
import { resetPassword } from "./passwordReset";
import { endSessions } from "./sessions";
import { registerUser, signIn } from "./signIn";

const config = { auth: "none" } as const;

export function registerAuthRoutes(app: HttpApp, context: ServerContext): void {
  const { db, clock } = context;

  app.post(
    "/auth/register",
    {
      config,
      schema: { summary: "Create an account", body: registrationSchema, response: { 201: authResponseSchema } },
    },
    async ({ body, ip }, reply) => reply.status(201).send(await registerUser(context, body, ip)),
  );

  app.post(
    "/auth/login",
    { config, schema: { summary: "Sign in", body: credentialsSchema, response: { 200: authResponseSchema } } },
    ({ body, ip }) => signIn(context, body, ip),
  );

  app.post(
    "/auth/logout",
    { schema: { summary: "End the session and its push token", response: { 204: z.undefined() } } },
    async ({ session }, reply) => {
      await db.transaction().execute((transaction) => endSessions(transaction, session.userId, session.id));
      return reply.status(204).send();
    },
  );

  app.post(
    "/auth/forgot",
    {
      config,
      schema: { summary: "Request a reset code", body: resetCodeRequestSchema, response: { 204: z.undefined() } },
    },
    // The handler never looks the account up, so neither its response nor its duration depends on it.
    async ({ body }, reply) => {
      await createResetMailLimiter(context, body.email).countAttempt();
      await queueMails(db, [{ kind: "passwordReset", recipient: body.email }], clock.getNow());
      startMailDelivery(context);
      return reply.status(204).send();
    },
  );

  app.post(
    "/auth/reset",
    { config, schema: { summary: "Set a new password", body: passwordResetSchema, response: { 204: z.undefined() } } },
    async ({ body, ip }, reply) => {
      await resetPassword(context, body);
      await createLoginLimiter(context, body.email, ip).clearAttempts();
      return reply.status(204).send();
    },
  );
}

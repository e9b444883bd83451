import { authResponseSchema, credentialsSchema, registrationSchema } from "@hereabouts/contract";
import { hash, verify } from "@node-rs/argon2";
import type { ServerContext } from "../context";
import { ApiError } from "../http/ApiError";
import type { HttpApp } from "../http/createHttpApp";
import { createSession } from "./sessions";
import { getUser } from "./users";

export function registerAuthRoutes(app: HttpApp, context: ServerContext): void {
  const { db, clock } = context;

  app.post(
    "/auth/register",
    {
      config: { auth: "none" },
      schema: { summary: "Create an account", body: registrationSchema, response: { 201: authResponseSchema } },
    },
    async ({ body }, reply) => {
      const user = await db
        .insertInto("users")
        .values({ email: body.email, passwordHash: await hash(body.password), createdAt: clock.getNow() })
        .onConflict((conflict) => conflict.doNothing())
        .returning("id")
        .executeTakeFirstOrThrow(
          () => new ApiError("EMAIL_ALREADY_REGISTERED", "email belongs to an existing account"),
        );
      reply.status(201);
      return { token: await createSession(db, user.id, clock.getNow()), user: await getUser(context, user.id) };
    },
  );

  app.post(
    "/auth/login",
    {
      config: { auth: "none" },
      schema: { summary: "Sign in", body: credentialsSchema, response: { 200: authResponseSchema } },
    },
    async ({ body }) => {
      const user = await db
        .selectFrom("users")
        .select(["id", "passwordHash"])
        .where("email", "=", body.email)
        .executeTakeFirst();
      if (!user || !(await verify(user.passwordHash, body.password))) {
        throw new ApiError("INVALID_CREDENTIALS", "email or password is incorrect");
      }
      return { token: await createSession(db, user.id, clock.getNow()), user: await getUser(context, user.id) };
    },
  );
}

import { timingSafeEqual } from "node:crypto";
import { authenticateSession, type Session } from "../accounts/sessions";
import type { ServerContext } from "../context";
import { ApiError } from "./ApiError";
import type { HttpApp } from "./createHttpApp";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The bearer token that the route requires. Defaults to "session". */
    auth?: "session" | "gateway" | "none";
  }
  interface FastifyRequest {
    /** Set on routes that require a session token. */
    session: Session;
  }
}

/** The duration reveals only whether the lengths are equal. */
function isSameSecret(actual: Buffer, expected: Buffer): boolean {
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

function createUnauthenticatedError(auth: string): ApiError {
  return new ApiError("UNAUTHENTICATED", `Authorization must contain a valid ${auth} bearer token`);
}

export function registerAuthentication(app: HttpApp, context: ServerContext): void {
  const gatewayToken = Buffer.from(context.gatewayToken);
  app.decorateRequest("session");
  // A callback hook, because a promise per request would slow the ingest of single reports.
  app.addHook("onRequest", (request, _reply, done) => {
    const { auth = "session" } = request.routeOptions.config;
    if (auth === "none" || request.is404) return done();
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (token && auth === "gateway" && isSameSecret(Buffer.from(token), gatewayToken)) return done();
    if (!token || auth !== "session") return done(createUnauthenticatedError(auth));
    authenticateSession(context, token).then((session) => {
      if (!session) return done(createUnauthenticatedError(auth));
      request.session = session;
      done();
    }, done);
  });
}

import { timingSafeEqual } from "node:crypto";
import { authenticateSession, type Session } from "../accounts/sessions";
import { hashSecret } from "../accounts/secrets";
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

export function registerAuthentication(app: HttpApp, context: ServerContext): void {
  const gatewayTokenHash = hashSecret(context.gatewayToken);
  app.decorateRequest("session");
  app.addHook("onRequest", async (request) => {
    const { auth = "session" } = request.routeOptions.config;
    if (auth === "none" || request.is404) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (token && auth === "gateway" && timingSafeEqual(hashSecret(token), gatewayTokenHash)) return;
    const session = token && auth === "session" ? await authenticateSession(context, token) : null;
    if (!session) throw new ApiError("UNAUTHENTICATED", `Authorization must contain a valid ${auth} bearer token`);
    request.session = session;
  });
}

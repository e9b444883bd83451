import type { ServerContext } from "../context";
import type { HttpApp } from "../http/createHttpApp";
import { registerInviteRoutes } from "./inviteRoutes";
import { registerMemberRoutes } from "./memberRoutes";

export function registerSharingRoutes(app: HttpApp, context: ServerContext): void {
  registerInviteRoutes(app, context);
  registerMemberRoutes(app, context);
}

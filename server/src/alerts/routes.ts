import type { ServerContext } from "../context";
import type { HttpApp } from "../http/createHttpApp";

export function registerAlertRoutes(_app: HttpApp, _context: ServerContext): void {}

import type { ServerContext } from "../context";
import type { HttpApp } from "../http/createHttpApp";

export function registerPhotoRoutes(_app: HttpApp, _context: ServerContext): void {}

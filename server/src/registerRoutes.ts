import { registerAuthRoutes } from "./accounts/authRoutes";
import type { ServerContext } from "./context";
import { registerDeviceRoutes } from "./devices/routes";
import type { HttpApp } from "./http/createHttpApp";
import { registerProbeRoutes } from "./http/probeRoutes";
import { registerTrackerRoutes } from "./trackers/routes";

const ROUTE_MODULES: ((app: HttpApp, context: ServerContext) => void | Promise<void>)[] = [
  registerProbeRoutes,
  registerAuthRoutes,
  registerDeviceRoutes,
  registerTrackerRoutes,
];

export async function registerRoutes(app: HttpApp, context: ServerContext): Promise<void> {
  for (const registerModule of ROUTE_MODULES) await registerModule(app, context);
}

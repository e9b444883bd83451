import { registerAuthRoutes } from "./accounts/authRoutes";
import { registerAccountRoutes } from "./accounts/routes";
import { registerAlertRoutes } from "./alerts/routes";
import { registerCommandRoutes } from "./commands/routes";
import type { ServerContext } from "./context";
import { registerPhotoRoutes } from "./devices/photoRoutes";
import { registerDeviceRoutes } from "./devices/routes";
import { registerExportRoutes } from "./exports/routes";
import { registerFenceRoutes } from "./fences/routes";
import { registerHealthRoutes } from "./health/routes";
import { registerHistoryRoutes } from "./history/routes";
import type { HttpApp } from "./http/createHttpApp";
import { registerProbeRoutes } from "./http/probeRoutes";
import { registerIngestRoutes } from "./ingest/routes";
import { registerPushRoutes } from "./push/routes";
import { registerSafetyCheckRoutes } from "./safetyCheck/routes";
import { registerSharingRoutes } from "./sharing/routes";
import { registerStreamRoutes } from "./stream/routes";
import { registerTrackerRoutes } from "./trackers/routes";

const ROUTE_MODULES: ((app: HttpApp, context: ServerContext) => void | Promise<void>)[] = [
  registerAccountRoutes,
  registerAlertRoutes,
  registerAuthRoutes,
  registerCommandRoutes,
  registerDeviceRoutes,
  registerExportRoutes,
  registerFenceRoutes,
  registerHealthRoutes,
  registerHistoryRoutes,
  registerIngestRoutes,
  registerPhotoRoutes,
  registerProbeRoutes,
  registerPushRoutes,
  registerSafetyCheckRoutes,
  registerSharingRoutes,
  registerStreamRoutes,
  registerTrackerRoutes,
];

export async function registerRoutes(app: HttpApp, context: ServerContext): Promise<void> {
  for (const registerModule of ROUTE_MODULES) await registerModule(app, context);
}

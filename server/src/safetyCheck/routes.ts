import { idParamsSchema, safetyCheckSchema } from "@hereabouts/contract";
import type { ServerContext } from "../context";
import { requireDeviceRole } from "../devices/authorization";
import type { HttpApp } from "../http/createHttpApp";
import { getSafetyCheck } from "./getSafetyCheck";

export function registerSafetyCheckRoutes(app: HttpApp, context: ServerContext): void {
  app.get(
    "/devices/:id/safety-check",
    {
      schema: {
        summary: "Check a device's alert readiness",
        params: idParamsSchema,
        response: { 200: safetyCheckSchema },
      },
    },
    async ({ session, params: { id: deviceId } }) => {
      await requireDeviceRole(context.db, { userId: session.userId, deviceId, minimumRole: "viewer" });
      return getSafetyCheck(context, session, deviceId);
    },
  );
}

import { healthQuerySchema, healthSummarySchema, idParamsSchema } from "@hereabouts/contract";
import { IANAZone } from "luxon";
import type { ServerContext } from "../context";
import { requireDeviceRole } from "../devices/authorization";
import { createValidationError } from "../http/ApiError";
import type { HttpApp } from "../http/createHttpApp";
import { clampToRetention } from "../retention/retentionPeriod";
import { getHealthSummary } from "./getHealthSummary";

export function registerHealthRoutes(app: HttpApp, { db, clock }: ServerContext): void {
  app.get(
    "/devices/:id/health",
    {
      schema: {
        summary: "Get a device's daily steps and heart rate",
        params: idParamsSchema,
        querystring: healthQuerySchema,
        response: { 200: healthSummarySchema },
      },
    },
    async ({ session, params, query }) => {
      await requireDeviceRole(db, { userId: session.userId, deviceId: params.id, minimumRole: "viewer" });
      // Zone names ignore letter case, and luxon caches a formatter for each spelling.
      const zone = new IANAZone(query.timeZone.toLowerCase());
      if (!zone.isValid) {
        throw createValidationError({ field: "timeZone", message: "must be an IANA time zone, such as Europe/Paris" });
      }
      const now = clock.getNow();
      return getHealthSummary(db, params.id, clampToRetention(query, now), zone, now);
    },
  );
}

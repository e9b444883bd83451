import {
  fixHistoryQuerySchema,
  fixHistorySchema,
  idParamsSchema,
  MAX_HISTORY_FIXES,
  timelineQuerySchema,
  timelineSchema,
} from "@hereabouts/contract";
import type { ServerContext } from "../context";
import { requireDeviceRole } from "../devices/authorization";
import type { HttpApp } from "../http/createHttpApp";
import { clampToRetention } from "../retention/retentionPeriod";
import { getFixHistory } from "./getFixHistory";
import { getTimeline } from "./timeline/getTimeline";

export function registerHistoryRoutes(app: HttpApp, { db, clock }: ServerContext): void {
  app.get(
    "/devices/:id/fixes",
    {
      schema: {
        summary: "Get a device's route in a time range",
        params: idParamsSchema,
        querystring: fixHistoryQuerySchema,
        response: { 200: fixHistorySchema },
      },
    },
    async ({ session, params, query }) => {
      await requireDeviceRole(db, { userId: session.userId, deviceId: params.id, minimumRole: "viewer" });
      const range = clampToRetention(query, clock.getNow());
      return getFixHistory(db, params.id, range, query.maxFixCount ?? MAX_HISTORY_FIXES);
    },
  );

  app.get(
    "/devices/:id/timeline",
    {
      schema: {
        summary: "Get a device's day as stops, trips and gaps",
        params: idParamsSchema,
        querystring: timelineQuerySchema,
        response: { 200: timelineSchema },
      },
    },
    async ({ session, params, query }) => {
      await requireDeviceRole(db, { userId: session.userId, deviceId: params.id, minimumRole: "viewer" });
      const now = clock.getNow();
      return getTimeline(db, params.id, clampToRetention(query, now), now);
    },
  );
}

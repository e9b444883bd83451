import {
  getDefaultProtocolDeviceId,
  trackerParamsSchema,
  trackerRegistrationSchema,
  trackerSchema,
} from "@hereabouts/contract";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { HttpApp } from "../http/createHttpApp";

export function registerTrackerRoutes(app: HttpApp, { db }: ServerContext): void {
  app.put(
    "/gateway/trackers/:imei",
    {
      config: { auth: "gateway" },
      schema: {
        summary: "Register a tracker",
        params: trackerParamsSchema,
        body: trackerRegistrationSchema.nullish(),
        response: { 200: trackerSchema },
      },
    },
    ({ params: { imei }, body }) =>
      db
        .insertInto("trackers")
        .values({ imei, protocolDeviceId: getDefaultProtocolDeviceId(imei), ...body })
        .onConflict((conflict) => conflict.column("imei").doUpdateSet({ imei, ...body }))
        .returning(["imei", "protocolDeviceId", "voicePlan"])
        .returning(sql<boolean>`EXISTS (SELECT FROM devices WHERE devices.imei = trackers.imei)`.as("isClaimed"))
        .executeTakeFirstOrThrow(),
  );
}

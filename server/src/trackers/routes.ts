import { trackerListSchema, trackerParamsSchema, trackerRegistrationSchema, trackerSchema } from "@hereabouts/contract";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { HttpApp } from "../http/createHttpApp";
import { listTrackers, registerTracker, unregisterTracker } from "./trackers";

const config = { auth: "gateway" } as const;

export function registerTrackerRoutes(app: HttpApp, { db }: ServerContext): void {
  app.get(
    "/gateway/trackers",
    { config, schema: { summary: "List the registered trackers", response: { 200: trackerListSchema } } },
    async () => ({ trackers: await listTrackers(db) }),
  );

  app.put(
    "/gateway/trackers/:imei",
    {
      config,
      schema: {
        summary: "Register a tracker",
        params: trackerParamsSchema,
        body: trackerRegistrationSchema.nullish(),
        response: { 200: trackerSchema },
      },
    },
    ({ params, body }) => registerTracker(db, params.imei, body ?? {}),
  );

  app.delete(
    "/gateway/trackers/:imei",
    {
      config,
      schema: { summary: "Remove an unclaimed tracker", params: trackerParamsSchema, response: { 204: z.undefined() } },
    },
    async ({ params }, reply) => {
      await db.transaction().execute((transaction) => unregisterTracker(transaction, params.imei));
      return reply.status(204).send();
    },
  );
}

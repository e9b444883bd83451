import { alertEventSchema, alertPageSchema, alertQuerySchema, idParamsSchema } from "@hereabouts/contract";
import type { ServerContext } from "../context";
import { requireDeviceRole, runDeviceTransaction } from "../devices/authorization";
import type { HttpApp } from "../http/createHttpApp";
import { startPushDelivery } from "../push/sendDuePushes";
import { acknowledgeAlert } from "./acknowledgeAlert";
import { getAlert, listAlerts } from "./alertQueries";

export function registerAlertRoutes(app: HttpApp, context: ServerContext): void {
  const { db, clock } = context;

  app.get(
    "/alerts",
    {
      schema: {
        summary: "List alerts, pinned ones first",
        querystring: alertQuerySchema,
        response: { 200: alertPageSchema },
      },
    },
    async ({ session: { userId }, query: { deviceId, cursor } }) => {
      if (deviceId) await requireDeviceRole(db, { userId, deviceId, minimumRole: "viewer" });
      return listAlerts(db, { userId, deviceId, cursor }, clock.getNow());
    },
  );

  app.get(
    "/alerts/:id",
    { schema: { summary: "Get an alert", params: idParamsSchema, response: { 200: alertEventSchema } } },
    async ({ session: { userId }, params }) => {
      const alert = await getAlert(db, params.id, clock.getNow());
      await requireDeviceRole(db, { userId, deviceId: alert.deviceId, minimumRole: "viewer" });
      return alert;
    },
  );

  app.post(
    "/alerts/:id/ack",
    { schema: { summary: "Acknowledge an alert", params: idParamsSchema, response: { 200: alertEventSchema } } },
    async ({ session: { userId }, params }) => {
      const now = clock.getNow();
      const { deviceId } = await getAlert(db, params.id, now);
      const alert = await runDeviceTransaction(db, { userId, deviceId, minimumRole: "viewer" }, (transaction) =>
        acknowledgeAlert(transaction, params.id, userId, now),
      );
      startPushDelivery(context);
      return alert;
    },
  );
}

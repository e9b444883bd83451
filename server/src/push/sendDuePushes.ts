import { isEmergencyType, type AlertType } from "@hereabouts/contract";
import type { ServerContext } from "../context";
import { DeliveryWorker } from "./DeliveryWorker";

const workersByContext = new WeakMap<ServerContext, DeliveryWorker[]>();

/** Emergencies have their own worker, so that no backlog of other deliveries delays them. */
function getWorkers(context: ServerContext): DeliveryWorker[] {
  const { pushSender } = context;
  if (!pushSender) return [];
  const workers =
    workersByContext.get(context) ??
    [true, false].map((isEmergency) => new DeliveryWorker(context, pushSender, isEmergency));
  workersByContext.set(context, workers);
  return workers;
}

/** Sends the due deliveries in background tasks. Called after a commit that queued deliveries. */
export function startPushDelivery(context: ServerContext): void {
  for (const worker of getWorkers(context)) worker.requestPoll();
}

/** Like startPushDelivery, without the query of a worker that has no delivery of `alerts`. */
export function startAlertDelivery(context: ServerContext, alerts: { type: AlertType }[]): void {
  for (const worker of getWorkers(context)) {
    if (alerts.some(({ type }) => isEmergencyType(type) === worker.isEmergency)) worker.requestPoll();
  }
}

export function stopPushDelivery(context: ServerContext): void {
  for (const worker of getWorkers(context)) worker.stopSending();
}

/** Starts the due deliveries without waiting for the sender. A server without a sender deletes the expired ones. */
export async function sendDuePushes(context: ServerContext, now: Date): Promise<void> {
  if (context.pushSender) startPushDelivery(context);
  else await context.db.deleteFrom("pushDeliveries").where("expiresAt", "<=", now).execute();
}

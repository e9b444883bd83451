import { SECOND_MS } from "@hereabouts/contract";
import { once } from "node:events";
import type { ServerContext } from "../context";
import { createPushPayload } from "./createPushPayload";
import { leaseDueDeliveries, recordAttempts, type Delivery, type DeliveryAttempt } from "./deliveryAttempts";
import type { PushSender } from "./pushSender";

export const MAX_CONCURRENT_SEND_COUNT = 200;
/** Must be well below LEASE_DURATION_MS, so that no other server repeats a running attempt. */
const SEND_TIMEOUT_MS = 10 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 2 * SECOND_MS;

/**
 * Sends either the emergency deliveries or all the others. Each delivery is a separate send, so a slow token occupies
 * one slot only. Leases and results are written in batches, on one database connection at a time.
 */
export class DeliveryWorker {
  private readonly runningSends = new Set<AbortController>();
  private readonly unrecordedAttempts: DeliveryAttempt[] = [];
  /** False from a lease that has taken every due delivery until the next requestPoll. */
  private mayHaveDueDeliveries = false;
  private isPollRequested = false;
  private isPolling = false;
  private isStopped = false;

  constructor(
    private readonly context: ServerContext,
    private readonly pushSender: PushSender,
    readonly isEmergency: boolean,
  ) {}

  requestPoll(): void {
    this.mayHaveDueDeliveries = true;
    this.schedulePoll();
  }

  /** Stops leasing. Sends that exceed SHUTDOWN_TIMEOUT_MS are aborted and rescheduled. */
  stopSending(): void {
    this.isStopped = true;
    setTimeout(() => {
      for (const send of this.runningSends) send.abort(new Error("The server is shutting down"));
    }, SHUTDOWN_TIMEOUT_MS).unref();
  }

  /** Polls now, or once more after the running poll. */
  private schedulePoll(): void {
    this.isPollRequested = true;
    if (this.isPolling) return;
    this.isPolling = true;
    this.context.backgroundTasks.startTask("pollDeliveries", async () => {
      try {
        while (this.isPollRequested) await this.pollDeliveries();
      } finally {
        this.isPolling = false;
      }
    });
  }

  private async pollDeliveries(): Promise<void> {
    const { db, clock, backgroundTasks } = this.context;
    this.isPollRequested = false;
    // Attempts are removed only after the write, so that a database failure does not repeat a sent push.
    const attempts = [...this.unrecordedAttempts];
    await recordAttempts(db, attempts, clock.getNow());
    this.unrecordedAttempts.splice(0, attempts.length);

    const maxCount = MAX_CONCURRENT_SEND_COUNT - this.runningSends.size;
    if (this.isStopped || maxCount === 0 || !this.mayHaveDueDeliveries) return;
    this.mayHaveDueDeliveries = false;
    const deliveries = await leaseDueDeliveries(db, { isEmergency: this.isEmergency, maxCount }, clock.getNow());
    if (deliveries.length === maxCount) this.mayHaveDueDeliveries = true;
    for (const delivery of deliveries) {
      backgroundTasks.startTask("attemptDelivery", () => this.attemptDelivery(delivery));
    }
  }

  private async attemptDelivery(delivery: Delivery): Promise<void> {
    const result = await this.sendPush(delivery).catch((error: Error) => ({
      status: "failed" as const,
      reason: error.message,
    }));
    if (result.status !== "sent") {
      const { id: deliveryId, type, attemptCount, recipient } = delivery;
      const level = result.status === "failed" ? "error" : "warn";
      const platform = recipient?.platform;
      this.context.logger[level]({ deliveryId, type, platform, attemptCount, ...result }, "Push was not sent");
    }
    this.unrecordedAttempts.push({ delivery, result });
    this.schedulePoll();
  }

  private async sendPush(delivery: Delivery): Promise<DeliveryAttempt["result"]> {
    if (!delivery.recipient) return { status: "discarded" };
    const payload = createPushPayload(delivery, this.context.clock.getNow());
    const send = new AbortController();
    const timer = setTimeout(() => send.abort(new Error(`No result within ${SEND_TIMEOUT_MS} ms`)), SEND_TIMEOUT_MS);
    this.runningSends.add(send);
    try {
      const [result] = await Promise.race([
        this.pushSender.send([delivery.recipient], payload, send.signal),
        once(send.signal, "abort").then(() => Promise.reject(send.signal.reason as Error)),
      ]);
      return result ?? { status: "failed", reason: "PushSender returned no result" };
    } finally {
      clearTimeout(timer);
      this.runningSends.delete(send);
    }
  }
}

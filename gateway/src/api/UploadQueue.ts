import Denque from "denque";
import { setTimeout as sleep } from "node:timers/promises";
import type { GatewayContext } from "../context";
import { ResponseError } from "./ServerClient";

const MIN_RETRY_DELAY_MS = 100;

export interface UploadPolicy {
  maxBatchSize: number;
  /** With 1, items reach the server in order. */
  maxConcurrency: number;
  /** Time for which an incomplete batch waits for more items. */
  batchDelayMs: number;
  /** Caps both the exponential backoff and the server's Retry-After. */
  maxRetryDelayMs: number;
}

/** A FIFO queue that passes its items to `uploadBatch` until that succeeds or the gateway closes. */
export class UploadQueue<Item> {
  /** The items that are not in flight, oldest first. */
  readonly waitingItems = new Denque<Item>();
  private workerCount = 0;

  constructor(
    private readonly context: GatewayContext,
    private readonly policy: UploadPolicy,
    private readonly uploadBatch: (batch: Item[]) => Promise<void>,
  ) {}

  get isIdle(): boolean {
    return this.workerCount === 0;
  }

  enqueueItem(item: Item): void {
    this.waitingItems.push(item);
    if (this.workerCount < this.policy.maxConcurrency) void this.runWorker();
  }

  private async runWorker(): Promise<void> {
    const { closeSignal, rateLimitedLogger } = this.context;
    const { maxBatchSize, batchDelayMs, maxRetryDelayMs } = this.policy;
    this.workerCount++;
    let failureCount = 0;
    while (this.waitingItems.length > 0 && !closeSignal.aborted) {
      if (this.waitingItems.length < maxBatchSize) await sleep(batchDelayMs);
      const batchSize = Math.min(this.waitingItems.length, maxBatchSize);
      const batch = Array.from({ length: batchSize }, () => this.waitingItems.shift() as Item);
      try {
        if (batchSize > 0) await this.uploadBatch(batch);
        failureCount = 0;
      } catch (error) {
        for (const item of batch.reverse()) this.waitingItems.unshift(item);
        if (closeSignal.aborted) break;
        rateLimitedLogger.writeLine("error", { cause: (error as Error).message }, "Upload failed and will be retried");
        const retryAfterMs = error instanceof ResponseError ? error.retryAfterMs : 0;
        const delayMs = Math.min(Math.max(MIN_RETRY_DELAY_MS * 2 ** failureCount++, retryAfterMs), maxRetryDelayMs);
        await sleep(delayMs, undefined, { ref: false });
      }
    }
    this.workerCount--;
  }
}

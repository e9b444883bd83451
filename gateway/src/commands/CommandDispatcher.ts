import { SECOND_MS, type CommandResult, type GatewayCommand } from "@hereabouts/contract";
import { setTimeout as sleep } from "node:timers/promises";
import { ResponseError } from "../api/ServerClient";
import { UploadQueue, type UploadPolicy } from "../api/UploadQueue";
import type { Connection, ConnectionRegistry } from "../connections/ConnectionRegistry";
import type { GatewayContext } from "../context";
import type { TrackerResponse } from "../protocols/protocol";

type QueuedResult = CommandResult & { commandId: string };

const RESULT_POLICY: UploadPolicy = {
  maxBatchSize: 1,
  maxConcurrency: 2,
  batchDelayMs: 0,
  maxRetryDelayMs: 5 * SECOND_MS,
};

/** Polls the server for pending commands, passes them to this gateway's connections and uploads their results. */
export class CommandDispatcher {
  private readonly resultQueue: UploadQueue<QueuedResult>;
  /** Commands with a result that the server may still list as pending. */
  private completedCommandIds = new Set<string>();
  private isPolling = true;

  constructor(
    private readonly context: GatewayContext,
    private readonly registry: ConnectionRegistry,
  ) {
    this.resultQueue = new UploadQueue(context, RESULT_POLICY, (results) => this.uploadResults(results));
  }

  get hasUnsentResults(): boolean {
    return !this.resultQueue.isIdle;
  }

  async runPollLoop(): Promise<void> {
    while (this.isPolling) {
      const commands = await this.fetchCommands();
      if (this.isPolling) await this.dispatchCommands(commands);
      await sleep(this.context.limits.commandPollIntervalMs, undefined, { ref: false });
    }
  }

  stopPolling(): void {
    this.isPolling = false;
  }

  recordResult(commandId: string, response: TrackerResponse): void {
    if (response.state === "failed")
      this.context.logger.warn({ commandId, cause: response.cause }, "The tracker rejected a command");
    this.completedCommandIds.add(commandId);
    this.resultQueue.enqueueItem({ commandId, state: response.state });
  }

  /** Returns no commands while the server is unreachable, because any of them may have failed in the meantime. */
  private async fetchCommands(): Promise<GatewayCommand[]> {
    const { serverClient, rateLimitedLogger } = this.context;
    try {
      const commands = await serverClient.fetchPendingCommands();
      this.completedCommandIds = new Set(commands.map(({ id }) => id).filter((id) => this.completedCommandIds.has(id)));
      return commands.filter(({ id }) => !this.completedCommandIds.has(id));
    } catch (error) {
      if (this.isPolling)
        rateLimitedLogger.writeLine("error", { cause: (error as Error).message }, "Cannot fetch commands");
      return [];
    }
  }

  private dispatchCommands(commands: GatewayCommand[]): Promise<void> {
    const commandsByConnection = new Map<Connection, GatewayCommand[]>();
    for (const command of commands) {
      const connection = this.registry.findConnection(command);
      if (connection) commandsByConnection.set(connection, [...(commandsByConnection.get(connection) ?? []), command]);
    }
    return this.registry.visitConnections((connection, nowMs) =>
      connection.setPendingCommands(commandsByConnection.get(connection) ?? [], nowMs),
    );
  }

  private async uploadResults(results: QueuedResult[]): Promise<void> {
    for (const { commandId, state } of results) {
      await this.context.serverClient.postCommandResult(commandId, { state }).catch((error: unknown) => {
        // NOT_FOUND is final: the command was deleted with its device.
        if (!(error instanceof ResponseError && error.code === "NOT_FOUND")) throw error;
      });
    }
  }
}

import type { Logger } from "pino";

/** Tracks work that outlives its request, so that failures are logged and shutdown can wait for it. */
export class BackgroundTasks {
  private readonly pendingTasks = new Set<Promise<unknown>>();

  constructor(private readonly logger: Logger) {}

  startTask(taskName: string, runTask: () => Promise<unknown>): void {
    const task: Promise<unknown> = runTask()
      .catch((error: unknown) => this.logger.error({ err: error, taskName }, "Background task failed"))
      .finally(() => this.pendingTasks.delete(task));
    this.pendingTasks.add(task);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.pendingTasks.size > 0) await Promise.all(this.pendingTasks);
  }
}

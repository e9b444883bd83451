import { SECOND_MS } from "@hereabouts/contract";
import { Logger, run, type Runner } from "graphile-worker";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { ServerContext } from "../context";
import { runDueTasks } from "./runDueTasks";

const CRONTAB = "* * * * * runDueTasks ?max=1";
const RESTART_DELAY_MS = SECOND_MS;

function createRunner(context: ServerContext): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: 4,
    noHandleSignals: true,
    // Without batching, a database error while recording a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(
      () => (level, message) => context.logger[String(level) === "error" ? "error" : "debug"](message),
    ),
    crontab: CRONTAB,
    taskList: {
      runDueTasks: () => runDueTasks(context, context.clock.getNow()),
    },
  });
}

/**
 * Starts graphile-worker, which runs each cron entry on exactly one server.
 * A runner stops itself when it cannot record a job's result, so it is restarted until `stop` is called.
 */
export async function startJobRunner(context: ServerContext): Promise<{ stop(): Promise<void> }> {
  const stopController = new AbortController();
  const { signal } = stopController;
  const stopRequest = once(signal, "abort");

  async function superviseRunner(runner: Runner): Promise<void> {
    let isRunning = true;
    runner.events.once("stop", () => (isRunning = false));
    await Promise.race([runner.promise, stopRequest]);
    if (isRunning) await runner.stop();
    await runner.promise;
  }

  async function runRestartLoop(): Promise<void> {
    for (;;) {
      await Promise.race([sleep(RESTART_DELAY_MS, undefined, { ref: false }), stopRequest]);
      if (signal.aborted) return;
      await createRunner(context)
        .then(superviseRunner)
        .catch((error: unknown) => context.logger.error({ err: error }, "Cannot restart the job runner"));
    }
  }

  const completion = superviseRunner(await createRunner(context)).then(runRestartLoop);
  return {
    stop: () => {
      stopController.abort();
      return completion;
    },
  };
}

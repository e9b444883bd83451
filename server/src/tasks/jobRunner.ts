import { Logger, run, type Runner } from "graphile-worker";
import type { ServerContext } from "../context";
import { runDueTasks } from "./runDueTasks";

const CRONTAB = ["* * * * * runDueTasks ?max=1"].join("\n");

/** Starts graphile-worker, which runs each cron entry on exactly one server. */
export function startJobRunner(context: ServerContext): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.logger[String(level) === "error" ? "error" : "debug"](message),
    ),
    crontab: CRONTAB,
    taskList: {
      runDueTasks: () => runDueTasks(context, context.clock.getNow()),
    },
  });
}

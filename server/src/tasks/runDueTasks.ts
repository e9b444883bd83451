import type { ServerContext } from "../context";

/** Handles the rows whose deadline column is at or before `now`. Safe to run concurrently on any number of servers. */
type DueTask = (context: ServerContext, now: Date) => Promise<void>;

const DUE_TASKS: DueTask[] = [];

/** Runs every due task concurrently, so that a slow or failing task delays no other. */
export async function runDueTasks(context: ServerContext, now: Date): Promise<void> {
  await Promise.all(
    DUE_TASKS.map((runTask) =>
      runTask(context, now).catch((error: unknown) =>
        context.logger.error({ err: error, taskName: runTask.name }, "Due task failed"),
      ),
    ),
  );
}

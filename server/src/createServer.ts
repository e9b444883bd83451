import { registerAlertTimers } from "./alerts/alertTimers";
import type { ServerContext, ServerDependencies } from "./context";
import { connectDatabase } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { registerAuthentication } from "./http/authentication";
import { createHttpApp, type HttpApp } from "./http/createHttpApp";
import { registerOpenApi } from "./http/openApi";
import { registerRoutes } from "./registerRoutes";
import { BackgroundTasks } from "./tasks/backgroundTasks";
import { startJobRunner } from "./tasks/jobRunner";
import { runDueTasks } from "./tasks/runDueTasks";

export interface Server {
  app: HttpApp;
  context: ServerContext;
  /** Handles every deadline that has passed at the clock's current time. */
  runDueTasks(): Promise<void>;
  close(): Promise<void>;
}

/**
 * Migrates the database and returns a server that is ready to listen.
 * `registerPlugins` runs before authentication and routes are registered.
 */
export async function createServer(
  dependencies: ServerDependencies,
  registerPlugins?: (app: HttpApp) => unknown,
): Promise<Server> {
  const { pool, db } = await connectDatabase(dependencies.databaseUrl, dependencies.logger);
  const backgroundTasks = new BackgroundTasks(dependencies.logger);
  const context: ServerContext = { ...dependencies, pool, db, backgroundTasks };
  await migrateDatabase(db);

  const app = createHttpApp(context);
  await registerPlugins?.(app);
  registerAuthentication(app, context);
  await registerOpenApi(app);
  await registerRoutes(app, context);
  registerAlertTimers(app, context);
  await app.ready();

  const jobRunner = await startJobRunner(context);
  const runTasksNow = (): Promise<void> => runDueTasks(context, context.clock.getNow());
  backgroundTasks.startTask("runDueTasks", runTasksNow);
  return {
    app,
    context,
    runDueTasks: runTasksNow,
    close: async () => {
      await app.close();
      await jobRunner.stop();
      await backgroundTasks.waitUntilIdle();
      await db.destroy();
    },
  };
}

import cors from "@fastify/cors";
import { trackerParamsSchema } from "@hereabouts/contract";
import { ApiError } from "@hereabouts/server/http/ApiError";
import type { HttpApp } from "@hereabouts/server/http/createHttpApp";
import { handleError } from "@hereabouts/server/http/errorHandler";
import fastify, { LogController, type FastifyBaseLogger } from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { LOOPBACK_CORS_OPTIONS } from "../environment/loopbackCors";
import type { ControlContext } from "./context";
import { getControlState } from "./getControlState";
import { registerPageRoutes } from "./pageRoutes";
import { registerPreviewRoutes } from "./previewRoutes";
import { runTrackerAction } from "./runTrackerAction";
import { clockAdvanceSchema, trackerActionSchema } from "./schemas";

function registerActionRoutes(app: HttpApp, context: ControlContext): void {
  app.get("/state", () => getControlState(context));

  app.post("/clock/advance", { schema: { body: clockAdvanceSchema } }, async ({ body }) => {
    await context.advanceClock(body.durationMs);
    return getControlState(context);
  });

  app.post(
    "/trackers/:imei/actions",
    { schema: { params: trackerParamsSchema, body: trackerActionSchema } },
    async ({ params, body }) => {
      const tracker = context.fleet.trackers.find(({ profile }) => profile.imei === params.imei);
      if (!tracker) throw new ApiError("TRACKER_NOT_FOUND", `imei ${params.imei} is not a simulated tracker`);
      await runTrackerAction(context, tracker, body);
      return getControlState(context);
    },
  );
}

export async function createControlServer(context: ControlContext): Promise<HttpApp> {
  const loggerInstance: FastifyBaseLogger = context.server.context.logger;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  await app.register(cors, LOOPBACK_CORS_OPTIONS);
  await registerPageRoutes(app);
  registerActionRoutes(app, context);
  registerPreviewRoutes(app, context);
  return app;
}

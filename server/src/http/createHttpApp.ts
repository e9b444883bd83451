import { MAX_JSON_BODY_BYTES, MINUTE_MS } from "@hereabouts/contract";
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import helmet from "helmet";
import { z } from "zod";
import type { ServerContext } from "../context";
import { ApiError } from "./ApiError";
import { handleError } from "./errorHandler";

export type HttpApp = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Returns a Fastify instance with validation, the error format, security headers and the access log. */
export function createHttpApp(context: ServerContext): HttpApp {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    // The default request log contains the URL, and a URL can contain an invite code or a download token.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.trustProxy,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler<z.ZodType>((route) => validatorCompiler({ ...route, schema: z.compile(route.schema) }));
  // The type provider's serializer encodes, and only parsing is compiled. Both remove the fields that a schema omits.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (body) => JSON.stringify(compiledSchema.parse(body));
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError("NOT_FOUND", `No ${request.method} route matches the path`);
  });
  // @fastify/helmet would rebuild this middleware for every request.
  const setSecurityHeaders = helmet();
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("cache-control", "no-store");
    // Many clients send a JSON content type on every request, and Fastify rejects an empty JSON body.
    const { headers } = request.raw;
    if (!headers["transfer-encoding"] && !Number(headers["content-length"])) delete headers["content-type"];
    // The security headers instruct browsers, which never call the gateway routes.
    if (request.routeOptions.config.auth === "gateway") done();
    else setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  app.addHook("onResponse", (request, reply, done) => {
    const { url: route, config } = request.routeOptions;
    const level = config.auth === "gateway" && reply.statusCode < 400 ? "debug" : "info";
    const durationMs = Math.round(reply.elapsedTime);
    request.log[level](
      { method: request.method, route, statusCode: reply.statusCode, durationMs },
      "Request completed",
    );
    done();
  });
  return app;
}

import type { FastifyCorsOptions } from "@fastify/cors";

/** Admits the browser preview, whose port differs from the API's. */
export const LOOPBACK_CORS_OPTIONS: FastifyCorsOptions = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
  methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
  exposedHeaders: ["retry-after"],
  maxAge: 3600,
};

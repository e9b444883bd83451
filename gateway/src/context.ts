import type { Clock } from "@hereabouts/contract";
import type { Logger } from "pino";
import type { ServerClient } from "./api/ServerClient";
import type { Limits } from "./limits";
import type { RateLimitedLogger } from "./RateLimitedLogger";

export interface GatewayContext {
  serverClient: ServerClient;
  clock: Clock;
  limits: Limits;
  logger: Logger;
  rateLimitedLogger: RateLimitedLogger;
  /** Aborted when the shutdown has stopped waiting for uploads. */
  closeSignal: AbortSignal;
}

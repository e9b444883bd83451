import { MINUTE_MS, pushTokenSchema, testPushSchema } from "@hereabouts/contract";
import { z } from "zod";
import type { ServerContext } from "../context";
import { ApiError } from "../http/ApiError";
import type { HttpApp } from "../http/createHttpApp";
import { RateLimiter, type RateLimit } from "../rateLimits/RateLimiter";
import { assignPushToken, recordPushDenial } from "./pushTokens";
import { queueTestPush } from "./queuePushes";
import { startPushDelivery } from "./sendDuePushes";

const TEST_PUSH_LIMIT: RateLimit = { maxAttemptCount: 10, windowMs: 15 * MINUTE_MS };

export function registerPushRoutes(app: HttpApp, context: ServerContext): void {
  const { db, clock, pushSender } = context;

  app.put(
    "/me/push-token",
    {
      schema: { summary: "Register the session's push token", body: pushTokenSchema, response: { 204: z.undefined() } },
    },
    async ({ session, body }, reply) => {
      await assignPushToken(db, session.id, body);
      return reply.status(204).send();
    },
  );

  app.delete(
    "/me/push-permission",
    { schema: { summary: "Report that the phone denies notifications", response: { 204: z.undefined() } } },
    async ({ session }, reply) => {
      await recordPushDenial(db, session.id);
      return reply.status(204).send();
    },
  );

  app.post(
    "/me/test-push",
    { schema: { summary: "Send a test push to the calling session", response: { 200: testPushSchema } } },
    async ({ session }) => {
      if (!pushSender) throw new ApiError("PUSH_UNAVAILABLE", "The server has no push sender");
      await new RateLimiter(context, TEST_PUSH_LIMIT, ["testPush", session.userId]).countAttempt();
      const testId = await queueTestPush(db, session.id, clock.getNow());
      if (!testId) throw new ApiError("PUSH_UNAVAILABLE", "The session has no push token");
      startPushDelivery(context);
      return { testId };
    },
  );
}

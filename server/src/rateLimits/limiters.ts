import { HOUR_MS, MINUTE_MS } from "@hereabouts/contract";
import ipaddr from "ipaddr.js";
import type { ServerContext } from "../context";
import { RateLimiter, type RateLimit } from "./RateLimiter";

const FAILURE_LIMIT: RateLimit = { maxAttemptCount: 10, windowMs: 15 * MINUTE_MS };
const REGISTRATION_LIMIT: RateLimit = { maxAttemptCount: 60, windowMs: HOUR_MS };
const RESET_MAIL_LIMIT: RateLimit = { maxAttemptCount: 5, windowMs: HOUR_MS };

/** One IPv6 subscriber controls a whole /64 network, so that network counts as one address. */
function getAddressKey(clientAddress: string): string {
  if (!ipaddr.IPv6.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}

export function createLoginLimiter(context: ServerContext, email: string, clientAddress: string): RateLimiter {
  return new RateLimiter(context, FAILURE_LIMIT, ["login", email, getAddressKey(clientAddress)]);
}

/** Failed claims and failed joins share one limit. */
export function createClaimAndJoinLimiter(context: ServerContext, userId: string): RateLimiter {
  return new RateLimiter(context, FAILURE_LIMIT, ["claimAndJoin", userId]);
}

export function createRegistrationLimiter(context: ServerContext, clientAddress: string): RateLimiter {
  return new RateLimiter(context, REGISTRATION_LIMIT, ["registration", getAddressKey(clientAddress)]);
}

export function createResetMailLimiter(context: ServerContext, email: string): RateLimiter {
  return new RateLimiter(context, RESET_MAIL_LIMIT, ["resetMail", email]);
}

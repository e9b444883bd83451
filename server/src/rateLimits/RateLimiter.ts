import { SECOND_MS, type ErrorCode } from "@hereabouts/contract";
import { sql } from "kysely";
import { hashWithServerKey } from "../accounts/secrets";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { ApiError } from "../http/ApiError";

export interface RateLimit {
  maxAttemptCount: number;
  windowMs: number;
}

/** Refusals that do not result from a wrong password, IMEI or code. */
const UNCOUNTED_ERROR_CODES: ErrorCode[] = ["DEVICE_LIMIT_REACHED", "MEMBER_LIMIT_REACHED", "ALREADY_SHARED"];

/** A sliding-window limit for one key. Its state is in PostgreSQL, so it holds across servers. */
export class RateLimiter {
  private readonly keyHash: Buffer;

  constructor(
    private readonly context: ServerContext,
    private readonly limit: RateLimit,
    keyParts: string[],
  ) {
    this.keyHash = hashWithServerKey(context, JSON.stringify(keyParts));
  }

  /** Throws RATE_LIMITED if the window holds maxAttemptCount attempts. */
  async requireRemainingAttempt(db: Database): Promise<void> {
    const now = this.context.clock.getNow();
    const blockingAttempt = await db
      .selectFrom("rateLimitAttempts")
      .select("expiresAt")
      .where("keyHash", "=", this.keyHash)
      .where("expiresAt", ">", now)
      .orderBy("expiresAt", "desc")
      .offset(this.limit.maxAttemptCount - 1)
      .executeTakeFirst();
    if (!blockingAttempt) return;
    const retryAfterSec = Math.ceil((blockingAttempt.expiresAt.getTime() - now.getTime()) / SECOND_MS);
    const message = `The limit of ${this.limit.maxAttemptCount} attempts is reached; retry after ${retryAfterSec} s`;
    throw new ApiError("RATE_LIMITED", message, { retryAfterSec });
  }

  /** Counts one attempt, or throws RATE_LIMITED. */
  countAttempt(): Promise<void> {
    return this.runUnderLimit((transaction) => this.insertAttempt(transaction));
  }

  /** Runs `runAttempt` in a transaction, or throws RATE_LIMITED. The attempt counts only if it throws an ApiError. */
  async runCountingFailure<Result>(runAttempt: (transaction: Database) => Promise<Result>): Promise<Result> {
    const outcome = await this.runUnderLimit(async (transaction) => {
      await sql`SAVEPOINT attempt`.execute(transaction);
      try {
        return await runAttempt(transaction);
      } catch (error) {
        if (!(error instanceof ApiError) || UNCOUNTED_ERROR_CODES.includes(error.code)) throw error;
        await sql`ROLLBACK TO SAVEPOINT attempt`.execute(transaction);
        await this.insertAttempt(transaction);
        return error;
      }
    });
    if (outcome instanceof ApiError) throw outcome;
    return outcome;
  }

  async clearAttempts(): Promise<void> {
    await this.context.db.deleteFrom("rateLimitAttempts").where("keyHash", "=", this.keyHash).execute();
  }

  /** The advisory lock serializes the attempts of one key, so that concurrent ones cannot exceed the limit. */
  private runUnderLimit<Result>(runAttempt: (transaction: Database) => Promise<Result>): Promise<Result> {
    return this.context.db.transaction().execute(async (transaction) => {
      await sql`SELECT pg_advisory_xact_lock(${this.keyHash.readBigInt64BE()})`.execute(transaction);
      await this.requireRemainingAttempt(transaction);
      return runAttempt(transaction);
    });
  }

  private async insertAttempt(transaction: Database): Promise<void> {
    const expiresAt = new Date(this.context.clock.getNow().getTime() + this.limit.windowMs);
    await transaction.insertInto("rateLimitAttempts").values({ keyHash: this.keyHash, expiresAt }).execute();
  }
}

import type { AuthResponse, Credentials } from "@hereabouts/contract";
import type { ServerContext } from "../context";
import { ApiError } from "../http/ApiError";
import { createLoginLimiter, createRegistrationLimiter } from "../rateLimits/limiters";
import { hashPassword, verifyPassword } from "./passwords";
import { createSession } from "./sessions";
import { getUser } from "./users";

function createCredentialsError(): ApiError {
  return new ApiError("INVALID_CREDENTIALS", "email or password is incorrect");
}

export async function registerUser(
  context: ServerContext,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<AuthResponse> {
  await createRegistrationLimiter(context, clientAddress).countAttempt();
  const passwordHash = await hashPassword(password);
  const now = context.clock.getNow();
  return context.db.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto("users")
      .values({ email, passwordHash, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(() => new ApiError("EMAIL_ALREADY_REGISTERED", "email belongs to an existing account"));
    return createAuthResponse({ ...context, db: transaction }, id);
  });
}

export async function signIn(
  context: ServerContext,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<AuthResponse> {
  const limiter = createLoginLimiter(context, email, clientAddress);
  await limiter.requireRemainingAttempt(context.db);
  const user = await context.db
    .selectFrom("users")
    .select(["id", "passwordHash"])
    .where("email", "=", email)
    .executeTakeFirst();
  // Hashing runs before the transaction, so that it holds no database connection.
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  return limiter.runCountingFailure(async (transaction) => {
    if (!user || !isPasswordCorrect) throw createCredentialsError();
    // A reset or deletion during the hashing invalidates the password.
    await transaction
      .selectFrom("users")
      .select("id")
      .where("id", "=", user.id)
      .where("passwordHash", "=", user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(createCredentialsError);
    return createAuthResponse({ ...context, db: transaction }, user.id);
  });
}

async function createAuthResponse(context: ServerContext, userId: string): Promise<AuthResponse> {
  const token = await createSession(context.db, userId, context.clock.getNow());
  return { token, user: await getUser(context, userId) };
}

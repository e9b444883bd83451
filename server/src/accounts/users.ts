import { ALERT_TYPES, type User } from "@hereabouts/contract";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import { ApiError } from "../http/ApiError";

export async function getUser({ db, pushSender }: ServerContext, userId: string): Promise<User> {
  const { mutedAlertTypes, createdAt, ...user } = await db
    .selectFrom("users")
    .select(["id", "email", "createdAt", "mutedAlertTypes"])
    .select(
      sql<string[]>`ARRAY(SELECT push_token FROM sessions WHERE user_id = users.id AND push_token IS NOT NULL)`.as(
        "pushTokens",
      ),
    )
    .where("id", "=", userId)
    .executeTakeFirstOrThrow(() => new ApiError("UNAUTHENTICATED", "The account has been deleted"));
  const alertPrefs = Object.fromEntries(ALERT_TYPES.map((type) => [type, !mutedAlertTypes.includes(type)]));
  return {
    ...user,
    createdAt: createdAt.toISOString(),
    alertPrefs: alertPrefs as User["alertPrefs"],
    isPushAvailable: pushSender !== null,
  };
}

import { ALERT_TYPES, type User, type UserUpdate } from "@hereabouts/contract";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { ApiError } from "../http/ApiError";

/** The response to a request whose account was deleted after its session was authenticated. */
export function createDeletedAccountError(): ApiError {
  return new ApiError("UNAUTHENTICATED", "The account has been deleted");
}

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
    .executeTakeFirstOrThrow(createDeletedAccountError);
  const alertPrefs = Object.fromEntries(ALERT_TYPES.map((type) => [type, !mutedAlertTypes.includes(type)]));
  return {
    ...user,
    createdAt: createdAt.toISOString(),
    alertPrefs: alertPrefs as User["alertPrefs"],
    isPushAvailable: pushSender !== null,
  };
}

/** Changes only the types that `alertPrefs` names, in one statement, so that concurrent updates all apply. */
export async function updateAlertPrefs(db: Database, userId: string, { alertPrefs }: UserUpdate): Promise<void> {
  const mutedTypes = ALERT_TYPES.filter((type) => alertPrefs[type] === false);
  const unmutedTypes = ALERT_TYPES.filter((type) => alertPrefs[type] === true);
  await db
    .updateTable("users")
    .set({
      mutedAlertTypes: sql`ARRAY(
        SELECT unnest(muted_alert_types || ${mutedTypes}::text[]) EXCEPT SELECT unnest(${unmutedTypes}::text[])
      )`,
    })
    .where("id", "=", userId)
    .execute();
}

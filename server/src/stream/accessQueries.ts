import type { Device } from "@hereabouts/contract";
import type { Session } from "../accounts/sessions";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { listDevices } from "../devices/deviceQueries";

/** Returns the ids of the devices that `session` may read, or null if the session has ended. */
export async function listAccessibleDeviceIds(db: Database, session: Session): Promise<string[] | null> {
  const rows = await db
    .selectFrom("sessions")
    .leftJoin("memberships", "memberships.userId", "sessions.userId")
    .select("memberships.deviceId")
    .where("sessions.id", "=", session.id)
    .execute();
  return rows.length === 0 ? null : rows.flatMap((row) => row.deviceId ?? []);
}

/** Returns the Device as each of `sessions` may see it, by session id: null for a non-member, absent if ended. */
export async function getDeviceViews(
  { db, clock }: ServerContext,
  deviceId: string,
  sessions: Session[],
): Promise<Map<string, Device | null>> {
  const devicesByUserId = new Map<string, Device | undefined>();
  for (const userId of new Set(sessions.map((session) => session.userId))) {
    const [device] = await listDevices(db, userId, clock.getNow(), deviceId);
    devicesByUserId.set(userId, device);
  }
  // Sessions are read last, so no view contains data that was committed after its session ended.
  const sessionIds = sessions.map((session) => session.id);
  const rows = await db.selectFrom("sessions").select(["id", "userId"]).where("id", "in", sessionIds).execute();
  return new Map(rows.map(({ id, userId }) => [id, devicesByUserId.get(userId) ?? null]));
}

import { getDistanceM } from "@hereabouts/contract";
import type { Database } from "@hereabouts/server/database/connection";
import { findClaimedDevice } from "../fleet/claimedDevices";
import type { FleetTracker } from "../fleet/FleetTracker";
import type { ControlContext } from "./context";
import type { ControlState, TrackerSummary } from "./schemas";

const MAX_LIST_LENGTH = 30;

async function summarizeTracker(db: Database, { profile, simulator, walker }: FleetTracker): Promise<TrackerSummary> {
  const { imei, protocol, isConnected, isIgnoringCommands, updateIntervalSec, sosContacts } = simulator;
  return {
    imei,
    protocol,
    deviceName: (await findClaimedDevice(db, imei))?.name ?? null,
    isConnected,
    isIgnoringCommands,
    isMoving: walker.speedMps > 0,
    homeDistanceM: Math.round(getDistanceM(profile.home, walker.position)),
    batteryPct: Math.round(simulator.batteryPct),
    updateIntervalSec,
    sosContacts,
  };
}

export async function getControlState({
  server,
  clock,
  fleet,
  pushSender,
  inbox,
}: ControlContext): Promise<ControlState> {
  const { db } = server.context;
  const sessions = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["pushToken", "email"])
    .execute();
  const emailsByToken = new Map(sessions.map(({ pushToken, email }) => [pushToken, email]));
  return {
    serverTime: clock.getNow().toISOString(),
    clockOffsetMs: clock.offsetMs,
    trackers: await Promise.all(fleet.trackers.map((tracker) => summarizeTracker(db, tracker))),
    pushes: pushSender.recordedPushes
      .slice(-MAX_LIST_LENGTH)
      .reverse()
      .map(({ token, payload }) => ({ ...payload, recipient: emailsByToken.get(token) ?? token })),
    mail: inbox.messages.slice(-MAX_LIST_LENGTH).reverse(),
  };
}

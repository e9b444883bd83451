// The caller of each function holds the device's lock, so no report is applied between a read and its write.
import { MAX_FENCES_PER_DEVICE, type Fence, type FenceSettings, type FenceUpdate } from "@hereabouts/contract";
import type { Database } from "../database/connection";
import { ApiError, createValidationError } from "../http/ApiError";
import { publishChanges } from "../stream/publishChanges";
import { getInitialFenceState, type FenceCircle, type FencePosition, type FenceState } from "./evaluateFence";
import { FENCE_COLUMNS } from "./fenceQueries";

const CIRCLE_FIELDS = ["centerLat", "centerLng", "radiusM"] as const;

async function loadInitialState(transaction: Database, deviceId: string, circle: FenceCircle): Promise<FenceState> {
  const usableFix = await transaction
    .selectFrom("deviceStates")
    .select(["usableFixLat as lat", "usableFixLng as lng", "usableFixAccuracyM as accuracyM"])
    .where("deviceId", "=", deviceId)
    .where("usableFixTs", "is not", null)
    .$narrowType<FencePosition>()
    .executeTakeFirst();
  return getInitialFenceState(circle, usableFix ?? null);
}

function publishFence(transaction: Database, fence: Fence): Promise<void> {
  return publishChanges(transaction, [{ type: "event", deviceId: fence.deviceId, event: { type: "fence", fence } }]);
}

/** Creates a fence. If the device already has a fence with `id`, the request is a retry and updates that fence. */
export async function createFence(
  transaction: Database,
  deviceId: string,
  { id, ...settings }: FenceSettings & { id?: string },
  now: Date,
): Promise<Fence> {
  const fences = await transaction
    .selectFrom("fences")
    .select(FENCE_COLUMNS)
    .where("deviceId", "=", deviceId)
    .execute();
  const existingFence = fences.find((fence) => fence.id === id);
  if (existingFence) return updateFence(transaction, existingFence, settings);
  if (fences.length >= MAX_FENCES_PER_DEVICE) {
    throw new ApiError("FENCE_LIMIT_REACHED", `A device can have at most ${MAX_FENCES_PER_DEVICE} fences`);
  }
  const fence = await transaction
    .insertInto("fences")
    .values({ id, deviceId, ...settings, ...(await loadInitialState(transaction, deviceId, settings)), createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning(FENCE_COLUMNS)
    .executeTakeFirstOrThrow(() => createValidationError({ field: "id", message: "is already in use" }));
  await publishFence(transaction, fence);
  return fence;
}

/** Applies `update` to `storedFence`. Only a changed centre or radius resets the fence's state. */
export async function updateFence(transaction: Database, storedFence: Fence, update: FenceUpdate): Promise<Fence> {
  const { id, deviceId, ...values } = { ...storedFence, ...update };
  const hasCircleChanged = CIRCLE_FIELDS.some((field) => values[field] !== storedFence[field]);
  const fence = await transaction
    .updateTable("fences")
    .set({ ...values, ...(hasCircleChanged && (await loadInitialState(transaction, deviceId, values))) })
    .where("id", "=", id)
    .returning(FENCE_COLUMNS)
    .executeTakeFirstOrThrow();
  await publishFence(transaction, fence);
  return fence;
}

export async function deleteFence(transaction: Database, { id: fenceId, deviceId }: Fence): Promise<void> {
  await transaction.deleteFrom("fences").where("id", "=", fenceId).execute();
  await publishChanges(transaction, [{ type: "event", deviceId, event: { type: "fenceRemoved", deviceId, fenceId } }]);
}

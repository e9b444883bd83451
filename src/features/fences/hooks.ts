import { queryKeys } from "@/api/queryClient";
import { applyChange } from "@/api/synchronization";
import { hasErrorCode } from "@/lib/RequestError";
import type { Fence, FenceSettings, FenceUpdate } from "@hereabouts/contract";
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { createFence, deleteFence, fetchFences, updateFence } from "./api";

const fencesQuery = {
  queryKey: queryKeys.fences,
  queryFn: ({ signal }: { signal: AbortSignal }): Promise<Fence[]> => fetchFences(signal),
};

function storeFence(fence: Fence): void {
  applyChange({ type: "fence", fence });
}

/** Returns the query for the fences of all devices. */
export function useFences(): UseQueryResult<Fence[]> {
  return useQuery(fencesQuery);
}

export function useDeviceFences(deviceId: string): UseQueryResult<Fence[]> {
  return useQuery({ ...fencesQuery, select: (fences) => fences.filter((fence) => fence.deviceId === deviceId) });
}

/** Every attempt of one component sends the same id, so that a retry cannot create a second fence. */
export function useFenceCreation(deviceId: string): UseMutationResult<Fence, Error, FenceSettings> {
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: (settings: FenceSettings) => createFence(deviceId, { id, ...settings }),
    onSuccess: storeFence,
  });
}

export function useFenceUpdate(): UseMutationResult<Fence, Error, FenceUpdate & { id: string }> {
  return useMutation({ mutationFn: ({ id, ...update }) => updateFence(id, update), onSuccess: storeFence });
}

export function useFenceDeletion(): UseMutationResult<void, Error, Fence> {
  return useMutation({
    mutationFn: ({ id }: Fence) =>
      deleteFence(id).catch((error: unknown) => {
        // Another member, or an attempt whose response was lost, has already deleted the fence.
        if (!hasErrorCode(error, "NOT_FOUND")) throw error;
      }),
    onSuccess: (_result, { id, deviceId }) => applyChange({ type: "fenceRemoved", deviceId, fenceId: id }),
  });
}

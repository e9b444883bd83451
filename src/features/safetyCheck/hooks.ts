import { queryKeys } from "@/api/queryClient";
import { useRegistrationQuery } from "@/features/alerts/pushQueries";
import { usePlatformServices } from "@/services/PlatformServices";
import { SECOND_MS, type PushData, type SafetyCheck } from "@hereabouts/contract";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { fetchSafetyCheck, sendTestPush } from "./api";

/** The stream has no event for the battery estimate or for other members' push tokens. */
const REFETCH_INTERVAL_MS = 10 * SECOND_MS;
const TEST_PUSH_TIMEOUT_MS = 20 * SECOND_MS;

interface TestAlert {
  state: "idle" | "pending" | "received" | "timedOut";
  error: Error | null;
  sendAlert: () => void;
}

/** Refetches while the screen is focused, and after each push registration. */
export function useSafetyCheck(deviceId: string): UseQueryResult<SafetyCheck> {
  const registeredAtMs = useRegistrationQuery().dataUpdatedAt;
  return useQuery({
    queryKey: queryKeys.getDeviceKey(deviceId, "safetyCheck", registeredAtMs),
    queryFn: ({ signal }) => fetchSafetyCheck(deviceId, signal),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
}

export function useTestAlert(): TestAlert {
  const { pushService } = usePlatformServices();
  const { data, error, isPending, mutate } = useMutation({ mutationFn: sendTestPush });
  const [receivedIds, setReceivedIds] = useState<string[]>([]);
  const [timedOutId, setTimedOutId] = useState<string>();
  const testId = data?.testId;

  // The push can arrive before the response that contains its testId.
  useEffect(() => {
    const recordPush = (push: PushData): void => {
      if (push.type === "test") setReceivedIds((ids) => [...ids, push.testId]);
    };
    const unsubscribeFunctions = [pushService.onReceive(recordPush), pushService.onOpen(recordPush)];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [pushService]);

  useEffect(() => {
    if (!testId) return;
    const timer = setTimeout(() => setTimedOutId(testId), TEST_PUSH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [testId]);

  function getState(): TestAlert["state"] {
    if (!testId) return isPending ? "pending" : "idle";
    if (receivedIds.includes(testId)) return "received";
    return timedOutId === testId ? "timedOut" : "pending";
  }
  return { state: getState(), error, sendAlert: mutate };
}

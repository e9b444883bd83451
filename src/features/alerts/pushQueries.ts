import { usePlatformServices } from "@/services/PlatformServices";
import type { PushPermission } from "@/services/pushService";
import { SECOND_MS } from "@hereabouts/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { reportMissingPermission, savePushToken } from "./api";

const REGISTRATION_RETRY_INTERVAL_MS = 30 * SECOND_MS;

export function usePermissionQuery(): UseQueryResult<PushPermission> {
  const { pushService } = usePlatformServices();
  return useQuery({ queryKey: ["pushPermission"], queryFn: () => pushService.getPermission(), meta: { isLive: true } });
}

/**
 * Registers the session's push token, also without the permission, so that a grant in the system settings takes effect
 * before the app is opened again.
 */
export function useRegistrationQuery(): UseQueryResult<null> {
  const { pushService } = usePlatformServices();
  const permission = usePermissionQuery().data;
  return useQuery({
    queryKey: ["pushRegistration", permission],
    queryFn: async ({ signal }) => {
      try {
        await savePushToken(await pushService.register(), signal);
      } finally {
        if (permission !== "granted") await reportMissingPermission(signal);
      }
      return null;
    },
    enabled: permission !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === "error" && REGISTRATION_RETRY_INTERVAL_MS,
  });
}

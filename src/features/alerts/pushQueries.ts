import { usePlatformServices } from "@/services/PlatformServices";
import type { PushPermission } from "@/services/pushService";
import { SECOND_MS } from "@hereabouts/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { deletePushToken, savePushToken } from "./api";

const REGISTRATION_RETRY_INTERVAL_MS = 30 * SECOND_MS;

export function usePermissionQuery(): UseQueryResult<PushPermission> {
  const { pushService } = usePlatformServices();
  return useQuery({ queryKey: ["pushPermission"], queryFn: () => pushService.getPermission(), meta: { isLive: true } });
}

/**
 * Gives the session a push token exactly while the permission is granted, so that the server counts only the phones
 * that can show a push. The data is whether the session has a token.
 */
export function useRegistrationQuery(): UseQueryResult<boolean> {
  const { pushService } = usePlatformServices();
  const permission = usePermissionQuery().data;
  const isGranted = permission === "granted";
  return useQuery({
    queryKey: ["pushRegistration", permission],
    queryFn: async () => {
      await (isGranted ? savePushToken(await pushService.register()) : deletePushToken());
      return isGranted;
    },
    enabled: permission !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === "error" && REGISTRATION_RETRY_INTERVAL_MS,
  });
}

import { discardSession, endSession } from "@/api/session";
import { usePlatformServices } from "@/services/PlatformServices";
import { useSessionStore } from "@/stores/sessionStore";
import type { AlertType, DeletionSummary, User } from "@hereabouts/contract";
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { deleteAccount, fetchDeletionSummary, updateUser } from "./api";

export function useAlertPrefUpdate(type: AlertType): UseMutationResult<User, Error, boolean> {
  return useMutation({
    // Updates run one at a time, because each response contains every preference.
    scope: { id: "alertPrefs" },
    mutationFn: (isOn: boolean) => updateUser({ alertPrefs: { [type]: isOn } }),
    onSuccess: (user) => useSessionStore.setState({ user }),
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { tokenStorage } = usePlatformServices();
  return useMutation({ mutationFn: () => endSession(tokenStorage) });
}

export function useDeletionSummary(): UseQueryResult<DeletionSummary> {
  return useQuery({ queryKey: ["deletionSummary"], queryFn: ({ signal }) => fetchDeletionSummary(signal), gcTime: 0 });
}

export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const { tokenStorage } = usePlatformServices();
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => discardSession(tokenStorage) });
}

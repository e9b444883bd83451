import { subscribeToRequestErrors } from "@/api/httpClient";
import { startSavingData } from "@/api/savedData";
import { discardSession, restoreSession } from "@/api/session";
import { startSynchronization } from "@/api/synchronization";
import { runInBackground } from "@/lib/runInBackground";
import type { TokenStorage } from "@/services/tokenStorage";
import { restoreAppearance } from "@/stores/appearanceStore";
import { startClockTimer } from "@/stores/clockStore";
import { useSessionStore } from "@/stores/sessionStore";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useEffect, useState } from "react";

/** Restores the stored state, then keeps each session's data synchronized and saved. Returns true once restored. */
export function useSessionLifecycle(tokenStorage: TokenStorage): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const token = useSessionStore((state) => state.token);

  useEffect(() => {
    const tasks = [restoreSession(tokenStorage), restoreAppearance(), Ionicons.loadFont()];
    runInBackground("Restoring state", Promise.all(tasks));
    void Promise.allSettled(tasks).then(() => setIsRestored(true));
    return startClockTimer();
  }, [tokenStorage]);

  useEffect(() => {
    if (token === null) return;
    const stopFunctions = [
      subscribeToRequestErrors(({ code }) => {
        if (code === "UNAUTHENTICATED") runInBackground("Discarding the session", discardSession(tokenStorage));
      }),
      startSavingData(token),
      startSynchronization(token),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [token, tokenStorage]);

  return isRestored;
}

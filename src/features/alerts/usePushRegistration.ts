import { usePlatformServices } from "@/services/PlatformServices";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useRegistrationQuery } from "./pushQueries";

/** Registers the session's push token, and again when it changes or the app returns to the foreground. */
export function usePushRegistration(): void {
  const { pushService } = usePlatformServices();
  const { refetch, isEnabled } = useRegistrationQuery();
  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribeFromToken = pushService.onTokenChange(() => void refetch());
    const appStateSubscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refetch();
    });
    return () => {
      unsubscribeFromToken();
      appStateSubscription.remove();
    };
  }, [isEnabled, pushService, refetch]);
}

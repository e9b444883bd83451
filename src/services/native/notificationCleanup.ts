import { runInBackground } from "@/lib/runInBackground";
import { useSessionStore } from "@/stores/sessionStore";
import { dismissAllNotificationsAsync } from "expo-notifications";

/** Dismisses the delivered notifications whenever a session ends, because they name its devices. */
export function startNotificationCleanup(): void {
  useSessionStore.subscribe(({ token }, previousState) => {
    if (token === null && previousState.token !== null) {
      runInBackground("Dismissing notifications", dismissAllNotificationsAsync());
    }
  });
}

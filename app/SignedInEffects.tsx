import { useAlertNavigation } from "@/features/alerts/useAlertNavigation";
import { usePushRegistration } from "@/features/alerts/usePushRegistration";
import { useHistorySaving } from "@/features/history/useHistorySaving";

/** Runs the effects that last for a whole session, whichever screen is open. */
export function SignedInEffects(): null {
  usePushRegistration();
  useAlertNavigation();
  useHistorySaving();
  return null;
}

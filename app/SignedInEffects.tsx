import { PushPermissionPrompt } from "@/features/alerts/components/PushPermissionPrompt";
import { useAlertNavigation } from "@/features/alerts/useAlertNavigation";
import { usePushRegistration } from "@/features/alerts/usePushRegistration";
import { useHistorySaving } from "@/features/history/useHistorySaving";
import type { ReactNode } from "react";

/** Runs the effects that last for a whole session, whichever screen is open. */
export function SignedInEffects(): ReactNode {
  usePushRegistration();
  useAlertNavigation();
  useHistorySaving();
  return <PushPermissionPrompt />;
}

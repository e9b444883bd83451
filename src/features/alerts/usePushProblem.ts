import { runInBackground } from "@/lib/runInBackground";
import { usePlatformServices } from "@/services/PlatformServices";
import { useIsOffline } from "@/stores/connectionStore";
import { useSessionStore } from "@/stores/sessionStore";
import { useTranslation } from "react-i18next";
import { usePermissionQuery, useRegistrationQuery } from "./pushQueries";

type RemediableCause = "undetermined" | "denied" | "unregistered";
export type PushProblemCause = RemediableCause | "serverUnavailable";

interface PushProblem {
  cause: PushProblemCause;
  remedy?: { label: string; onPress: () => void };
}

/** Returns why this phone cannot receive pushes, or null if no cause is known. */
export function usePushProblem(): PushProblem | null {
  const { t } = useTranslation();
  const { pushService } = usePlatformServices();
  const isPushAvailable = useSessionStore((state) => state.user?.isPushAvailable);
  const isOffline = useIsOffline();
  const { data: permission, refetch: refetchPermission } = usePermissionQuery();
  const { errorUpdatedAt, dataUpdatedAt, refetch: retryRegistration } = useRegistrationQuery();

  const createProblem = (cause: RemediableCause, applyRemedy: () => Promise<unknown>): PushProblem => ({
    cause,
    remedy: {
      label: t(`alerts.push.remedies.${cause}`),
      onPress: () =>
        runInBackground(
          "Enabling pushes",
          applyRemedy().then(() => refetchPermission()),
        ),
    },
  });

  if (isPushAvailable === false) return { cause: "serverUnavailable" };
  if (permission === "undetermined") return createProblem(permission, pushService.requestPermission);
  if (permission === "denied") return createProblem(permission, pushService.openSettings);
  // Unlike `error`, the timestamps persist during a retry. Offline, the token of an earlier registration still holds.
  if (errorUpdatedAt > dataUpdatedAt && !isOffline) return createProblem("unregistered", retryRegistration);
  return null;
}

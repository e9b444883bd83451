import { synchronizeData } from "@/api/synchronization";
import { usePushProblem } from "@/features/alerts/usePushProblem";
import { DeviceGuard } from "@/features/devices/components/DeviceGuard";
import { useDeviceFences } from "@/features/fences/hooks";
import { useAgeMs } from "@/i18n/timeHooks";
import type { ScreenProps } from "@/lib/navigation";
import { useIsOffline } from "@/stores/connectionStore";
import { useSessionStore } from "@/stores/sessionStore";
import { EmptyState, ErrorNotice, RowGroup, Screen, Skeleton } from "@/ui";
import type { Device } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafetyRow } from "./components/SafetyRow";
import { SafetySummary } from "./components/SafetySummary";
import { evaluateSafety } from "./evaluateSafety";
import { useSafetyCheck } from "./hooks";
import { filterResults, RESULT_STATUSES } from "./safetyResults";

const SKELETON_HEIGHTS = [248, 160, 160];

/** Shows no earlier result after a failure, since an outdated "fine" would mislead. */
function SafetyReport({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: check, error: checkError } = useSafetyCheck(device.id);
  const { data: fences, error: fencesError } = useDeviceFences(device.id);
  const alertPrefs = useSessionStore((state) => state.user?.alertPrefs);
  const lastSeenAgeMs = useAgeMs(device.lastSeenAt);
  const hasPushProblem = usePushProblem() !== null;
  const error = checkError ?? fencesError;
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("safetyCheck.offline.title")}
        message={t("safetyCheck.offline.message")}
      />
    );
  }
  if (error) return <ErrorNotice error={error} onRetry={() => void synchronizeData()} />;
  if (!check || !fences || !alertPrefs) return <Skeleton heights={SKELETON_HEIGHTS} />;

  const inputs = { device, fences, check, alertPrefs, lastSeenAgeMs, hasPushProblem };
  const results = evaluateSafety(inputs);
  return (
    <>
      <SafetySummary results={results} />
      {RESULT_STATUSES.map((status) => {
        const rows = filterResults(results, status).map((result) => (
          <SafetyRow key={result} result={result} inputs={inputs} />
        ));
        return (
          rows.length > 0 && (
            <RowGroup key={status} label={t(`safetyCheck.groups.${status}`)}>
              {rows}
            </RowGroup>
          )
        );
      })}
    </>
  );
}

export function SafetyCheckScreen({ route }: ScreenProps<"SafetyCheck">): ReactNode {
  const { t } = useTranslation();
  return (
    <DeviceGuard deviceId={route.params.deviceId}>
      {(device) => (
        <Screen title={t("safetyCheck.title")} overline={device.name}>
          <SafetyReport device={device} />
        </Screen>
      )}
    </DeviceGuard>
  );
}

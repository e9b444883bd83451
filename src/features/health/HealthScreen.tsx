import { DeviceGuard } from "@/features/devices/components/DeviceGuard";
import type { ScreenProps } from "@/lib/navigation";
import { useIsOffline } from "@/stores/connectionStore";
import { Card, Chip, ChipRow, EmptyState, ErrorNotice, Screen, Skeleton, SummaryCard } from "@/ui";
import { RETENTION_DAYS } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MetricPanel } from "./components/MetricPanel";
import { useHealth } from "./hooks";

const DAY_COUNTS = [7, 30, RETENTION_DAYS] as const;
const SKELETON_HEIGHTS = [312, 304];

function DeviceHealth({ deviceId }: { deviceId: string }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [dayCount, setDayCount] = useState<number>(DAY_COUNTS[0]);
  const { data: summary, error, refetch } = useHealth(deviceId, dayCount);
  if (summary?.latestReadings.length === 0) {
    return <EmptyState icon="heart-outline" title={t("health.empty.title")} message={t("health.empty.message")} />;
  }
  return (
    <>
      <ChipRow accessibilityLabel={t("health.period")}>
        {DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t("common.units.days", { count })}
            isSelected={count === dayCount}
            onPress={() => setDayCount(count)}
          />
        ))}
      </ChipRow>
      {!isOffline && <ErrorNotice error={error} onRetry={() => void refetch()} />}
      {!summary && !isOffline && !error && <Skeleton heights={SKELETON_HEIGHTS} />}
      {!summary && isOffline && (
        <EmptyState
          icon="cloud-offline-outline"
          title={t("health.offline.title")}
          message={t("health.offline.message")}
        />
      )}
      {summary && (
        <>
          <SummaryCard>
            <MetricPanel kind="steps" summary={summary} />
          </SummaryCard>
          <Card>
            <MetricPanel kind="heartRate" summary={summary} />
          </Card>
        </>
      )}
    </>
  );
}

export function HealthScreen({ route }: ScreenProps<"Health">): ReactNode {
  const { t } = useTranslation();
  return (
    <DeviceGuard deviceId={route.params.deviceId}>
      {(device) => (
        <Screen title={t("health.title")} overline={device.name}>
          <DeviceHealth deviceId={device.id} />
        </Screen>
      )}
    </DeviceGuard>
  );
}

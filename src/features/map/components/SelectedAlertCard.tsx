import { getAlertDetails, getAlertTitle } from "@/features/alerts/alertPresentation";
import { useAlert } from "@/features/alerts/hooks";
import { formatDayAndTime } from "@/i18n/format";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { useSessionStore } from "@/stores/sessionStore";
import { sizes } from "@/theme";
import { Button, ErrorNotice, Notice, Skeleton, Text } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { MapSelection } from "../useMapSelection";
import { MapCard, MapCardHeader } from "./MapCard";

interface SelectedAlertCardProps {
  alertId: string;
  onSelect: (selection: MapSelection) => void;
  onClose: () => void;
}

export function SelectedAlertCard({ alertId, onSelect, onClose }: SelectedAlertCardProps): ReactNode {
  const { t } = useTranslation();
  const todayStartMs = useTodayStartMs();
  const userId = useSessionStore((state) => state.user?.id);
  const { data: alert, error, refetch } = useAlert(alertId);
  if (!alert) {
    return (
      <MapCard>
        <MapCardHeader title={t("map.alert.title")} onClose={onClose} />
        {error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton heights={[sizes.button]} />}
      </MapCard>
    );
  }
  const eventTime = formatDayAndTime(alert.ts, todayStartMs);
  const positionTime = alert.positionTs && formatDayAndTime(alert.positionTs, todayStartMs);
  return (
    <MapCard>
      <MapCardHeader title={getAlertTitle(alert)} onClose={onClose}>
        <Text color="secondaryText">{[eventTime, ...getAlertDetails(alert, userId, todayStartMs)].join("\n")}</Text>
      </MapCardHeader>
      {positionTime !== eventTime && (
        <Notice
          tone="warning"
          message={positionTime ? t("map.alert.positionTime", { time: positionTime }) : t("map.alert.positionUnknown")}
        />
      )}
      <Button
        variant="secondary"
        size="small"
        label={t("map.alert.showDevice")}
        onPress={() => onSelect({ deviceId: alert.deviceId })}
      />
    </MapCard>
  );
}

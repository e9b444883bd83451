import { ALERT_ICONS } from "@/features/alerts/alertPresentation";
import { PositionMarker } from "@/ui/PositionMarker";
import { isEmergencyType, type AlertType } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MARKER_LAYERS } from "../markerLayers";
import type { MeasuredPosition } from "../measuredPosition";
import { AccuracyCircle } from "./AccuracyCircle";

export function AlertMarker({ type, position }: { type: AlertType; position: MeasuredPosition }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AccuracyCircle position={position} />
      <PositionMarker
        position={position}
        icon={ALERT_ICONS[type]}
        color={isEmergencyType(type) ? "danger" : "accent"}
        zIndex={MARKER_LAYERS.alert}
        accessibilityLabel={t("map.alert.marker")}
      />
    </>
  );
}

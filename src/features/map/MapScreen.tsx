import { getAlertPosition } from "@/features/alerts/emergencyPositions";
import type { TabParamList } from "@/lib/navigation";
import type { MapHandle } from "@/services/mapComponents";
import { usePlatformServices } from "@/services/PlatformServices";
import { useDeviceIds } from "@/stores/deviceStore";
import { IconButton } from "@/ui";
import { PositionMarker } from "@/ui/PositionMarker";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AlertMarker } from "./components/AlertMarker";
import { DeviceMarker } from "./components/DeviceMarker";
import { FenceLayer } from "./components/FenceLayer";
import { MapHeader } from "./components/MapHeader";
import { MapOverlay } from "./components/MapOverlay";
import { NoDevicesCard } from "./components/NoDevicesCard";
import { OwnPositionButton } from "./components/OwnPositionButton";
import { SelectedAlertCard } from "./components/SelectedAlertCard";
import { SelectedDeviceCard } from "./components/SelectedDeviceCard";
import { MARKER_LAYERS } from "./markerLayers";
import { getLastFixes, getOverviewBounds, useCameraFollowing } from "./useCameraFollowing";
import { useMapSelection } from "./useMapSelection";
import { useOwnPosition } from "./useOwnPosition";

export function MapScreen({ route }: BottomTabScreenProps<TabParamList, "Map">): ReactNode {
  const { t } = useTranslation();
  const { MapView } = usePlatformServices().map;
  const mapRef = useRef<MapHandle>(null);
  const [initialBounds] = useState(() => getOverviewBounds(getLastFixes()));
  const [padding, setPadding] = useState({ top: 0, bottom: 0 });
  const deviceIds = useDeviceIds();
  const { deviceId, alertId, alert, isFollowing, followSelection, stopFollowing, clearSelection } = useMapSelection(
    route.params,
    deviceIds,
  );
  const alertPosition = alert ? getAlertPosition(alert) : null;
  useCameraFollowing(mapRef, { isFollowing, deviceId, alertPosition });
  const ownPosition = useOwnPosition((position) => {
    // The selection stays in view, so that the user sees the way to it.
    const selectedPosition = alertPosition ?? getLastFixes().find((fix) => fix.deviceId === deviceId);
    stopFollowing();
    mapRef.current?.fitBounds(getOverviewBounds([position].concat(selectedPosition ?? [])));
  });

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel={t("map.label")}
        initialBounds={initialBounds}
        padding={padding}
        onPress={clearSelection}
        onUserPan={stopFollowing}
      >
        <FenceLayer deviceId={deviceId ?? alert?.deviceId} />
        {deviceIds.map((id) => (
          <DeviceMarker key={id} deviceId={id} isSelected={id === deviceId} onSelect={followSelection} />
        ))}
        {alert && alertPosition && <AlertMarker type={alert.type} position={alertPosition} />}
        {ownPosition.position && (
          <PositionMarker
            position={ownPosition.position}
            color="ownPosition"
            zIndex={MARKER_LAYERS.ownPosition}
            accessibilityLabel={t("map.ownPosition.label")}
            isAnimated
          />
        )}
      </MapView>
      <MapOverlay
        header={<MapHeader deviceIds={deviceIds} selectedDeviceId={deviceId} onSelect={followSelection} />}
        sideButtons={
          deviceIds.length > 0 && (
            <>
              <IconButton
                variant="floating"
                icon="scan"
                accessibilityLabel={t("map.showAll")}
                onPress={() => followSelection({})}
              />
              <OwnPositionButton {...ownPosition} />
            </>
          )
        }
        onPaddingChange={(change) => setPadding((current) => ({ ...current, ...change }))}
      >
        {deviceIds.length === 0 && <NoDevicesCard />}
        {deviceId && <SelectedDeviceCard deviceId={deviceId} onClose={clearSelection} />}
        {alertId && <SelectedAlertCard alertId={alertId} onSelect={followSelection} onClose={clearSelection} />}
      </MapOverlay>
    </>
  );
}

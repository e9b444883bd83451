import { getBatteryLevel } from "@/features/devices/components/BatteryIcon";
import { useDeviceStatus } from "@/features/devices/useDeviceStatus";
import { useAgeText } from "@/i18n/timeHooks";
import { usePlatformServices } from "@/services/PlatformServices";
import { useDevice } from "@/stores/deviceStore";
import { lightTheme, summaryTheme, ThemeContext, useTheme } from "@/theme";
import type { Device, Fix } from "@hereabouts/contract";
import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getBatteryText } from "../batteryText";
import { MARKER_LAYERS } from "../markerLayers";
import type { MapSelection } from "../useMapSelection";
import { AccuracyCircle } from "./AccuracyCircle";
import { MarkerPill } from "./MarkerPill";

const MARKER_SIZE = { width: 152, height: 56 };
const INVERSE_THEMES = { light: summaryTheme, dark: lightTheme };

export interface DeviceOptionProps {
  deviceId: string;
  isSelected: boolean;
  onSelect: (selection: MapSelection) => void;
}

/** Renders nothing for a device without a fix. */
export function DeviceMarker(props: DeviceOptionProps): ReactNode {
  const device = useDevice(props.deviceId);
  return device?.lastFix && <FixMarker {...props} device={device} fix={device.lastFix} />;
}

function FixMarker({
  deviceId,
  device,
  fix,
  isSelected,
  onSelect,
}: DeviceOptionProps & { device: Device; fix: Fix }): ReactNode {
  const { t } = useTranslation();
  const { MapMarker } = usePlatformServices().map;
  const theme = useTheme();
  const isFocused = useIsFocused();
  const status = useDeviceStatus(device);
  const age = useAgeText(fix.ts) ?? "";
  const [photoDisplayCount, setPhotoDisplayCount] = useState(0);
  const { name, photoUrl, batteryPct } = device;
  return (
    <>
      {isSelected && <AccuracyCircle position={fix} />}
      <MapMarker
        {...MARKER_SIZE}
        position={fix}
        anchor="bottom"
        isAnimated={isFocused}
        zIndex={isSelected ? MARKER_LAYERS.selectedDevice : MARKER_LAYERS.device}
        accessibilityLabel={t("map.marker", {
          name,
          age,
          status: t(`devices.status.${status}`),
          battery: getBatteryText(batteryPct),
        })}
        contentKey={[
          name,
          age,
          status,
          getBatteryLevel(device),
          photoUrl,
          photoDisplayCount,
          isSelected,
          theme.scheme,
        ].join()}
        onPress={() => onSelect({ deviceId })}
      >
        <ThemeContext value={isSelected ? INVERSE_THEMES[theme.scheme] : theme}>
          <MarkerPill
            device={device}
            age={age}
            isOutdated={status !== "online"}
            onPhotoDisplay={() => setPhotoDisplayCount((count) => count + 1)}
          />
        </ThemeContext>
      </MapMarker>
    </>
  );
}

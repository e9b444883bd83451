import { spacing } from "@/theme";
import { ChipRow, OfflineBanner } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { MapSelection } from "../useMapSelection";
import { DeviceChip } from "./DeviceChip";
import { StatusChip } from "./StatusChip";

interface MapHeaderProps {
  deviceIds: string[];
  selectedDeviceId: string | undefined;
  onSelect: (selection: MapSelection) => void;
}

export function MapHeader({ deviceIds, selectedDeviceId, onSelect }: MapHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBanner />
      {deviceIds.length > 0 && (
        <ChipRow accessibilityLabel={t("map.deviceList")}>
          {deviceIds.map((id) => (
            <DeviceChip key={id} deviceId={id} isSelected={id === selectedDeviceId} onSelect={onSelect} />
          ))}
        </ChipRow>
      )}
      <View style={styles.statuses}>
        <StatusChip status="stale" selectedDeviceId={selectedDeviceId} onSelect={onSelect} />
        <StatusChip status="offline" selectedDeviceId={selectedDeviceId} onSelect={onSelect} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ statuses: { flexDirection: "row", gap: spacing.sm, pointerEvents: "box-none" } });

import { useDeviceIds, useDeviceStore } from "@/stores/deviceStore";
import { spacing } from "@/theme";
import { Chip, ChipRow } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

interface DeviceSelectorProps {
  selectedId: string;
  onSelect: (deviceId: string) => void;
}

export function DeviceSelector({ selectedId, onSelect }: DeviceSelectorProps): ReactNode {
  const { t } = useTranslation();
  const deviceIds = useDeviceIds();
  const names = useDeviceStore(useShallow((state) => Object.values(state.devicesById).map(({ name }) => name)));
  return (
    <View style={styles.selector}>
      <ChipRow accessibilityLabel={t("history.device")}>
        {deviceIds.map((id, index) => (
          <Chip key={id} label={names[index] ?? ""} isSelected={id === selectedId} onPress={() => onSelect(id)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ selector: { paddingHorizontal: spacing.page, paddingBottom: spacing.md } });

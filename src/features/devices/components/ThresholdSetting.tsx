import { useIsOffline } from "@/stores/connectionStore";
import { Button, ErrorNotice, Figure, IconButton, Inline, Row, Sheet, Slider, Text } from "@/ui";
import { hasRole, MAX_LOW_BATTERY_PCT, MIN_LOW_BATTERY_PCT, type Device } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDeviceUpdate } from "../hooks";

export function ThresholdSetting({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  /** Null while the sheet is closed. */
  const [draftPct, setDraftPct] = useState<number | null>(null);
  const update = useDeviceUpdate(device.id);
  const title = t("devices.threshold.title");

  const closeSheet = (): void => {
    setDraftPct(null);
    update.reset();
  };
  const saveThreshold = (lowBatteryPct: number): void => update.mutate({ lowBatteryPct }, { onSuccess: closeSheet });

  return (
    <>
      <Row
        icon="battery-half-outline"
        title={title}
        value={t("devices.threshold.value", { count: device.lowBatteryPct })}
        isDisabled={isOffline}
        onPress={hasRole(device.role, "manager") ? () => setDraftPct(device.lowBatteryPct) : undefined}
      />
      {draftPct !== null && (
        <Sheet isOpen title={title} onClose={() => !update.isPending && closeSheet()}>
          <Text color="secondaryText">{t("devices.threshold.message")}</Text>
          <Inline style={styles.stepper}>
            <IconButton
              icon="remove"
              accessibilityLabel={t("devices.threshold.decrease")}
              isDisabled={draftPct <= MIN_LOW_BATTERY_PCT}
              onPress={() => setDraftPct(draftPct - 1)}
            />
            <Figure variant="headline" value={String(draftPct)} unit="%" />
            <IconButton
              icon="add"
              accessibilityLabel={t("devices.threshold.increase")}
              isDisabled={draftPct >= MAX_LOW_BATTERY_PCT}
              onPress={() => setDraftPct(draftPct + 1)}
            />
          </Inline>
          <Slider
            accessibilityLabel={title}
            valueText={t("devices.threshold.value", { count: draftPct })}
            value={draftPct}
            minimumValue={MIN_LOW_BATTERY_PCT}
            maximumValue={MAX_LOW_BATTERY_PCT}
            step={1}
            onValueChange={setDraftPct}
          />
          <ErrorNotice error={update.error} onRetry={() => saveThreshold(draftPct)} />
          <Button
            label={t("common.save")}
            isLoading={update.isPending}
            isDisabled={isOffline}
            onPress={() => saveThreshold(draftPct)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ stepper: { justifyContent: "space-between" } });

import { CallAction } from "@/features/devices/actions/CallAction";
import { useDeviceStore } from "@/stores/deviceStore";
import { emergencyTheme, radii, spacing } from "@/theme";
import { Button, Notice, useBottomInset } from "@/ui";
import type { Device } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

interface EmergencyActionsProps {
  device: Device | undefined;
  isOpen: boolean;
  isAcknowledging: boolean;
  onAcknowledge: () => void;
}

/** The two large buttons, which do not scroll. Acknowledge stays enabled offline, since that state can be outdated. */
export function EmergencyActions({ device, isOpen, isAcknowledging, onAcknowledge }: EmergencyActionsProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const isDeviceListLoaded = useDeviceStore((state) => state.isLoaded);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      {!device && !isDeviceListLoaded && <Notice icon="call" message={t("alerts.emergency.loadingNumber")} />}
      {device && (
        <CallAction device={device} label={t("alerts.emergency.call")}>
          {(props) => (
            <Button
              {...props}
              size="large"
              variant={device.voicePlan ? "primary" : "secondary"}
              style={styles.button}
            />
          )}
        </CallAction>
      )}
      <Button
        size="large"
        variant={device?.voicePlan || !isOpen ? "secondary" : "primary"}
        label={t(isOpen ? "alerts.emergency.acknowledge" : "alerts.emergency.acknowledged")}
        isDisabled={!isOpen}
        isLoading={isAcknowledging}
        onPress={onAcknowledge}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.summaryCard,
    borderTopRightRadius: radii.summaryCard,
    backgroundColor: emergencyTheme.colors.inset,
  },
  button: { paddingHorizontal: spacing.xs },
});

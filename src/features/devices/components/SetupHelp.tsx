import { spacing } from "@/theme";
import { Avatar, Card, Notice, Text } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** Says what to try while a device has no fix. */
export function SetupHelp({ hasConnected }: { hasConnected: boolean }): ReactNode {
  const { t } = useTranslation();
  const stage = hasConnected ? "connected" : "disconnected";
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="rowTitle">
        {t("devices.waitingForFirstPosition")}
      </Text>
      <Notice
        tone={hasConnected ? "success" : "warning"}
        icon={hasConnected ? "checkmark-circle" : "hourglass-outline"}
        message={t(`devices.setup.${stage}.status`)}
      />
      {t(`devices.setup.${stage}.steps`, { returnObjects: true }).map((step, index) => (
        <View key={step} style={styles.step}>
          <Avatar size="small" name={String(index + 1)} />
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: spacing.md },
  stepText: { flex: 1, paddingTop: spacing.xs },
});

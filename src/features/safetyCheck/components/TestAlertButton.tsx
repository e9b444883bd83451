import { spacing } from "@/theme";
import { Button, ErrorNotice, Notice, Text } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTestAlert } from "../hooks";

export function TestAlertButton(): ReactNode {
  const { t } = useTranslation();
  const { state, error, sendAlert } = useTestAlert();
  return (
    <View style={styles.container}>
      <Button
        icon="notifications"
        label={t("safetyCheck.testAlert.action")}
        isLoading={state === "pending"}
        onPress={sendAlert}
      />
      <Text variant="caption" color="secondaryText" isCentered>
        {t("safetyCheck.testAlert.hint")}
      </Text>
      <ErrorNotice error={error} onRetry={sendAlert} />
      {state === "received" && (
        <Notice tone="success" icon="checkmark-circle" message={t("safetyCheck.testAlert.received")} />
      )}
      {state === "timedOut" && (
        <Notice tone="danger" icon="alert-circle" message={t("safetyCheck.testAlert.timedOut")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });

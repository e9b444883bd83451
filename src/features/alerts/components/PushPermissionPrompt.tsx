import { readStoredValue, storageKeys, writeStoredValue } from "@/lib/storage";
import { useDeviceIds } from "@/stores/deviceStore";
import { spacing } from "@/theme";
import { Button, Sheet, Text } from "@/ui";
import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useState, useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { usePushProblem } from "../usePushProblem";

/** These screens have no sheet of their own before the account has a device. */
const PROMPT_ROUTE_NAMES = ["Map", "Devices", "Alerts", "DeviceDetails"];

function useIsOnPromptRoute(): boolean {
  const container = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    (onChange) => container?.addListener("state", onChange) ?? (() => {}),
    () => PROMPT_ROUTE_NAMES.includes(container?.getCurrentRoute()?.name ?? ""),
  );
}

/** Explains the notification permission before the system dialog, once per session with a device. */
export function PushPermissionPrompt(): ReactNode {
  const { t } = useTranslation();
  const problem = usePushProblem();
  const hasDevice = useDeviceIds().length > 0;
  const isOnPromptRoute = useIsOnPromptRoute();
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    void readStoredValue(storageKeys.hasSeenPushPrompt, z.boolean()).then((hasSeen) => setIsDue(!hasSeen));
  }, []);
  if (problem?.cause !== "undetermined") return null;

  const closePrompt = (): void => {
    setIsDue(false);
    writeStoredValue(storageKeys.hasSeenPushPrompt, true);
  };
  const requestPermission = (): void => {
    closePrompt();
    problem.remedy?.onPress();
  };
  return (
    <Sheet isOpen={isDue && hasDevice && isOnPromptRoute} title={t("alerts.push.prompt.title")} onClose={closePrompt}>
      <Text color="secondaryText">{t("alerts.push.prompt.message")}</Text>
      <View style={styles.buttons}>
        <Button icon="notifications" label={t("alerts.push.remedies.undetermined")} onPress={requestPermission} />
        <Button variant="secondary" label={t("alerts.push.prompt.decline")} onPress={closePrompt} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });

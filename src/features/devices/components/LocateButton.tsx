import { useServerTime } from "@/stores/clockStore";
import { useIsOffline } from "@/stores/connectionStore";
import { useDevice } from "@/stores/deviceStore";
import { spacing } from "@/theme";
import { Button, ErrorNotice, Text, useAnnouncement } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCommandCreation, useLatestCommand } from "../commandHooks";
import { getLocateState } from "../locateState";

/** Requests a fix and shows the progress of the newest request, whoever made it. The caller checks the role. */
export function LocateButton({ deviceId }: { deviceId: string }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const lastFixTs = useDevice(deviceId)?.lastFix?.ts;
  const command = useLatestCommand(deviceId, "requestFix");
  const creation = useCommandCreation(deviceId);
  const state = useServerTime((nowMs) => getLocateState(command, lastFixTs, nowMs));
  const stateText = state && !creation.error ? t(`devices.locate.${state}`) : undefined;
  useAnnouncement(creation.isSuccess ? stateText : undefined);
  const requestFix = (): void => creation.mutate({ kind: "requestFix" });
  return (
    <View style={styles.container}>
      <Button
        variant="secondary"
        icon="locate"
        label={t("devices.locate.action")}
        isLoading={creation.isPending}
        isDisabled={isOffline}
        onPress={requestFix}
      />
      <ErrorNotice error={creation.error} onRetry={requestFix} />
      {!!stateText && (
        <Text role="status" variant="label" color="secondaryText" isCentered>
          {stateText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });

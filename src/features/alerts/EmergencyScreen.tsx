import { LocateButton } from "@/features/devices/components/LocateButton";
import { getErrorText } from "@/i18n/errorText";
import type { ScreenProps } from "@/lib/navigation";
import { useIsOffline } from "@/stores/connectionStore";
import { useDevice } from "@/stores/deviceStore";
import { emergencyTheme, spacing, ThemeContext, useTheme } from "@/theme";
import { EmptyState, ErrorNotice, Notice, OfflineBanner, Screen, Text } from "@/ui";
import { hasRole } from "@hereabouts/contract";
import { StatusBar } from "expo-status-bar";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { getEmergencyParams } from "./alertPresentation";
import { AlarmCount } from "./components/AlarmCount";
import { EmergencyActions } from "./components/EmergencyActions";
import { EmergencyHeader } from "./components/EmergencyHeader";
import { EmergencyMap } from "./components/EmergencyMap";
import { EmergencyPositionCard } from "./components/EmergencyPositionCard";
import { NextEmergencyLink } from "./components/NextEmergencyLink";
import { ResponderCard } from "./components/ResponderCard";
import { EmergencyTimes } from "./components/EmergencyTimes";
import { isSameEmergency, listOtherEmergencies } from "./emergencyGroups";
import { getEmergencyPositions } from "./emergencyPositions";
import { useAcknowledgement, useAlert, usePinnedAlerts } from "./hooks";

/** A longer name is set smaller, so that it leaves room for the position. */
const MAX_HEADLINE_LENGTH = 20;

export function EmergencyScreen(props: ScreenProps<"Emergency">): ReactNode {
  return <EmergencyView key={props.route.params.alertId} {...props} />;
}

/** Until the alert has loaded, the route and the saved device supply the title, name, position and Call. */
function EmergencyView({ navigation, route: { params } }: ScreenProps<"Emergency">): ReactNode {
  const { t } = useTranslation();
  const appTheme = useTheme();
  const isOffline = useIsOffline();
  const device = useDevice(params.deviceId);
  const { data: alert, error, isUnavailable, refetch } = useAlert(params.alertId);
  const pinnedAlerts = usePinnedAlerts();
  const acknowledgement = useAcknowledgement();
  const scrollViewRef = useRef<ScrollView>(null);
  if (isUnavailable) {
    return (
      <Screen title={t("common.tabs.Alerts")}>
        <EmptyState
          icon="eye-off-outline"
          title={t("alerts.emergency.unavailable.title")}
          message={t("alerts.emergency.unavailable.message")}
        />
      </Screen>
    );
  }

  const name = device?.name ?? alert?.deviceName ?? "";
  const isOpen = !alert?.ackAt;
  const emergency = alert ? getEmergencyParams(alert) : params;
  const displayedAlerts = isOpen ? pinnedAlerts.filter((pinnedAlert) => isSameEmergency(pinnedAlert, emergency)) : [];
  const alertIds = new Set([params.alertId, ...displayedAlerts.map(({ id }) => id)]);
  const positions = getEmergencyPositions(alert, device?.lastFix ?? null);
  const scrollToResult = (): void => scrollViewRef.current?.scrollTo({ y: 0 });
  const acknowledgeAlerts = (): void => acknowledgement.mutate(alertIds, { onSettled: scrollToResult });
  return (
    <ThemeContext value={emergencyTheme}>
      <View style={styles.screen}>
        <StatusBar style="light" />
        <EmergencyHeader type={emergency.type} onClose={() => navigation.goBack()} />
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
          <ThemeContext value={appTheme}>
            {isOpen && acknowledgement.isError ? (
              <Notice
                tone="danger"
                icon="alert-circle"
                message={t("alerts.emergency.acknowledgeFailed", { cause: getErrorText(acknowledgement.error) })}
              />
            ) : (
              !alert && !isOffline && <ErrorNotice error={error} onRetry={refetch} />
            )}
          </ThemeContext>
          <View style={styles.summary}>
            <Text variant={name.length > MAX_HEADLINE_LENGTH ? "figure" : "headline"}>{name}</Text>
            {alert && <EmergencyTimes alert={alert} />}
            {emergency.type && displayedAlerts.length > 1 && (
              <AlarmCount type={emergency.type} alerts={displayedAlerts} />
            )}
          </View>
          <ThemeContext value={appTheme}>
            {alert?.ackAt && <ResponderCard alert={alert} ackAt={alert.ackAt} />}
            <NextEmergencyLink alerts={listOtherEmergencies(pinnedAlerts, displayedAlerts)} />
            <OfflineBanner />
          </ThemeContext>
          <EmergencyPositionCard positions={positions}>
            <ThemeContext value={appTheme}>{positions && <EmergencyMap {...positions} />}</ThemeContext>
          </EmergencyPositionCard>
          {device && (isOpen || hasRole(device.role, "manager")) && <LocateButton deviceId={device.id} />}
          {isOpen && (
            <Text variant="caption" color="secondaryText" isCentered>
              {t("alerts.emergency.acknowledgeHint")}
            </Text>
          )}
        </ScrollView>
        <EmergencyActions
          device={device}
          isOpen={isOpen}
          isAcknowledging={acknowledgement.isPending}
          onAcknowledge={acknowledgeAlerts}
        />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: emergencyTheme.colors.page },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  summary: { gap: spacing.xxs, marginBottom: spacing.sm },
});

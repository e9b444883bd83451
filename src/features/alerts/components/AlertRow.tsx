import { formatTime } from "@/i18n/format";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { useSessionStore } from "@/stores/sessionStore";
import { radii, spacing, TONE_COLORS, useTheme, type Tone } from "@/theme";
import { Icon, Row } from "@/ui";
import type { AlertEvent, AlertType } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ALERT_ICONS, getAlertDetails, getAlertTitle } from "../alertPresentation";

const ALERT_TONES: Record<AlertType, Tone> = {
  sos: "danger",
  fall: "danger",
  fenceExit: "warning",
  reportTimeout: "warning",
  fenceEnter: "success",
  lowBattery: "neutral",
};

export function AlertRow({ alert }: { alert: AlertEvent }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const userId = useSessionStore((state) => state.user?.id);
  const todayStartMs = useTodayStartMs();
  const { foreground, background } = TONE_COLORS[ALERT_TONES[alert.type]];
  return (
    <Row
      title={getAlertTitle(alert)}
      value={formatTime(alert.ts)}
      description={getAlertDetails(alert, userId, todayStartMs).join("\n")}
      leading={
        <View style={[styles.iconFrame, { backgroundColor: colors[background] }]}>
          <Icon name={ALERT_ICONS[alert.type]} color={foreground} />
        </View>
      }
      onPress={() => navigation.navigate("Tabs", { screen: "Map", params: { alertId: alert.id } })}
    />
  );
}

const styles = StyleSheet.create({ iconFrame: { padding: spacing.sm, borderRadius: radii.input } });

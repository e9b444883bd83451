import { emergencyTheme, spacing, ThemeContext } from "@/theme";
import { Card, Icon, Text } from "@/ui";
import type { AlertEvent } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ALERT_ICONS, getEmergencyParams } from "../alertPresentation";
import { EmergencyTimes } from "./EmergencyTimes";

export function PinnedAlertCard({ alert }: { alert: AlertEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = getEmergencyParams(alert);
  return (
    <ThemeContext value={emergencyTheme}>
      <Card onPress={() => navigation.navigate("Emergency", params)} style={styles.card}>
        <View style={styles.titleLine}>
          <Icon name={ALERT_ICONS[alert.type]} />
          <Text variant="rowTitle" style={styles.title}>
            {t(`alerts.emergency.titles.${params.type ?? "unknown"}`)}
          </Text>
          <Icon name="chevron-forward" size="small" />
        </View>
        <Text variant="heading">{alert.deviceName}</Text>
        <EmergencyTimes alert={alert} />
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderWidth: 0, backgroundColor: emergencyTheme.colors.page },
  titleLine: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});

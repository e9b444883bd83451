import { emergencyTheme, spacing, ThemeContext } from "@/theme";
import { Card, Icon, Text } from "@/ui";
import type { AlertEvent } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ALERT_ICONS, getAlertTitle, getEmergencyParams } from "../alertPresentation";
import { EmergencyTimes } from "./EmergencyTimes";

export function PinnedAlertCard({ alert }: { alert: AlertEvent }): ReactNode {
  const navigation = useNavigation();
  return (
    <ThemeContext value={emergencyTheme}>
      <Card onPress={() => navigation.navigate("Emergency", getEmergencyParams(alert))} style={styles.card}>
        <Icon name={ALERT_ICONS[alert.type]} size="large" />
        <View style={styles.body}>
          <Text variant="heading">{getAlertTitle(alert)}</Text>
          <EmergencyTimes alert={alert} />
        </View>
        <Icon name="chevron-forward" size="small" />
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", borderWidth: 0, backgroundColor: emergencyTheme.colors.page },
  body: { flex: 1, gap: spacing.xxs },
});

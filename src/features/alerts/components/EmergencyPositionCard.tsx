import { formatCoordinates, formatDistance } from "@/i18n/format";
import { useAgeText } from "@/i18n/timeHooks";
import { spacing } from "@/theme";
import { Card, Icon, Text } from "@/ui";
import { getDistanceM } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EmergencyPositions } from "../emergencyPositions";

const MIN_MAP_HEIGHT = 180;

interface EmergencyPositionCardProps {
  positions: EmergencyPositions | null;
  /** The map. */
  children: ReactNode;
}

export function EmergencyPositionCard({ positions, children }: EmergencyPositionCardProps): ReactNode {
  const { t } = useTranslation();
  const age = useAgeText(positions?.newest.ts) ?? "";
  if (!positions) {
    return (
      <Card style={styles.emptyCard}>
        <Icon name="location-outline" size="large" />
        <Text variant="heading" isCentered>
          {t("alerts.emergency.positionUnknown")}
        </Text>
        <Text color="secondaryText" isCentered>
          {t("alerts.emergency.positionUnknownHint")}
        </Text>
      </Card>
    );
  }
  const { newest, first, recency } = positions;
  return (
    <Card style={styles.card}>
      <View style={styles.caption}>
        <Text variant="rowTitle">{t(`alerts.emergency.positionAge.${recency}`, { age })}</Text>
        <Text selectable variant="caption" color="secondaryText">
          {t("alerts.emergency.coordinates", {
            coordinates: formatCoordinates(newest),
            distance: formatDistance(newest.accuracyM),
          })}
        </Text>
        {first && (
          <Text variant="caption" color="secondaryText">
            {t("alerts.emergency.distanceFromAlert", { distance: formatDistance(getDistanceM(first, newest)) })}
          </Text>
        )}
      </View>
      <View style={styles.map}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs, borderWidth: 0 },
  card: { flexGrow: 1, gap: 0, padding: 0, borderWidth: 0, overflow: "hidden" },
  caption: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  map: { flexGrow: 1, minHeight: MIN_MAP_HEIGHT },
});

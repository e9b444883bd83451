import { floatingShadow, radii, spacing } from "@/theme";
import { Card, IconButton, Text } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

/** A card over the map. It scrolls when its parent limits its height. */
export function MapCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Card>
  );
}

interface MapCardHeaderProps {
  title: string;
  leading?: ReactNode;
  onClose: () => void;
  /** Content below the title. */
  children?: ReactNode;
}

export function MapCardHeader({ title, leading, onClose, children }: MapCardHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </View>
      <IconButton variant="plain" icon="close" accessibilityLabel={t("common.close")} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0, borderRadius: radii.summaryCard, boxShadow: floatingShadow },
  content: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginRight: -spacing.sm },
  titles: { flex: 1, gap: spacing.xxs, marginRight: -spacing.sm },
});

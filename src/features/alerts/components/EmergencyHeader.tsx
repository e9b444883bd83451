import { spacing } from "@/theme";
import { Icon, IconButton, Text, useAnnouncement } from "@/ui";
import type { EmergencyAlertType } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ALERT_ICONS } from "../alertPresentation";

/** The header does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.2;

export function EmergencyHeader({ type, onClose }: { type?: EmergencyAlertType; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const title = t(`alerts.emergency.titles.${type ?? "unknown"}`);
  useAnnouncement(title);
  return (
    <View role="banner" style={[styles.header, { paddingTop: top + spacing.lg }]}>
      <Icon name={ALERT_ICONS[type ?? "sos"]} size="large" />
      <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" accessibilityLabel={t("common.close")} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});

import { sizes, spacing } from "@/theme";
import { BrandMark, Card, Row, RowGroup, Screen, Text } from "@/ui";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const LIMIT_NAMES = ["emergency", "coverage", "accuracy"] as const;

export function AppInfoScreen(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t("settings.about.title")}>
      <Card style={styles.card}>
        <BrandMark size={sizes.largeButton} />
        <Text variant="figure">{t("common.appName")}</Text>
        <Text color="secondaryText" isCentered>
          {t("settings.about.summary")}
        </Text>
        {!!version && (
          <Text variant="caption" color="secondaryText">
            {t("settings.about.version", { version })}
          </Text>
        )}
      </Card>
      <RowGroup label={t("settings.about.limitsLabel")}>
        {LIMIT_NAMES.map((name) => (
          <Row key={name} title={t(`settings.about.limits.${name}.title`)}>
            <Text color="secondaryText">{t(`settings.about.limits.${name}.description`)}</Text>
          </Row>
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xl } });

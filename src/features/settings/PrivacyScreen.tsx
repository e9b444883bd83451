import { Icon, Row, RowGroup, Screen, SummaryCard, Text } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const TOPIC_GROUPS = [
  { name: "stored", topics: ["account", "devices", "phone"] },
  { name: "retention", topics: ["history", "savedData", "deletion"] },
  { name: "access", topics: ["members", "provider", "platforms"] },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.privacy.title")}>
      <SummaryCard>
        <Icon name="lock-closed" size="large" color="accent" />
        <Text variant="figure">{t("settings.privacy.headline")}</Text>
        <Text color="secondaryText">{t("settings.privacy.summary")}</Text>
      </SummaryCard>
      {TOPIC_GROUPS.map(({ name, topics }) => (
        <RowGroup key={name} label={t(`settings.privacy.groups.${name}`)}>
          {topics.map((topic) => (
            <Row key={topic} title={t(`settings.privacy.topics.${topic}.title`)}>
              <Text color="secondaryText">{t(`settings.privacy.topics.${topic}.description`)}</Text>
            </Row>
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}

import { Button, Row, RowGroup, Sheet, Text } from "@/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const IMEI_SOURCES = [
  { key: "label", icon: "barcode-outline" },
  { key: "menu", icon: "watch-outline" },
  { key: "provider", icon: "storefront-outline" },
] as const;

/** A link that opens a sheet on where to find the IMEI. */
export function ImeiHelp(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("devices.imeiHelp.title");
  return (
    <>
      <Button
        variant="link"
        size="small"
        icon="help-circle-outline"
        label={title}
        onPress={() => setIsOpen(true)}
        style={styles.link}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Text color="secondaryText">{t("devices.imeiHelp.message")}</Text>
        <RowGroup>
          {IMEI_SOURCES.map(({ key, icon }) => (
            <Row
              key={key}
              icon={icon}
              title={t(`devices.imeiHelp.${key}.title`)}
              description={t(`devices.imeiHelp.${key}.description`)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: "flex-start" } });

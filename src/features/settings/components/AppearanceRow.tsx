import { APPEARANCES, setAppearance, useAppearanceStore } from "@/stores/appearanceStore";
import { Row, RowGroup, Sheet } from "@/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

const APPEARANCE_ICONS = { system: "phone-portrait-outline", light: "sunny-outline", dark: "moon-outline" } as const;

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const selectedAppearance = useAppearanceStore((state) => state.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("settings.appearance.label");
  return (
    <>
      <Row
        icon="contrast-outline"
        title={title}
        value={t(`settings.appearance.${selectedAppearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <RowGroup>
          {APPEARANCES.map((appearance) => (
            <Row
              key={appearance}
              icon={APPEARANCE_ICONS[appearance]}
              title={t(`settings.appearance.${appearance}`)}
              isSelected={appearance === selectedAppearance}
              onPress={() => {
                setAppearance(appearance);
                setIsSheetOpen(false);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

import { Confirmation, Row, Sheet } from "@/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSignOut } from "../hooks";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Row icon="log-out-outline" title={t("settings.signOut.action")} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} title={t("settings.signOut.title")} onClose={closeSheet}>
        <Confirmation
          message={t("settings.signOut.message")}
          confirmLabel={t("settings.signOut.action")}
          error={signOut.error}
          isLoading={signOut.isPending}
          onConfirm={signOut.mutate}
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
}

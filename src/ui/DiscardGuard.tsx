import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "./Confirmation";
import { Sheet } from "./Sheet";

/** The actions of the header's back button, Android's back button and the swipe gesture. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** Asks before going back discards unsaved input. After a save, leave with `popTo` or `replace`, which it lets pass. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });
  if (!blockedAction) return null;
  const closeSheet = (): void => setBlockedAction(null);
  return (
    <Sheet isOpen title={t("common.discard.title")} onClose={closeSheet}>
      <Confirmation
        message={t("common.discard.message")}
        confirmLabel={t("common.discard.confirm")}
        cancelLabel={t("common.discard.cancel")}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}

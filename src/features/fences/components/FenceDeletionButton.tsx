import { useCompletionNavigation } from "@/features/devices/useCompletionNavigation";
import { useIsOffline } from "@/stores/connectionStore";
import { Confirmation, IconButton, Sheet } from "@/ui";
import type { Fence } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFenceDeletion } from "../hooks";

export function FenceDeletionButton({ fence, onDeleted }: { fence: Fence; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const deletion = useFenceDeletion();
  useCompletionNavigation(deletion.isSuccess, onDeleted);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t("fences.deletion.action")}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <Sheet isOpen={isConfirming} title={t("fences.deletion.title", { name: fence.name })} onClose={closeSheet}>
        <Confirmation
          message={t("fences.deletion.message")}
          confirmLabel={t("fences.deletion.confirm")}
          error={deletion.error}
          isLoading={deletion.isPending}
          isDisabled={isOffline}
          onConfirm={() => deletion.mutate(fence)}
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
}

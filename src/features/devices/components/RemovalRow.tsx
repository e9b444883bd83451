import { useIsOffline } from "@/stores/connectionStore";
import { Confirmation, Row, Sheet } from "@/ui";
import type { Device } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { DeviceRemoval } from "../hooks";

/** Remove for the owner and Leave for other members, each after a confirmation. */
export function RemovalRow({ device, removal }: { device: Device; removal: DeviceRemoval }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const action = device.role === "owner" ? "remove" : "leave";
  const closeSheet = (): void => {
    if (removal.isPending) return;
    setIsOpen(false);
    removal.reset();
  };
  return (
    <>
      <Row
        isDestructive
        icon={action === "remove" ? "trash-outline" : "exit-outline"}
        title={t(`devices.${action}.action`)}
        isDisabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t(`devices.${action}.title`, { name: device.name })} onClose={closeSheet}>
        <Confirmation
          message={t(`devices.${action}.message`)}
          confirmLabel={t(`devices.${action}.confirm`)}
          error={removal.error}
          isLoading={removal.isPending}
          isDisabled={isOffline}
          onConfirm={() => removal.mutate(action)}
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
}

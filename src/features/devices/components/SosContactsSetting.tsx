import { formatPhoneNumber } from "@/lib/phoneNumber";
import { hasRole, type Device } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCommands, useLatestCommand } from "../commandHooks";
import { useDeviceUpdate } from "../hooks";
import { CommandRow } from "./CommandRow";

export function SosContactsSetting({ device: { id: deviceId, role, sosContacts } }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const command = useLatestCommand(deviceId, "setSosContacts");
  const { data: commands, isFetched } = useCommands(deviceId);
  // sosContacts holds the requested numbers. Only their command says whether the tracker has them.
  const isStateUnknown = isFetched && !commands && sosContacts.length > 0;
  const update = useDeviceUpdate(deviceId);
  const canEdit = hasRole(role, "manager");
  return (
    <CommandRow
      icon="call-outline"
      title={t("devices.sosContacts.title")}
      value={sosContacts.length === 0 ? t("devices.sosContacts.none") : undefined}
      description={sosContacts.map(formatPhoneNumber).join("\n")}
      onPress={canEdit ? () => navigation.navigate("SosContacts", { deviceId }) : undefined}
      command={command}
      change={t("devices.sosContacts.change")}
      retryState={update}
      onRetry={canEdit ? () => update.mutate({ sosContacts }) : undefined}
      warning={isStateUnknown ? t("devices.sosContacts.stateUnknown") : undefined}
    />
  );
}

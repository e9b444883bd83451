import type { ScreenProps } from "@/lib/navigation";
import { formatPhoneNumber } from "@/lib/phoneNumber";
import { Notice, Text, useSchemaForm } from "@/ui";
import { MAX_SOS_CONTACTS, type Device } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DeviceGuard } from "./components/DeviceGuard";
import { EditorLayout } from "./components/EditorLayout";
import { SosContactField } from "./components/SosContactField";
import { sosContactsFormSchema } from "./formSchemas";
import { useDeviceUpdate } from "./hooks";

export function SosContactsScreen({ route }: ScreenProps<"SosContacts">): ReactNode {
  return (
    <DeviceGuard deviceId={route.params.deviceId}>{(device) => <SosContactsEditor device={device} />}</DeviceGuard>
  );
}

function SosContactsEditor({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const sosContacts = Array.from({ length: MAX_SOS_CONTACTS }, (_, index) =>
    formatPhoneNumber(device.sosContacts[index] ?? ""),
  );
  const form = useSchemaForm(sosContactsFormSchema, { sosContacts });
  const { isDirty } = useFormState({ control: form.control });
  const update = useDeviceUpdate(device.id);
  return (
    <EditorLayout
      title={t("devices.sosContacts.title")}
      overline={device.name}
      isDirty={isDirty}
      submission={update}
      onSubmit={() => void form.handleSubmit((values) => update.mutate(values))()}
    >
      <Text color="secondaryText">{t("devices.sosContacts.message")}</Text>
      {!device.voicePlan && <Notice tone="warning" message={t("devices.sosContacts.noVoicePlan")} />}
      {sosContacts.map((_, index) => (
        <SosContactField key={index} form={form} index={index} />
      ))}
    </EditorLayout>
  );
}

import type { ScreenProps } from "@/lib/navigation";
import { formatPhoneNumber } from "@/lib/phoneNumber";
import { useSchemaForm } from "@/ui";
import type { Device } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { FormProvider, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DeviceGuard } from "./components/DeviceGuard";
import { EditorLayout } from "./components/EditorLayout";
import { PhotoField } from "./components/PhotoField";
import { ProfileFields } from "./components/ProfileFields";
import { profileFormSchema } from "./formSchemas";
import { useProfileUpdate, type PhotoChange } from "./hooks";

export function EditDeviceScreen({ route }: ScreenProps<"EditDevice">): ReactNode {
  return <DeviceGuard deviceId={route.params.deviceId}>{(device) => <ProfileEditor device={device} />}</DeviceGuard>;
}

function ProfileEditor({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { name, simNumber, voicePlan } = device;
  const form = useSchemaForm(profileFormSchema, { name, simNumber: formatPhoneNumber(simNumber), voicePlan });
  const { isDirty } = useFormState({ control: form.control });
  const [photo, setPhoto] = useState<PhotoChange>();
  const update = useProfileUpdate();
  return (
    <EditorLayout
      title={t("devices.form.editTitle")}
      overline={name}
      isDirty={isDirty || photo !== undefined}
      submission={update}
      onSubmit={() => void form.handleSubmit((profile) => update.mutate({ device, profile, photo }))()}
    >
      <FormProvider {...form}>
        <PhotoField savedPhotoUrl={device.photoUrl} photo={photo} onChange={setPhoto} />
        <ProfileFields />
      </FormProvider>
    </EditorLayout>
  );
}

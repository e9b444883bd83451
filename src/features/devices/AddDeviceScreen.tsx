import { getErrorText } from "@/i18n/errorText";
import type { ScreenProps } from "@/lib/navigation";
import { hasErrorCode } from "@/lib/RequestError";
import { useIsOffline } from "@/stores/connectionStore";
import { useDevice, useDeviceStore } from "@/stores/deviceStore";
import { Button, DiscardGuard, ErrorNotice, FormField, Notice, Screen, useSchemaForm } from "@/ui";
import { useState, type ReactNode } from "react";
import { FormProvider, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ImeiHelp } from "./components/ImeiHelp";
import { PhotoField } from "./components/PhotoField";
import { ProfileFields } from "./components/ProfileFields";
import { claimFormSchema } from "./formSchemas";
import { useDeviceClaim, useProfileUpdate, type PhotoChange } from "./hooks";
import { useCompletionNavigation } from "./useCompletionNavigation";

function isImeiError(error: unknown): boolean {
  return hasErrorCode(error, "TRACKER_NOT_FOUND", "TRACKER_ALREADY_CLAIMED");
}

export function AddDeviceScreen({ navigation }: ScreenProps<"AddDevice">): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useSchemaForm(claimFormSchema, { imei: "", name: "", simNumber: "", voicePlan: false });
  const { isDirty } = useFormState({ control: form.control });
  const [photo, setPhoto] = useState<PhotoChange>();
  // The server answers a repeated claim with the existing device. That suits Retry, but must not overwrite these.
  const [existingDevices] = useState(() => Object.values(useDeviceStore.getState().devicesById));
  const claim = useDeviceClaim();
  const update = useProfileUpdate();
  const claimedDevice = useDevice(claim.data?.id);
  const hasUnsavedPhoto = update.isError && photo !== undefined;

  const openDetails = (): void => claimedDevice && navigation.replace("DeviceDetails", { deviceId: claimedDevice.id });
  useCompletionNavigation(update.isSuccess, openDetails);

  const showImeiError = (message: string): void => form.setError("imei", { message }, { shouldFocus: true });
  const submitForm = (): void =>
    void form.handleSubmit(({ imei, ...profile }) => {
      const duplicate = existingDevices.find((device) => device.imei === imei);
      if (duplicate) return showImeiError(t("devices.form.alreadyAdded", { name: duplicate.name }));
      if (claimedDevice) return update.mutate({ device: claimedDevice, profile, photo });
      claim.mutate(
        { imei, ...profile },
        {
          onSuccess: (device) => update.mutate({ device, profile, photo }),
          onError: (error) => isImeiError(error) && showImeiError(getErrorText(error)),
        },
      );
    })();

  const footer = (
    <>
      {hasUnsavedPhoto && <Notice message={t("devices.photo.notUploaded")} />}
      <ErrorNotice error={isImeiError(claim.error) ? null : (claim.error ?? update.error)} onRetry={submitForm} />
      <Button
        label={t(claimedDevice ? "common.save" : "devices.form.addTitle")}
        isLoading={claim.isPending || update.isPending}
        isDisabled={isOffline}
        onPress={submitForm}
      />
      {hasUnsavedPhoto && <Button variant="link" size="small" label={t("devices.photo.skip")} onPress={openDetails} />}
    </>
  );

  return (
    <Screen title={t("devices.form.addTitle")} footer={footer}>
      <FormProvider {...form}>
        <PhotoField photo={photo} onChange={setPhoto} />
        <View>
          <FormField
            control={form.control}
            name="imei"
            label={t("devices.form.imei")}
            placeholder={t("devices.form.imeiPlaceholder")}
            inputMode="numeric"
            autoComplete="off"
            readOnly={claimedDevice !== undefined}
          />
          <ImeiHelp />
        </View>
        <ProfileFields />
      </FormProvider>
      <DiscardGuard hasUnsavedChanges={(isDirty || photo !== undefined) && !update.isSuccess} />
    </Screen>
  );
}

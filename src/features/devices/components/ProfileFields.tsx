import { parseSimNumber } from "@/lib/phoneNumber";
import { FormField, RowGroup, SwitchRow } from "@/ui";
import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { DeviceProfile } from "../formSchemas";
import { PhoneNumberField } from "./PhoneNumberField";

/** The fields that Add Device and Edit Device share. Requires the FormProvider of a form with a DeviceProfile. */
export function ProfileFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<DeviceProfile>();
  const { value: hasVoicePlan, onChange: setVoicePlan } = useController({ control, name: "voicePlan" }).field;
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t("devices.form.name")}
        placeholder={t("devices.form.namePlaceholder")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("simNumber")}
      />
      <PhoneNumberField
        control={control}
        name="simNumber"
        label={t("devices.form.simNumber")}
        hint={t("devices.form.simNumberHint")}
        parseNumber={parseSimNumber}
      />
      <RowGroup>
        <SwitchRow
          title={t("devices.form.voicePlan")}
          description={t("devices.form.voicePlanHint")}
          isOn={hasVoicePlan}
          onChange={setVoicePlan}
        />
      </RowGroup>
    </>
  );
}

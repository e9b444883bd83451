import { formatPhoneNumber, parsePhoneNumber } from "@/lib/phoneNumber";
import type { ContactSelection } from "@/services/contactPicker";
import { usePlatformServices } from "@/services/PlatformServices";
import { IconButton, Row, RowGroup, Sheet } from "@/ui";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { SosContactsForm } from "../formSchemas";
import { PhoneNumberField } from "./PhoneNumberField";

interface SosContactFieldProps {
  form: UseFormReturn<SosContactsForm, unknown, SosContactsForm>;
  index: number;
}

/** A contact that is merged from several accounts repeats a number in different formats. */
function getDistinctNumbers(texts: string[]): string[] {
  return [
    ...new Set(
      texts.map((text) => {
        const number = parsePhoneNumber(text);
        return number ? formatPhoneNumber(number) : text;
      }),
    ),
  ];
}

/** One SOS number, typed or picked from the phone's contacts. */
export function SosContactField({ form, index }: SosContactFieldProps): ReactNode {
  const { t } = useTranslation();
  const { pickContact } = usePlatformServices();
  const [candidateNumbers, setCandidateNumbers] = useState<string[]>([]);
  const name = `sosContacts.${index}` as const;
  const position = String(index + 1);

  const showError = (reason: "denied" | "noNumber" | "unreadable"): void =>
    form.setError(name, { message: t(`devices.sosContacts.${reason}`) });
  const selectNumber = (number: string): void => {
    form.setValue(name, number, { shouldDirty: true, shouldValidate: true });
    setCandidateNumbers([]);
  };
  const handleSelection = (selection: ContactSelection): void => {
    if (selection.status === "denied") showError("denied");
    if (selection.status !== "selected") return;
    const numbers = getDistinctNumbers(selection.phoneNumbers);
    if (numbers.length > 1) setCandidateNumbers(numbers);
    else if (numbers[0]) selectNumber(numbers[0]);
    else showError("noNumber");
  };
  const picker = useMutation({
    mutationFn: pickContact,
    onSuccess: handleSelection,
    onError: () => showError("unreadable"),
  });

  return (
    <>
      <PhoneNumberField
        control={form.control}
        name={name}
        label={t("devices.sosContacts.field", { position })}
        placeholder={t("devices.sosContacts.placeholder")}
        parseNumber={parsePhoneNumber}
        onChange={() => form.clearErrors(name)}
        trailing={
          <IconButton
            variant="plain"
            icon="person-add-outline"
            accessibilityLabel={t("devices.sosContacts.pick", { position })}
            isDisabled={picker.isPending}
            onPress={() => picker.mutate()}
          />
        }
      />
      <Sheet
        isOpen={candidateNumbers.length > 0}
        title={t("devices.sosContacts.chooseNumber")}
        onClose={() => setCandidateNumbers([])}
      >
        <RowGroup>
          {candidateNumbers.map((number) => (
            <Row key={number} icon="call-outline" title={number} onPress={() => selectNumber(number)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

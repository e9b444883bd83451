import { formatPhoneNumber } from "@/lib/phoneNumber";
import { FormField, type FormFieldProps } from "@/ui";
import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

interface PhoneNumberFieldProps<Values extends FieldValues, Output> extends FormFieldProps<Values, Output> {
  parseNumber: (text: string) => string | null;
}

/** Shows the international number that will be saved, unless the field already reads the same. */
export function PhoneNumberField<Values extends FieldValues, Output>({
  parseNumber,
  hint,
  ...props
}: PhoneNumberFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const text: string = useWatch({ control: props.control, name: props.name });
  const parsedNumber = parseNumber(text);
  const number = parsedNumber && formatPhoneNumber(parsedNumber);
  return (
    <FormField
      {...props}
      inputMode="tel"
      autoComplete="off"
      hint={number && number !== text ? t("devices.form.numberPreview", { number }) : hint}
    />
  );
}

import { EMAIL_INPUT_PROPS, FormField } from "@/ui";
import type { Credentials } from "@hereabouts/contract";
import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoCorrect: false,
  enterKeyHint: "go",
} as const;

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials, unknown, Credentials>;
  isNewPassword?: boolean;
  onSubmit: () => void;
}

export function CredentialFields({ form, isNewPassword, onSubmit }: CredentialFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t("auth.email")}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t("auth.password")}
        hint={isNewPassword ? t("auth.passwordHint") : undefined}
        autoComplete={isNewPassword ? "new-password" : "current-password"}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

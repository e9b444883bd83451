import type { ScreenProps } from "@/lib/navigation";
import { FormField, Text, useSchemaForm } from "@/ui";
import { passwordResetSchema } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AuthLayout } from "./components/AuthLayout";
import { PASSWORD_INPUT_PROPS } from "./components/CredentialFields";
import { usePasswordReset } from "./hooks";

export function ResetPasswordScreen({ navigation, route }: ScreenProps<"ResetPassword">): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useSchemaForm(passwordResetSchema, { email, code: "", password: "" });
  const passwordReset = usePasswordReset();
  const submitForm = (): void => void form.handleSubmit((values) => passwordReset.mutate(values))();
  const link = { label: t("auth.reset.resend"), onPress: navigation.goBack };
  return (
    <AuthLayout formName="reset" submission={passwordReset} onSubmit={submitForm} link={link}>
      <Text color="secondaryText">{t("auth.reset.message", { email })}</Text>
      <FormField
        control={form.control}
        name="code"
        label={t("auth.reset.code")}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t("auth.reset.password")}
        hint={t("auth.passwordHint")}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
    </AuthLayout>
  );
}

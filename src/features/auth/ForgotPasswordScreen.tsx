import type { ScreenProps } from "@/lib/navigation";
import { EMAIL_INPUT_PROPS, FormField, Text, useSchemaForm } from "@/ui";
import { resetCodeRequestSchema } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AuthLayout } from "./components/AuthLayout";
import { useResetCodeRequest } from "./hooks";

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<"ForgotPassword">): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(resetCodeRequestSchema, route.params);
  const codeRequest = useResetCodeRequest();
  const submitForm = (): void =>
    void form.handleSubmit(({ email }) =>
      codeRequest.mutate(email, { onSuccess: () => navigation.navigate("ResetPassword", { email }) }),
    )();
  const link = { label: t("auth.forgot.signIn"), onPress: navigation.goBack };
  return (
    <AuthLayout formName="forgot" submission={codeRequest} onSubmit={submitForm} link={link}>
      <Text color="secondaryText">{t("auth.forgot.message")}</Text>
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t("auth.email")}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </AuthLayout>
  );
}

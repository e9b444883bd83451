import type { ScreenProps } from "@/lib/navigation";
import { useSchemaForm } from "@/ui";
import { registrationSchema } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AuthLayout } from "./components/AuthLayout";
import { CredentialFields } from "./components/CredentialFields";
import { useRegistration } from "./hooks";

export function RegisterScreen({ navigation }: ScreenProps<"Register">): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(registrationSchema, { email: "", password: "" });
  const registration = useRegistration();
  const submitForm = (): void => void form.handleSubmit((credentials) => registration.mutate(credentials))();
  const link = { label: t("auth.register.signIn"), onPress: navigation.goBack };
  return (
    <AuthLayout formName="register" submission={registration} onSubmit={submitForm} link={link}>
      <CredentialFields form={form} isNewPassword onSubmit={submitForm} />
    </AuthLayout>
  );
}

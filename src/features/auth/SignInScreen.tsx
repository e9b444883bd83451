import type { ScreenProps } from "@/lib/navigation";
import { Button, Inline, useSchemaForm } from "@/ui";
import { credentialsSchema } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AuthLayout } from "./components/AuthLayout";
import { CredentialFields } from "./components/CredentialFields";
import { useSignIn } from "./hooks";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(credentialsSchema, { email: "", password: "" });
  const signIn = useSignIn();
  const submitForm = (): void => void form.handleSubmit((credentials) => signIn.mutate(credentials))();
  const link = { label: t("auth.signIn.register"), onPress: (): void => navigation.navigate("Register") };
  return (
    <AuthLayout formName="signIn" submission={signIn} onSubmit={submitForm} link={link}>
      <CredentialFields form={form} onSubmit={submitForm} />
      <Inline>
        <Button
          variant="link"
          size="small"
          label={t("auth.signIn.forgotPassword")}
          onPress={() => navigation.navigate("ForgotPassword", { email: form.getValues("email") })}
        />
      </Inline>
    </AuthLayout>
  );
}

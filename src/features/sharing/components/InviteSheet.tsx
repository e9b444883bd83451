import { useIsOffline } from "@/stores/connectionStore";
import { Button, EMAIL_INPUT_PROPS, ErrorNotice, FormField, Sheet, useSchemaForm } from "@/ui";
import { inviteCreationSchema, type Invite, type Member } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useInviteCreation } from "../hooks";
import { InviteDetails } from "./InviteDetails";
import { RoleOptions } from "./RoleOptions";

interface InviteSheetProps {
  deviceId: string;
  members: Member[];
  isOpen: boolean;
  /** The invite to show. Without one, the sheet shows the form that creates it. */
  invite: Invite | undefined;
  onCreate: (invite: Invite) => void;
  onClose: () => void;
}

/** The form's state is outside the Sheet, so that closing the sheet keeps what was typed. */
export function InviteSheet({ deviceId, members, invite, onCreate, ...sheetProps }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useSchemaForm(inviteCreationSchema, { email: "", role: "viewer" as const });
  const { value: role, onChange: setRole } = useController({ control: form.control, name: "role" }).field;
  const creation = useInviteCreation(deviceId);

  const handleCreation = (createdInvite: Invite): void => {
    onCreate(createdInvite);
    form.reset(undefined, { keepFieldsRef: true });
  };
  const submitForm = (): void =>
    void form.handleSubmit((values) => {
      if (members.some(({ email }) => email === values.email)) {
        return form.setError("email", { message: t("sharing.invites.alreadyMember") });
      }
      creation.mutate(values, { onSuccess: handleCreation });
    })();

  if (invite) {
    return (
      <Sheet {...sheetProps} title={t("sharing.invites.codeTitle")}>
        <InviteDetails invite={invite} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} title={t("sharing.invites.formTitle")}>
      <FormField
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        control={form.control}
        name="email"
        label={t("sharing.invites.email")}
        hint={t("sharing.invites.emailHint")}
      />
      <RoleOptions selectedRole={role} onSelect={setRole} />
      <ErrorNotice error={creation.error} onRetry={submitForm} />
      <Button
        label={t("sharing.invites.create")}
        isLoading={creation.isPending}
        isDisabled={isOffline}
        onPress={submitForm}
      />
    </Sheet>
  );
}

import { useIsOffline } from "@/stores/connectionStore";
import { Confirmation, ErrorNotice, Row, RowGroup, Sheet, Text } from "@/ui";
import type { Member } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMemberRevocation, useRoleUpdate } from "../hooks";
import { RoleOptions } from "./RoleOptions";

/** Lets the owner change a member's role or revoke their access. */
export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const update = useRoleUpdate(member);
  const revocation = useMemberRevocation(member);
  const closeSheet = (): void => {
    // Closing during a request would hide its failure.
    if (!update.isPending && !revocation.isPending) onClose();
  };

  if (isConfirming) {
    return (
      <Sheet isOpen title={t("sharing.members.revokeTitle")} onClose={closeSheet}>
        <Confirmation
          message={t("sharing.members.revokeMessage", { email: member.email })}
          confirmLabel={t("sharing.members.revoke")}
          error={revocation.error}
          isLoading={revocation.isPending}
          isDisabled={isOffline}
          onConfirm={() => revocation.mutate()}
          onCancel={closeSheet}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={t("sharing.members.manage")} onClose={closeSheet}>
      <Text color="secondaryText">{member.email}</Text>
      <RoleOptions
        selectedRole={update.isPending ? update.variables : member.role}
        isDisabled={isOffline || update.isPending}
        onSelect={update.mutate}
      />
      {update.isError && <ErrorNotice error={update.error} onRetry={() => update.mutate(update.variables)} />}
      <RowGroup>
        <Row
          isDestructive
          icon="person-remove-outline"
          title={t("sharing.members.revoke")}
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
    </Sheet>
  );
}

import { useIsOffline } from "@/stores/connectionStore";
import { useSessionStore } from "@/stores/sessionStore";
import { Avatar, Badge, Inline, Row } from "@/ui";
import type { Member } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MemberSheet } from "./MemberSheet";

export function MemberRow({ member, isEditable }: { member: Member; isEditable: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isCurrentUser = useSessionStore((state) => state.user?.id === member.userId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        leading={<Avatar name={member.email} />}
        title={member.email}
        isDisabled={isOffline}
        onPress={isEditable ? () => setIsOpen(true) : undefined}
      >
        <Inline>
          <Badge label={t(`devices.roles.${member.role}`)} />
          {isCurrentUser && <Badge tone="success" label={t("sharing.members.you")} />}
        </Inline>
      </Row>
      {isOpen && <MemberSheet member={member} onClose={() => setIsOpen(false)} />}
    </>
  );
}

import { DeviceGuard } from "@/features/devices/components/DeviceGuard";
import type { ScreenProps } from "@/lib/navigation";
import { useIsOffline } from "@/stores/connectionStore";
import { Button, EmptyState, ErrorNotice, Inline, Notice, Row, RowGroup, Screen, Skeleton, Text } from "@/ui";
import type { Device } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { InviteBadges } from "./components/InviteDetails";
import { InviteSheet } from "./components/InviteSheet";
import { MemberRow } from "./components/MemberRow";
import { useSharing } from "./hooks";

export function SharingScreen({ route }: ScreenProps<"Sharing">): ReactNode {
  return <DeviceGuard deviceId={route.params.deviceId}>{(device) => <DeviceSharing device={device} />}</DeviceGuard>;
}

function DeviceSharing({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error, isPending, refetch } = useSharing(device);
  const { members = [], invites = [] } = data ?? {};
  const isOwner = device.role === "owner";
  /** A null code selects the form. The sheet of an invite closes when that invite is used or revoked. */
  const [selection, setSelection] = useState<{ code: string | null }>();
  const selectedInvite = invites.find(({ code }) => code === selection?.code);

  if (isOffline && !data) {
    return (
      <Screen title={t("sharing.title")} overline={device.name}>
        <EmptyState
          icon="cloud-offline-outline"
          title={t("sharing.offline.title")}
          message={t("sharing.offline.message")}
        />
      </Screen>
    );
  }
  const footer = isOwner ? (
    <Button
      icon="person-add-outline"
      label={t("sharing.invites.action")}
      isDisabled={isOffline || !data}
      onPress={() => setSelection({ code: null })}
    />
  ) : (
    <Notice message={t("sharing.ownerOnly")} />
  );
  return (
    <Screen title={t("sharing.title")} overline={device.name} footer={footer}>
      <Text color="secondaryText">{t("sharing.message")}</Text>
      {isPending && <Skeleton />}
      {!isOffline && <ErrorNotice error={error} onRetry={() => void refetch()} />}
      {members.length > 0 && (
        <RowGroup label={t("sharing.members.title")}>
          {members.map((member) => (
            <MemberRow key={member.userId} member={member} isEditable={isOwner && member.role !== "owner"} />
          ))}
        </RowGroup>
      )}
      {invites.length > 0 && (
        <RowGroup label={t("sharing.invites.title")}>
          {invites.map((invite) => (
            <Row key={invite.code} icon="qr-code-outline" title={invite.email} onPress={() => setSelection(invite)}>
              <Inline>
                <InviteBadges invite={invite} />
              </Inline>
            </Row>
          ))}
        </RowGroup>
      )}
      <InviteSheet
        deviceId={device.id}
        members={members}
        isOpen={selection?.code === null || selectedInvite !== undefined}
        invite={selectedInvite}
        onCreate={setSelection}
        onClose={() => setSelection(undefined)}
      />
    </Screen>
  );
}

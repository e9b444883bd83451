import { formatDayAndTime } from "@/i18n/format";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { usePlatformServices } from "@/services/PlatformServices";
import { useIsOffline } from "@/stores/connectionStore";
import { spacing } from "@/theme";
import { Badge, Button, Confirmation, ErrorNotice, Inline, Text, useAnnouncement } from "@/ui";
import type { Invite } from "@hereabouts/contract";
import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type Svg from "react-native-svg";
import { useInviteRevocation } from "../hooks";
import { InviteImage } from "./InviteImage";

export function InviteBadges({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const time = formatDayAndTime(invite.expiresAt, useTodayStartMs());
  return (
    <>
      <Badge label={t(`devices.roles.${invite.role}`)} />
      <Badge tone="warning" label={t("sharing.invites.expiry", { time })} />
    </>
  );
}

/** The sheet content of an open invite: its image, Copy, Share and Revoke. */
export function InviteDetails({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const { shareImage } = usePlatformServices();
  const isOffline = useIsOffline();
  const imageRef = useRef<Svg>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const revocation = useInviteRevocation(invite);
  const copying = useMutation({ mutationFn: () => setStringAsync(invite.code) });
  const sharing = useMutation({ mutationFn: shareImage });
  const copyInviteCode = (): void => copying.mutate();
  const shareInvite = (): void =>
    imageRef.current?.toDataURL((pngBase64) => sharing.mutate({ pngBase64, title: t("sharing.invites.imageTitle") }));
  useAnnouncement(copying.data ? t("sharing.invites.copied") : undefined);

  if (isConfirming) {
    return (
      <Confirmation
        message={t("sharing.invites.revokeMessage", { email: invite.email })}
        confirmLabel={t("sharing.invites.revoke")}
        error={revocation.error}
        isLoading={revocation.isPending}
        isDisabled={isOffline}
        onConfirm={() => revocation.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <>
      <InviteImage ref={imageRef} code={invite.code} />
      <Inline style={styles.badges}>
        <InviteBadges invite={invite} />
      </Inline>
      <Text color="secondaryText" isCentered>
        {t("sharing.invites.conditions", { email: invite.email })}
      </Text>
      <ErrorNotice error={copying.error} onRetry={copyInviteCode} />
      <ErrorNotice error={sharing.error} onRetry={shareInvite} />
      <View style={styles.actions}>
        <Inline>
          <Button
            variant="secondary"
            icon={copying.data ? "checkmark" : "copy-outline"}
            label={t(copying.data ? "sharing.invites.copied" : "sharing.invites.copy")}
            onPress={copyInviteCode}
            style={styles.button}
          />
          <Button icon="share-outline" label={t("sharing.invites.share")} onPress={shareInvite} style={styles.button} />
        </Inline>
        <Button
          variant="link"
          size="small"
          label={t("sharing.invites.revoke")}
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { justifyContent: "center" },
  actions: { gap: spacing.sm },
  button: { flexGrow: 1, minWidth: "45%" },
});

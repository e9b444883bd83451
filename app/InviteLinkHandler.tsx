import { parseInviteLink } from "@/lib/inviteLink";
import { runInBackground } from "@/lib/runInBackground";
import { useIsSignedIn } from "@/stores/sessionStore";
import { useNavigation } from "@react-navigation/native";
import * as Linking from "expo-linking";
import { useEffect, useRef, useState } from "react";

/** Opens Join Share for an invite link. A link that arrives before sign-in opens after it. */
export function InviteLinkHandler(): null {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const [invite, setInvite] = useState<{ code: string } | null>(null);
  const openedInviteRef = useRef(invite);

  useEffect(() => {
    const handleUrl = (url: string | null): void => {
      const code = parseInviteLink(url ?? "");
      if (code) setInvite({ code });
    };
    runInBackground("Reading the initial URL", Linking.getInitialURL().then(handleUrl));
    const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isSignedIn || !invite || invite === openedInviteRef.current) return;
    openedInviteRef.current = invite;
    navigation.navigate("JoinShare", invite);
  }, [invite, isSignedIn, navigation]);

  return null;
}

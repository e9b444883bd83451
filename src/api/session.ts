import type { TokenStorage } from "@/services/tokenStorage";
import { useSessionStore } from "@/stores/sessionStore";
import type { AuthResponse } from "@hereabouts/contract";
import { addPendingLogout, resumePendingLogouts, startLogout } from "./pendingLogouts";
import { clearSavedData, restoreSavedData } from "./savedData";

const SESSION_TOKEN_KEY = "sessionToken";

/** Restores the stored session and its saved data without waiting for the network. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const signedOutTokens = await resumePendingLogouts(tokenStorage);
  const token = await tokenStorage.getItem(SESSION_TOKEN_KEY);
  if (token === null || signedOutTokens.includes(token)) return discardSession(tokenStorage);
  await restoreSavedData();
  useSessionStore.setState({ token });
}

export async function startSession(tokenStorage: TokenStorage, { token, user }: AuthResponse): Promise<void> {
  await clearSavedData();
  await tokenStorage.setItem(SESSION_TOKEN_KEY, token);
  useSessionStore.setState({ token, user });
}

/** Removes the session and its data from this phone. For a session that the server has already ended. */
export async function discardSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState({ token: null, user: null });
  await Promise.all([clearSavedData(), tokenStorage.removeItem(SESSION_TOKEN_KEY)]);
}

/** Signs out at once, also without a network, and ends the session on the server as soon as it is reachable. */
export async function endSession(tokenStorage: TokenStorage): Promise<void> {
  const { token } = useSessionStore.getState();
  if (token === null) return;
  await addPendingLogout(tokenStorage, token);
  await discardSession(tokenStorage);
  startLogout(tokenStorage, token);
}

import { hasErrorCode } from "@/lib/RequestError";
import { runInBackground } from "@/lib/runInBackground";
import type { TokenStorage } from "@/services/tokenStorage";
import { useSessionStore } from "@/stores/sessionStore";
import { SECOND_MS, type AuthResponse } from "@hereabouts/contract";
import { sendRequestWithToken } from "./httpClient";
import { clearSavedData, restoreSavedData } from "./savedData";

export const SESSION_TOKEN_KEY = "sessionToken";
/** The token of a session that has been signed out on this phone, but not yet on the server. */
const PENDING_LOGOUT_TOKEN_KEY = "pendingLogoutToken";
const LOGOUT_RETRY_DELAY_MS = 10 * SECOND_MS;

/** Retries until the server has ended the session, because the phone receives its pushes until then. */
async function sendLogout(tokenStorage: TokenStorage, token: string): Promise<void> {
  const hasEnded = await sendRequestWithToken(token, { method: "POST", url: "/auth/logout", data: {} }).then(
    () => true,
    (error: unknown) => hasErrorCode(error, "UNAUTHENTICATED"),
  );
  if (hasEnded) return tokenStorage.removeItem(PENDING_LOGOUT_TOKEN_KEY);
  setTimeout(() => runInBackground("Logout", sendLogout(tokenStorage, token)), LOGOUT_RETRY_DELAY_MS);
}

/** Restores the stored session and its saved data without waiting for the network. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const pendingLogoutToken = await tokenStorage.getItem(PENDING_LOGOUT_TOKEN_KEY);
  if (pendingLogoutToken) runInBackground("Logout", sendLogout(tokenStorage, pendingLogoutToken));
  const token = await tokenStorage.getItem(SESSION_TOKEN_KEY);
  if (token === null || token === pendingLogoutToken) return discardSession(tokenStorage);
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
  await tokenStorage.setItem(PENDING_LOGOUT_TOKEN_KEY, token);
  await discardSession(tokenStorage);
  runInBackground("Logout", sendLogout(tokenStorage, token));
}

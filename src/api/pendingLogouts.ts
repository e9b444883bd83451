import { hasErrorCode } from "@/lib/RequestError";
import { runInBackground } from "@/lib/runInBackground";
import type { TokenStorage } from "@/services/tokenStorage";
import { SECOND_MS } from "@hereabouts/contract";
import { sendRequestWithToken } from "./httpClient";

/** The space-separated tokens of the sessions that have been signed out on this phone, but not yet on the server. */
const PENDING_LOGOUTS_KEY = "pendingLogoutTokens";
const LOGOUT_RETRY_DELAY_MS = 10 * SECOND_MS;

let pendingTokens: string[] = [];

function savePendingTokens(tokenStorage: TokenStorage, tokens: string[]): Promise<void> {
  pendingTokens = tokens;
  if (tokens.length === 0) return tokenStorage.removeItem(PENDING_LOGOUTS_KEY);
  return tokenStorage.setItem(PENDING_LOGOUTS_KEY, tokens.join(" "));
}

/** Retries until the server has ended the session, because the phone receives its pushes until then. */
async function sendLogout(tokenStorage: TokenStorage, token: string): Promise<void> {
  const hasEnded = await sendRequestWithToken(token, { method: "POST", url: "/auth/logout", data: {} }).then(
    () => true,
    (error: unknown) => hasErrorCode(error, "UNAUTHENTICATED"),
  );
  const otherTokens = pendingTokens.filter((pendingToken) => pendingToken !== token);
  if (hasEnded) return savePendingTokens(tokenStorage, otherTokens);
  setTimeout(() => startLogout(tokenStorage, token), LOGOUT_RETRY_DELAY_MS);
}

export function startLogout(tokenStorage: TokenStorage, token: string): void {
  runInBackground("Logout", sendLogout(tokenStorage, token));
}

export function addPendingLogout(tokenStorage: TokenStorage, token: string): Promise<void> {
  return savePendingTokens(tokenStorage, [...pendingTokens, token]);
}

/** Starts the logouts that an earlier run of the app did not complete, and returns their tokens. */
export async function resumePendingLogouts(tokenStorage: TokenStorage): Promise<string[]> {
  pendingTokens = (await tokenStorage.getItem(PENDING_LOGOUTS_KEY))?.split(" ") ?? [];
  pendingTokens.forEach((token) => startLogout(tokenStorage, token));
  return pendingTokens;
}

import { sendRequest } from "@/api/httpClient";
import type { AuthResponse, Credentials, PasswordReset } from "@hereabouts/contract";

export function registerAccount(credentials: Credentials): Promise<AuthResponse> {
  return sendRequest("POST", "/auth/register", { data: credentials });
}

export function createSession(credentials: Credentials): Promise<AuthResponse> {
  return sendRequest("POST", "/auth/login", { data: credentials });
}

export function requestResetCode(email: string): Promise<void> {
  return sendRequest("POST", "/auth/forgot", { data: { email } });
}

export function resetPassword(reset: PasswordReset): Promise<void> {
  return sendRequest("POST", "/auth/reset", { data: reset });
}

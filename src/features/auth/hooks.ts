import { startSession } from "@/api/session";
import { hasErrorCode } from "@/lib/RequestError";
import { usePlatformServices } from "@/services/PlatformServices";
import type { AuthResponse, Credentials, PasswordReset } from "@hereabouts/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { createSession, registerAccount, requestResetCode, resetPassword } from "./api";

function useSessionMutation<Input>(
  authenticate: (input: Input) => Promise<AuthResponse>,
): UseMutationResult<void, Error, Input> {
  const { tokenStorage } = usePlatformServices();
  return useMutation({ mutationFn: async (input: Input) => startSession(tokenStorage, await authenticate(input)) });
}

async function resetPasswordAndSignIn({ code, ...credentials }: PasswordReset): Promise<AuthResponse> {
  try {
    await resetPassword({ code, ...credentials });
  } catch (error) {
    if (!hasErrorCode(error, "RESET_CODE_INVALID")) throw error;
    // An earlier attempt whose response was lost has used the code and set the password.
    return createSession(credentials).catch(() => {
      throw error;
    });
  }
  return createSession(credentials);
}

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  return useSessionMutation(createSession);
}

export function useRegistration(): UseMutationResult<void, Error, Credentials> {
  return useSessionMutation(registerAccount);
}

export function useResetCodeRequest(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: requestResetCode });
}

export function usePasswordReset(): UseMutationResult<void, Error, PasswordReset> {
  return useSessionMutation(resetPasswordAndSignIn);
}

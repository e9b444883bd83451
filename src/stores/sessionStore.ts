import type { User } from "@hereabouts/contract";
import { create } from "zustand";

interface SessionState {
  token: string | null;
  /** null until it has been loaded from storage or the server. */
  user: User | null;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, user: null }));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null);
}

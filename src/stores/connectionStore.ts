import { create } from "zustand";

interface ConnectionState {
  /** The error of the last device list request, or null if it succeeded. */
  syncError: Error | null;
}

export const useConnectionStore = create<ConnectionState>(() => ({ syncError: null }));

/** True while the phone has no network or the server is unreachable. Edits are disabled in that state. */
export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.syncError !== null);
}

import type { PushData, PushToken } from "@hereabouts/contract";

/** "undetermined" means that requestPermission can show the system dialog. */
export type PushPermission = "granted" | "denied" | "undetermined";

type Unsubscribe = () => void;

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Opens the system settings, where the user can reverse a denied permission. */
  openSettings(): Promise<void>;
  /** Registers this phone with its operating system's push transport. Rejects when there is none. */
  register(): Promise<PushToken>;
  /** Calls `handler` when the transport replaces the token that `register` returned. */
  onTokenChange(handler: () => void): Unsubscribe;
  /** Calls `handler` for each push that arrives while the app is in the foreground. */
  onReceive(handler: (data: PushData) => void): Unsubscribe;
  /** Calls `handler` once for each push that the user taps, including the one that started the app. */
  onOpen(handler: (data: PushData) => void): Unsubscribe;
}

import type { PushData, PushToken } from "@hereabouts/contract";

export interface PushPayload {
  title: string;
  message: string;
  /** "high": time-sensitive, with sound. "normal": with sound. "quiet": without sound. */
  priority: "high" | "normal" | "quiet";
  /** A push replaces the displayed notification that has the same collapseId. */
  collapseId: string;
  data: PushData;
}

/** "invalidToken" is permanent and deletes the token; "failed" is retried. */
export type PushResult = { status: "sent" } | { status: "invalidToken" } | { status: "failed"; reason: string };

export interface PushSender {
  /** Resolves to one result per token, in the order of `tokens`. `signal` aborts when the caller stops waiting. */
  send(tokens: PushToken[], payload: PushPayload, signal?: AbortSignal): Promise<PushResult[]>;
}

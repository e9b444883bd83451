import type { PushToken } from "@hereabouts/contract";
import type { PushPayload, PushResult, PushSender } from "@hereabouts/server/push/pushSender";
import { EventEmitter } from "node:events";

export interface RecordedPush extends PushToken {
  payload: PushPayload;
}

/** Records each successful send and emits it as a "push" event. */
export class FakePushSender extends EventEmitter<{ push: [RecordedPush] }> implements PushSender {
  readonly recordedPushes: RecordedPush[] = [];
  /** Overrides the result for a token. A pending promise simulates a slow token. */
  readonly resultsByToken = new Map<string, PushResult | Promise<PushResult>>();

  send(tokens: PushToken[], payload: PushPayload): Promise<PushResult[]> {
    return Promise.all(tokens.map((token) => this.recordPush({ ...token, payload })));
  }

  private async recordPush(push: RecordedPush): Promise<PushResult> {
    const result = (await this.resultsByToken.get(push.token)) ?? { status: "sent" };
    if (result.status === "sent") {
      this.recordedPushes.push(push);
      this.emit("push", push);
    }
    return result;
  }
}

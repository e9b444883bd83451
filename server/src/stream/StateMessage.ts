import type { StreamEvent } from "@hereabouts/contract";
import { decodeState, type ChangeRecord } from "./changeEncoding";

/** A deviceState event that is serialized once for all recipients, and never if a newer one replaces it. */
export class StateMessage {
  private text?: string;

  constructor(private readonly record: ChangeRecord) {}

  getText(): string {
    const { record } = this;
    return (this.text ??= JSON.stringify({
      type: "deviceState",
      deviceId: record.id,
      state: decodeState(record),
    } satisfies StreamEvent));
  }
}

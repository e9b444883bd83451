import { PUSH_CHANNEL_BY_TYPE, type PushToken } from "@hereabouts/contract";
import { request } from "undici";
import { z } from "zod";
import type { PushPayload, PushResult, PushSender } from "./pushSender";

const relayResponseSchema = z.object({ counts: z.int(), logs: z.array(z.object({ error: z.string() })).nullish() });

/** Excludes BadDeviceToken and SenderId mismatch: a misconfigured relay reports those for every valid token. */
const INVALID_TOKEN_PATTERNS: Record<PushToken["platform"], RegExp> = {
  ios: /Unregistered/,
  android:
    /^(?!fcm service send message error).*(Requested entity was not found|NotRegistered|not a valid FCM registration token)/,
};

const IOS_INTERRUPTION_LEVELS: Record<PushPayload["priority"], string> = {
  high: "time-sensitive",
  normal: "active",
  quiet: "passive",
};

/** Sends through a Gorush relay in sync mode. Each token has its own request, so a slow one delays no other result. */
export class RelayPushSender implements PushSender {
  private readonly pushUrl: string;

  constructor(
    relayUrl: string,
    private readonly iosBundleId: string,
  ) {
    this.pushUrl = relayUrl.replace(/(\/api\/push)?\/?$/, "/api/push");
  }

  send(tokens: PushToken[], payload: PushPayload, signal?: AbortSignal): Promise<PushResult[]> {
    return Promise.all(
      tokens.map((pushToken) =>
        this.postNotification(pushToken, payload, signal).catch((error: NodeJS.ErrnoException): PushResult => ({
          status: "failed",
          // The reason is logged, and an APNs network error quotes a URL that ends with the token.
          reason: `${error.message || error.code}`.replaceAll(pushToken.token, "[token]"),
        })),
      ),
    );
  }

  private async postNotification(
    pushToken: PushToken,
    payload: PushPayload,
    signal?: AbortSignal,
  ): Promise<PushResult> {
    const { statusCode, body } = await request(this.pushUrl, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ notifications: [this.createNotification(pushToken, payload)] }),
      signal,
    });
    const responseText = await body.text();
    if (statusCode !== 200) throw new Error(`The relay returned status ${statusCode}`);
    // Status 200 does not imply success: failures are listed in `logs`, and a disabled platform only lowers `counts`.
    const { counts, logs } = relayResponseSchema.parse(JSON.parse(responseText));
    const failure = logs?.[0];
    if (failure && INVALID_TOKEN_PATTERNS[pushToken.platform].test(failure.error)) return { status: "invalidToken" };
    if (failure) throw new Error(`The relay reported: ${failure.error}`);
    if (counts === 0) throw new Error(`The relay has platform ${pushToken.platform} disabled`);
    return { status: "sent" };
  }

  private createNotification({ token, platform }: PushToken, payload: PushPayload): Record<string, unknown> {
    const { title, message, collapseId, data } = payload;
    const priority = payload.priority === "high" ? "high" : "normal";
    const sound = payload.priority === "quiet" ? undefined : "default";
    // expo-notifications reads a notification's data from the `body` key.
    const commonFields = { tokens: [token], title, message, priority, data: { body: data } };
    if (platform === "ios") {
      return {
        ...commonFields,
        platform: 1,
        topic: this.iosBundleId,
        push_type: "alert",
        sound,
        interruption_level: IOS_INTERRUPTION_LEVELS[payload.priority],
        collapse_id: collapseId,
      };
    }
    const notification = { channel_id: PUSH_CHANNEL_BY_TYPE[data.type], sound, tag: collapseId };
    // In the foreground expo-notifications displays the push, and replaces an earlier one by `data.tag`.
    return { ...commonFields, platform: 2, data: { body: data, tag: collapseId }, android: { priority, notification } };
  }
}

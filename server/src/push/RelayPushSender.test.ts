import { startLocalPushRelay } from "@hereabouts/dev/standIns/localPushRelay";
import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test } from "vitest";
import { createPushPayload } from "./createPushPayload";
import { RelayPushSender } from "./RelayPushSender";

const BUNDLE_ID = "com.example.hereabouts";
const TOKENS = {
  ios: { token: "a1".repeat(32), platform: "ios" },
  android: { token: "b2".repeat(80), platform: "android" },
};
const IDS = { alertId: randomUUID(), deviceId: randomUUID() };

let relay, sender;

beforeEach(async () => {
  relay = await startLocalPushRelay();
  sender = new RelayPushSender(relay.url, BUNDLE_ID);
});
afterEach(() => relay.close());

async function sendToBothPlatforms(type = "sos", signal) {
  const now = new Date();
  const payload = createPushPayload({ type, ...IDS, deviceName: 'Rosa "👵"', eventTime: now }, now);
  const [ios, android] = await sender.send([TOKENS.ios, TOKENS.android], payload, signal);
  return { ios, android };
}

const getNotification = (platform) =>
  relay.recordedPushes.find(({ token }) => token === TOKENS[platform].token).notification;
const matchFailure = (cause) => ({ status: "failed", reason: expect.stringContaining(cause) });
const SENT_RESULTS = { ios: { status: "sent" }, android: { status: "sent" } };

test("an SOS is time-sensitive on iOS and uses the sos channel on Android", async () => {
  expect(await sendToBothPlatforms()).toEqual(SENT_RESULTS);
  const commonFields = {
    title: "SOS",
    message: 'Rosa "👵" pressed the SOS button.',
    priority: "high",
    data: { body: { type: "sos", ...IDS } },
  };
  expect(getNotification("ios")).toEqual({
    ...commonFields,
    platform: 1,
    tokens: [TOKENS.ios.token],
    topic: BUNDLE_ID,
    push_type: "alert",
    sound: "default",
    interruption_level: "time-sensitive",
    collapse_id: IDS.alertId,
  });
  expect(getNotification("android")).toEqual({
    ...commonFields,
    platform: 2,
    tokens: [TOKENS.android.token],
    data: { ...commonFields.data, tag: IDS.alertId },
    android: { priority: "high", notification: { channel_id: "sos", sound: "default", tag: IDS.alertId } },
  });
});

test.each([
  ["fall", "high", "time-sensitive", "default", "sos"],
  ["fenceExit", "high", "time-sensitive", "default", "fence-exit"],
  ["reportTimeout", "high", "time-sensitive", "default", "report-timeout"],
  ["fenceEnter", "normal", "active", "default", "fence-enter"],
  ["lowBattery", "normal", "active", "default", "low-battery"],
  ["acknowledgement", "normal", "passive", undefined, "acknowledgement"],
])("%s has priority %s, level %s, sound %s and channel %s", async (type, priority, level, sound, channelId) => {
  await sendToBothPlatforms(type);
  const ios = getNotification("ios");
  expect([ios.priority, ios.interruption_level, ios.sound]).toEqual([priority, level, sound]);
  expect(getNotification("android").android).toEqual({
    priority,
    notification: { channel_id: channelId, sound, tag: IDS.alertId },
  });
});

test.each([
  ["ios", "Unregistered"],
  ["android", "Requested entity was not found."],
  ["android", "NotRegistered"],
  ["android", "The registration token is not a valid FCM registration token"],
])("the %s error %j inside a 200 invalidates that token alone", async (platform, error) => {
  relay.errorsByToken.set(TOKENS[platform].token, error);
  expect(await sendToBothPlatforms()).toEqual({ ...SENT_RESULTS, [platform]: { status: "invalidToken" } });
});

test.each([
  ["ios", "BadDeviceToken"],
  ["ios", "DeviceTokenNotForTopic"],
  ["ios", "max capacity reached"],
  ["android", "SenderId mismatch"],
  ["android", "fcm service send message error: Requested entity was not found."],
])("the %s error %j inside a 200 is a failure that keeps the token", async (platform, error) => {
  relay.errorsByToken.set(TOKENS[platform].token, error);
  expect(await sendToBothPlatforms()).toEqual({ ...SENT_RESULTS, [platform]: matchFailure(error) });
});

test("a failure reason does not contain the token", async () => {
  relay.errorsByToken.set(TOKENS.ios.token, `Post "/3/device/${TOKENS.ios.token}": i/o timeout`);
  expect((await sendToBothPlatforms()).ios).toEqual(matchFailure('"/3/device/[token]": i/o timeout'));
});

test("a platform that the relay drops without a log entry is a failure", async () => {
  relay.disabledPlatforms.add("ios");
  expect(await sendToBothPlatforms()).toEqual({ ...SENT_RESULTS, ios: matchFailure("platform ios disabled") });
});

test("an error status is a failure", async () => {
  relay.mode = "fail";
  expect(await sendToBothPlatforms()).toEqual({ ios: matchFailure("503"), android: matchFailure("503") });
});

test("a refused connection is a failure", async () => {
  const closedRelay = await startLocalPushRelay();
  sender = new RelayPushSender(closedRelay.url, BUNDLE_ID);
  await closedRelay.close();
  expect((await sendToBothPlatforms()).ios).toEqual(matchFailure("ECONNREFUSED"));
});

test("the signal aborts a hanging request", async () => {
  relay.mode = "hang";
  const controller = new AbortController();
  const results = sendToBothPlatforms("sos", controller.signal);
  await expect.poll(() => relay.requestCount).toBe(2);
  controller.abort(new Error("timeout"));
  expect(await results).toEqual({ ios: matchFailure("timeout"), android: matchFailure("timeout") });
});

test.each(["/", "/api/push"])("the relay URL may end with %s", async (suffix) => {
  sender = new RelayPushSender(relay.url + suffix, BUNDLE_ID);
  expect(await sendToBothPlatforms()).toEqual(SENT_RESULTS);
});

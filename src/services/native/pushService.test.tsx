import { PUSH_CHANNEL_BY_TYPE } from "@hereabouts/contract";
import { waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createPushService } from "./pushService";

jest.mock("expo-notifications", () => {
  // jest-expo mocks the Expo Go module, so loading the package warns that pushes are unavailable.
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const createListenerMock = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    ...jest.requireActual("expo-notifications"),
    addNotificationReceivedListener: createListenerMock(),
    addNotificationResponseReceivedListener: createListenerMock(),
    addPushTokenListener: createListenerMock(),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ status: "granted", granted: true, canAskAgain: true })),
    requestPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const isAndroid = Platform.OS === "android";
const SOS_DATA = {
  type: "sos",
  alertId: "0b0f6a52-6c1e-4d0b-9a53-0d5c4f1e7a01",
  deviceId: "5e7d2c14-3b8a-4f6d-8c21-9a4b6e0f3d02",
};

const createNotification = (data, date = 1) => ({ date, request: { identifier: "collapse-id", content: { data } } });
const getLastArgument = (mock) => mock.mock.lastCall[0];

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

test.each([
  ["iOS before the request", { status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  ["Android 13 before the request", { status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  ["a final refusal", { status: "denied", granted: false, canAskAgain: false }, "denied"],
  ["disabled notifications", { status: "denied", granted: true, canAskAgain: true }, "denied"],
  ["a grant", { status: "granted", granted: true, canAskAgain: true }, "granted"],
])("getPermission interprets the response for %s", async (_name, response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await createPushService().getPermission()).toBe(expectedPermission);
});

test("a blocked SOS channel counts as denied on Android", async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance: Notifications.AndroidImportance.NONE });
  expect(await createPushService().getPermission()).toBe(isAndroid ? "denied" : "granted");
});

test("every channel that the server addresses exists before the permission request", async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementationOnce(() => {
    channelIds = new Set(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id));
  });
  await createPushService().requestPermission();
  expect(channelIds).toEqual(new Set(isAndroid ? Object.values(PUSH_CHANNEL_BY_TYPE) : []));
});

test("register creates the channels and returns the native token", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: "native-token" });
  expect(await createPushService().register()).toEqual({ token: "native-token", platform: Platform.OS });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(isAndroid ? 6 : 0);
});

test("register rejects when the token request fails or stays pending", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("No Firebase instance"));
  await expect(createPushService().register()).rejects.toThrow("No Firebase instance");

  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => {}));
  const assertion = expect(createPushService().register()).rejects.toThrow("No push token within 15000 ms");
  await jest.advanceTimersByTimeAsync(15_000);
  await assertion;
});

test("a token event without a change does not call the handler again", () => {
  const handler = jest.fn();
  createPushService().onTokenChange(handler);
  for (const data of ["first", "first", "second"]) getLastArgument(Notifications.addPushTokenListener)({ data });
  expect(handler).toHaveBeenCalledTimes(2);
});

test.each([
  ["sos", true],
  ["futureType", true],
  ["acknowledgement", false],
])("a foreground %s push is shown, with shouldPlaySound %s", async (type, shouldPlaySound) => {
  createPushService();
  const { handleNotification } = getLastArgument(Notifications.setNotificationHandler);
  expect(await handleNotification(createNotification({ ...SOS_DATA, type }))).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound,
  });
});

test("received and tapped pushes are forwarded, and malformed data is not", () => {
  const [receiveHandler, openHandler] = [jest.fn(), jest.fn()];
  const service = createPushService();
  service.onReceive(receiveHandler);
  service.onOpen(openHandler);
  for (const notification of [null, { type: "sos" }, SOS_DATA].map(createNotification)) {
    getLastArgument(Notifications.addNotificationReceivedListener)(notification);
    getLastArgument(Notifications.addNotificationResponseReceivedListener)({ notification });
  }
  expect(receiveHandler.mock.calls).toEqual([[SOS_DATA]]);
  expect(openHandler.mock.calls).toEqual([[SOS_DATA]]);
});

test("a launch push is cleared and forwarded once, also when the next start delivers it again", async () => {
  const startApp = (date) => {
    const handler = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: createNotification(SOS_DATA, date) });
    createPushService().onOpen(handler);
    return handler;
  };
  const firstHandler = startApp(1);
  await waitFor(() => expect(firstHandler.mock.calls).toEqual([[SOS_DATA]]));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);

  const [redeliveryHandler, repeatPushHandler] = [startApp(1), startApp(2)];
  await waitFor(() => expect(repeatPushHandler).toHaveBeenCalled());
  expect(redeliveryHandler).not.toHaveBeenCalled();
});

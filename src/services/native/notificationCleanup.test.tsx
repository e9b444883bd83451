import { useSessionStore } from "@/stores/sessionStore";
import { dismissAllNotificationsAsync } from "expo-notifications";
import { startNotificationCleanup } from "./notificationCleanup";

jest.mock("expo-notifications", () => ({ dismissAllNotificationsAsync: jest.fn(async () => {}) }));

test("notifications stay while a session is restored, and are dismissed when it ends", () => {
  startNotificationCleanup();
  useSessionStore.setState({ user: null });
  useSessionStore.setState({ token: "token" });
  expect(dismissAllNotificationsAsync).not.toHaveBeenCalled();
  useSessionStore.setState({ token: null });
  expect(dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

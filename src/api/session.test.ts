import { useSessionStore } from "@/stores/sessionStore";
import { createTestUser } from "@hereabouts/dev/testing/fixtures";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { expect, onTestFinished, test, vi } from "vitest";
import { sendRequestWithToken, setApiUrl } from "./httpClient";
import { endSession, restoreSession, startSession } from "./session";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: { getAllKeys: async () => [] } }));

test("every session that was signed out while logout failed ends on the server at the next start", async () => {
  let isLogoutFailing = true;
  let failedLogoutCount = 0;
  const server = await startTestServer({
    registerPlugins: (app) =>
      void app.addHook("onRequest", async (request, reply) => {
        if (!isLogoutFailing || request.url !== "/auth/logout") return;
        failedLogoutCount++;
        return reply.code(503).send();
      }),
  });
  onTestFinished(() => server.close());
  setApiUrl(server.url);
  const storedValues = new Map();
  const tokenStorage = {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
    removeItem: async (key) => void storedValues.delete(key),
  };
  const users = await Promise.all([createTestUser(server), createTestUser(server)]);
  for (const { token } of users) {
    await startSession(tokenStorage, { token, user: null });
    await endSession(tokenStorage);
    expect(useSessionStore.getState().token).toBeNull();
  }
  await expect.poll(() => failedLogoutCount).toBeGreaterThanOrEqual(2);

  isLogoutFailing = false;
  await restoreSession(tokenStorage);
  await expect.poll(() => storedValues.size).toBe(0);
  for (const { token } of users) {
    await expect(sendRequestWithToken(token, { url: "/me" })).rejects.toMatchObject({ code: "UNAUTHENTICATED" });
  }
});

import { expect, onTestFinished, test } from "vitest";
import { createTemporaryDatabase } from "../database/databases";
import { startGatewayProcess, startServerProcess } from "./productionProcess";

test("the production entry points start, restart at the same address and exit cleanly on SIGTERM", async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const firstServer = await startServerProcess({ DATABASE_URL: database.url });
  expect(await firstServer.kill("SIGKILL")).toBeNull();
  const server = await startServerProcess(firstServer.settings);
  onTestFinished(() => server.kill("SIGKILL"));
  const gateway = await startGatewayProcess({ API_URL: server.url });
  onTestFinished(() => gateway.kill("SIGKILL"));
  expect((await fetch(`${firstServer.url}/readyz`)).status).toBe(200);
  expect([await gateway.kill(), await server.kill()]).toEqual([0, 0]);
  expect(server.getLog()).toContain("Shutting down");
});

test("a failed start rejects with the program's log", async () => {
  await expect(startServerProcess({ DATABASE_URL: "" })).rejects.toThrow("DATABASE_URL is required");
});

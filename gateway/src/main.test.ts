import { buildEviewLocationFrame } from "@hereabouts/dev/simulator/eviewFrames";
import { buildWatchLocationFrame } from "@hereabouts/dev/simulator/watchFrames";
import { createTestDevice, createTestUser, HOME_POSITION } from "@hereabouts/dev/testing/fixtures";
import { openRawConnection } from "@hereabouts/dev/testing/testGateway";
import { startTestServer, TEST_GATEWAY_TOKEN } from "@hereabouts/dev/testing/testServer";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

let server;

function startProgram([fileName, ...programArguments], environment = {}) {
  const settings = { API_URL: `${server.url}/`, GATEWAY_TOKEN: TEST_GATEWAY_TOKEN, HOST: "127.0.0.1" };
  const child = spawn(process.execPath, ["--import", "tsx", fileName, ...programArguments], {
    cwd: import.meta.dirname,
    env: { ...settings, WATCH_PORT: "0", EVIEW_PORT: "0", ...environment },
  });
  onTestFinished(() => void child.kill());
  const output = { stdout: "", stderr: "" };
  for (const name of ["stdout", "stderr"]) child[name].on("data", (chunk) => (output[name] += chunk));
  return { child, output, result: once(child, "close").then(([exitCode]) => ({ exitCode, ...output })) };
}

async function runTrackersCommand(commandLine) {
  const { exitCode, stdout, stderr } = await startProgram(["trackersCommand.ts", ...commandLine.split(" ")]).result;
  expect([exitCode, stderr]).toEqual([0, ""]);
  return stdout;
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test("the gateway process takes a frame of each protocol to the device, and exits on SIGTERM", async () => {
  const owner = await createTestUser(server);
  const { child, output, result } = startProgram(["main.ts"]);
  await expect.poll(() => output.stdout).toContain("Gateway listening");
  const { ports } = JSON.parse(output.stdout);
  const sample = { ts: new Date(), batteryPct: 70, fix: HOME_POSITION };
  const [watch, pendant] = [await createTestDevice(server, owner), await createTestDevice(server, owner)];
  (await openRawConnection(ports.watch)).socket.write(buildWatchLocationFrame(watch.imei, sample));
  (await openRawConnection(ports.eview)).socket.write(buildEviewLocationFrame(pendant.imei, 1, sample));
  await expect
    .poll(() => owner.client.fetchJson("GET", "/devices"))
    .toMatchObject({ devices: [{ lastFix: HOME_POSITION }, { lastFix: HOME_POSITION }] });
  child.kill("SIGTERM");
  expect(await result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('"unsentReportCount":0') });
});

test("the trackers command adds, updates, lists and removes trackers", async () => {
  await runTrackersCommand("add 35-000000-123456-2 860000006543218 --voice-plan");
  await runTrackersCommand("add 35 000000 123456 2 --protocol-device-id 0042");
  expect(await runTrackersCommand("list")).toContain(
    "350000001234562 protocolDeviceId=0042 voicePlan=true isClaimed=false",
  );
  expect(await runTrackersCommand("remove 860000006543218")).toBe("Removed 860000006543218\n");
  expect(await runTrackersCommand("list")).not.toContain("860000006543218");
});

test.each([
  ["main.ts", "API_URL is required", () => ({ API_URL: "" })],
  [
    "main.ts",
    "EADDRINUSE. Free the port, or change HOST or EVIEW_PORT",
    () => ({ EVIEW_PORT: new URL(server.url).port }),
  ],
  ["trackersCommand.ts add 123", 'imei must have exactly 15 digits, received "123"', () => ({})],
  ["trackersCommand.ts add 350000001234562 --protocol-device-id x", "protocolDeviceId", () => ({})],
  [
    "trackersCommand.ts add 350000001234562 --protocol-device-id 123456789012345",
    "register 123456789012345 as the imei",
    () => ({}),
  ],
  ["trackersCommand.ts list", "GATEWAY_TOKEN differs", () => ({ GATEWAY_TOKEN: "x".repeat(32) })],
])("%s fails with one line: %s", async (commandLine, expectedCause, getEnvironment) => {
  const { exitCode, stderr } = await startProgram(commandLine.split(" "), getEnvironment()).result;
  expect([exitCode, stderr.trim().split("\n")]).toEqual([1, [expect.stringContaining(expectedCause)]]);
});

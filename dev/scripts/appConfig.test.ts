import { afterEach, expect, test, vi } from "vitest";

const originalArguments = process.argv;

async function loadConfig(command, settings) {
  const defaults = { API_URL: "", GOOGLE_MAPS_IOS_API_KEY: "", GOOGLE_MAPS_ANDROID_API_KEY: "" };
  for (const [name, value] of Object.entries({ ...defaults, ...settings })) vi.stubEnv(name, value);
  process.argv = ["node", "expo", command];
  vi.resetModules();
  return (await import("../../app.config")).default;
}

afterEach(() => {
  process.argv = originalArguments;
  vi.unstubAllEnvs();
});

test.each(["", "http://api.example.com", "api.example.com", "https://"])(
  "a release build refuses API_URL %j",
  async (API_URL) => {
    await expect(loadConfig("export:embed", { NODE_ENV: "production", API_URL })).rejects.toThrow(
      "API_URL must be an https:// URL in a release build",
    );
  },
);

test("a release build embeds the normalized API_URL", async () => {
  const { extra } = await loadConfig("export:embed", { NODE_ENV: "production", API_URL: " HTTPS://API.example.com" });
  expect(extra.apiUrl).toBe("https://api.example.com/");
});

test("a development build refuses an API_URL without a scheme", async () => {
  await expect(loadConfig("start", { API_URL: "localhost:3000" })).rejects.toThrow("an http:// or https:// URL");
});

test("a JavaScript export needs no setting", async () => {
  expect((await loadConfig("export", { NODE_ENV: "production" })).extra.apiUrl).toBeUndefined();
});

test("generating a native project requires only that platform's Maps key", async () => {
  const config = await loadConfig("prebuild", { API_URL: "http://localhost:3000", GOOGLE_MAPS_IOS_API_KEY: "key" });
  const runMod = (platform) => config.mods[platform].dangerous({ ...config, modRequest: {} });
  await expect(runMod("ios")).resolves.toMatchObject({ name: "Hereabouts" });
  await expect(runMod("android")).rejects.toThrow("A native build requires GOOGLE_MAPS_ANDROID_API_KEY");
});

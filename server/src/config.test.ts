import { expect, test } from "vitest";
import { readConfig } from "./config";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://127.0.0.1/hereabouts",
  GATEWAY_TOKEN: "x".repeat(32),
  SMTP_URL: "smtp://127.0.0.1",
  MAIL_FROM: "no-reply@example.com",
};

test("the defaults listen on loopback and trust only a local proxy", () => {
  expect(readConfig(REQUIRED_SETTINGS)).toEqual({
    ...REQUIRED_SETTINGS,
    HOST: "127.0.0.1",
    PORT: 3000,
    TRUST_PROXY: "loopback",
    LOG_LEVEL: "info",
  });
});

test.each([
  { DATABASE_URL: "postgresql://user@/hereabouts?host=/run/postgresql" },
  { TRUST_PROXY: "loopback, 10.0.0.0/8,::1" },
  { PUSH_RELAY_URL: "http://gorush:8088", IOS_BUNDLE_ID: "com.example.app" },
])("%j is accepted", (settings) => {
  expect(readConfig({ ...REQUIRED_SETTINGS, ...settings })).toMatchObject(settings);
});

test.each([
  [{ GATEWAY_TOKEN: "" }, "GATEWAY_TOKEN is required"],
  [
    { GATEWAY_TOKEN: "secret", PORT: "http" },
    "GATEWAY_TOKEN must have at least 32 characters; PORT must be an integer",
  ],
  [{ PUSH_RELAY_URL: "gorush:8088", IOS_BUNDLE_ID: "com.example.app" }, "PUSH_RELAY_URL must be an http"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY must be a comma-separated list"],
  [{ DATABASE_URL: "postgres://user:secret#1@127.0.0.1/hereabouts" }, "DATABASE_URL must be a postgres:// URL"],
])("%j gives one line that names the setting and omits its value", (settings, expectedCause) => {
  const readInvalidConfig = () => readConfig({ ...REQUIRED_SETTINGS, ...settings });
  expect(readInvalidConfig).toThrow(expectedCause);
  expect(readInvalidConfig).not.toThrow(/secret|\n/);
});

import {
  gatewayTokenSettingSchema,
  httpUrlSettingSchema,
  logLevelSettingSchema,
  parseSettings,
  portSettingSchema,
} from "@hereabouts/contract";
import { z } from "zod";

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
    GATEWAY_TOKEN: gatewayTokenSettingSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
    MAIL_FROM: z.string().includes("@", "must contain an email address"),
    HOST: z.string().default("127.0.0.1"),
    PORT: portSettingSchema.default(3000),
    TRUST_PROXY: z.string().default("loopback"),
    PUSH_RELAY_URL: httpUrlSettingSchema.optional(),
    IOS_BUNDLE_ID: z.string().optional(),
    LOG_LEVEL: logLevelSettingSchema.default("info"),
  })
  .refine((config) => !config.PUSH_RELAY_URL || config.IOS_BUNDLE_ID, {
    path: ["IOS_BUNDLE_ID"],
    error: "is required when PUSH_RELAY_URL is set",
  });
export type ServerConfig = z.infer<typeof configSchema>;

export function readConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseSettings(configSchema, environment);
}

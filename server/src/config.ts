import {
  gatewayTokenSettingSchema,
  httpUrlSettingSchema,
  logLevelSettingSchema,
  parseSettings,
  portSettingSchema,
} from "@hereabouts/contract";
import pg from "pg";
import { z } from "zod";

/** Uses the parser of pg, which also accepts socket URLs that the URL standard refuses. */
function isDatabaseUrl(connectionString: string): boolean {
  try {
    return /^postgres(ql)?:\/\//.test(connectionString) && Boolean(new pg.Client({ connectionString }).host);
  } catch (error) {
    if (error instanceof TypeError || error instanceof URIError) return false;
    throw error;
  }
}

const proxyAddressSchema = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const trustProxySchema = z
  .string()
  .refine(
    (text) => text.split(",").every((address) => proxyAddressSchema.safeParse(address.trim()).success),
    "must be a comma-separated list of IP addresses, CIDR subnets, loopback, linklocal or uniquelocal",
  );

const configSchema = z
  .object({
    DATABASE_URL: z.string().refine(isDatabaseUrl, "must be a postgres:// URL with special characters percent-encoded"),
    GATEWAY_TOKEN: gatewayTokenSettingSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// URL" }),
    MAIL_FROM: z.string().includes("@", "must contain an email address"),
    HOST: z.string().default("127.0.0.1"),
    PORT: portSettingSchema.default(3000),
    TRUST_PROXY: trustProxySchema.default("loopback"),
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

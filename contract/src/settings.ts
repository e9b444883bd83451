import { z } from "zod";

const MIN_GATEWAY_TOKEN_LENGTH = 32;

export const gatewayTokenSettingSchema = z
  .string()
  .min(MIN_GATEWAY_TOKEN_LENGTH, `must have at least ${MIN_GATEWAY_TOKEN_LENGTH} characters`)
  .regex(/^[\x21-\x7e]*$/, "must contain only printable ASCII characters without spaces");
export const portSettingSchema = z.coerce.number("must be an integer from 0 to 65535").int().min(0).max(65_535);
export const logLevelSettingSchema = z.enum(["fatal", "error", "warn", "info", "debug", "trace", "silent"]);
export const httpUrlSettingSchema = z.url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" });

/** Parses environment variables; an empty one counts as unset. Throws one line that names each invalid setting. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in variables || message.startsWith("is required") ? message : "is required"}`;
  });
  throw new Error(`Invalid configuration: ${causes.join("; ")}`);
}

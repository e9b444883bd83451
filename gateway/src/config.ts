import {
  gatewayTokenSettingSchema,
  httpUrlSettingSchema,
  logLevelSettingSchema,
  portSettingSchema,
} from "@hereabouts/contract";
import { z } from "zod";

export const serverAccessConfigSchema = z.object({
  API_URL: httpUrlSettingSchema,
  GATEWAY_TOKEN: gatewayTokenSettingSchema,
});

export const gatewayConfigSchema = serverAccessConfigSchema.extend({
  HOST: z.string().default("0.0.0.0"),
  WATCH_PORT: portSettingSchema.default(5093),
  EVIEW_PORT: portSettingSchema.default(5187),
  LOG_LEVEL: logLevelSettingSchema.default("info"),
});

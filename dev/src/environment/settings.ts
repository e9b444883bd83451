import { logLevelSettingSchema, parseSettings } from "@hereabouts/contract";
import type { LevelWithSilent } from "pino";
import { z } from "zod";
import type { BackendPorts } from "./startBackend";

export interface DevSettings {
  databaseName: string;
  ports: Record<keyof BackendPorts | "preview", number>;
  logLevel: LevelWithSilent;
}

const settingsSchema = z.object({
  DEV_DATABASE_NAME: z
    .string()
    .regex(/^[\w-]{1,50}$/, "must have 1 to 50 letters, digits, underscores or hyphens")
    .default("hereabouts_dev"),
  PORT_OFFSET: z.coerce.number("must be an integer from 0 to 50000").int().min(0).max(50_000).default(0),
  LOG_LEVEL: logLevelSettingSchema.default("error"),
});

export function readDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  const { DEV_DATABASE_NAME, PORT_OFFSET, LOG_LEVEL } = parseSettings(settingsSchema, environment);
  const ports = {
    preview: 8081 + PORT_OFFSET,
    api: 3000 + PORT_OFFSET,
    control: 3001 + PORT_OFFSET,
    watch: 5093 + PORT_OFFSET,
    eview: 5187 + PORT_OFFSET,
  };
  return { databaseName: DEV_DATABASE_NAME, ports, logLevel: LOG_LEVEL };
}

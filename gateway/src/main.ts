import { parseSettings, systemClock } from "@hereabouts/contract";
import { pino } from "pino";
import { gatewayConfigSchema } from "./config";
import { createGateway } from "./createGateway";

async function runGateway(): Promise<void> {
  const config = parseSettings(gatewayConfigSchema, process.env);
  const gateway = await createGateway({
    apiUrl: config.API_URL,
    gatewayToken: config.GATEWAY_TOKEN,
    host: config.HOST,
    ports: { watch: config.WATCH_PORT, eview: config.EVIEW_PORT },
    clock: systemClock,
    logger: pino({ level: config.LOG_LEVEL }),
  });
  for (const signal of ["SIGTERM", "SIGINT"]) process.on(signal, () => void gateway.close());
}

await runGateway().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

import { systemClock } from "@hereabouts/contract";
import { readConfig } from "./config";
import { createServer } from "./createServer";
import { createLogger } from "./logger";
import { createSmtpTransport } from "./mail/mailTransport";

async function runServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await createServer({
    databaseUrl: config.DATABASE_URL,
    gatewayToken: config.GATEWAY_TOKEN,
    trustProxy: config.TRUST_PROXY,
    clock: systemClock,
    logger,
    mailTransport: createSmtpTransport(config.SMTP_URL, config.MAIL_FROM),
    pushSender: null,
  });
  await server.app.listen({ host: config.HOST, port: config.PORT }).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot listen on ${config.HOST}:${config.PORT}: ${error.code}. Free the port, or change HOST or PORT.`,
    );
  });
  const signal = await new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  logger.info({ signal }, "Shutting down");
  await server.close();
}

try {
  await runServer();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

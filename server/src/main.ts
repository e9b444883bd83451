import { SECOND_MS, systemClock } from "@hereabouts/contract";
import { readConfig } from "./config";
import { createServer } from "./createServer";
import { createLogger } from "./logger";
import { createSmtpTransport } from "./mail/mailTransport";
import { RelayPushSender } from "./push/RelayPushSender";

/** Bounds the wait for slow clients, mail and the purge. Interrupted work stays in the database and is repeated. */
const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;

async function runServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const { PUSH_RELAY_URL: relayUrl, IOS_BUNDLE_ID: iosBundleId } = config;
  const pushSender = relayUrl && iosBundleId ? new RelayPushSender(relayUrl, iosBundleId) : null;
  const server = await createServer({
    databaseUrl: config.DATABASE_URL,
    gatewayToken: config.GATEWAY_TOKEN,
    trustProxy: config.TRUST_PROXY,
    clock: systemClock,
    logger,
    mailTransport: createSmtpTransport(config.SMTP_URL, config.MAIL_FROM),
    pushSender,
  });
  await server.app.listen({ host: config.HOST, port: config.PORT }).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot listen on ${config.HOST}:${config.PORT}: ${error.code}. Free the port, or change HOST or PORT.`,
    );
  });
  if (!pushSender) logger.warn("PUSH_RELAY_URL is not set: alerts appear in the app only");
  const signal = await new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  logger.info({ signal }, "Shutting down");
  setTimeout(() => {
    logger.warn(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms; exiting`);
    process.exit(0);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

try {
  await runServer();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

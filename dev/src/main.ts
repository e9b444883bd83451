import { createLogger } from "@hereabouts/server/logger";
import { once } from "node:events";
import { assertPortsFree } from "./environment/assertPortsFree";
import { CleanupStack } from "./environment/CleanupStack";
import { openClockStore } from "./environment/clockStore";
import { ensureSeededDatabase } from "./environment/devDatabase";
import { formatSummary } from "./environment/formatSummary";
import { PreviewProcess } from "./environment/PreviewProcess";
import { readDevSettings } from "./environment/settings";
import { startBackend } from "./environment/startBackend";
import { SEED_DEVICES, SPARE_TRACKER } from "./seed/devices";
import { seedDatabase } from "./seed/seedDatabase";
import { loadStreetNetwork } from "./streets/StreetNetwork";

async function runEnvironment(cleanup: CleanupStack, signal: AbortSignal): Promise<void> {
  const aborted = once(signal, "abort");
  const { databaseName, ports, logLevel } = readDevSettings(process.env);
  await assertPortsFree(ports);
  const streets = await loadStreetNetwork();
  const databaseUrl = await ensureSeededDatabase(databaseName, (url) => {
    console.log(`Creating the database ${databaseName} with 90 days of sample data`);
    return seedDatabase(url, streets, signal);
  });
  const clockStore = await openClockStore(databaseUrl);
  const backend = cleanup.addResource(
    await startBackend({ databaseUrl, ports, clockStore, logger: createLogger(logLevel) }),
  );
  await backend.fleet.startTrackers([...SEED_DEVICES, SPARE_TRACKER], streets);

  const preview = cleanup.addResource(new PreviewProcess(ports.preview, backend));
  await Promise.race([preview.waitUntilListening(), aborted]);
  if (preview.isRunning && !signal.aborted) console.log(formatSummary(preview.url, backend));
  await Promise.race([preview.exited, aborted]);
  if (!signal.aborted) throw new Error("Expo's development server exited; its output above has the cause.");
}

const shutdownController = new AbortController();
for (const signalName of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signalName, () => shutdownController.abort());
const cleanupStack = new CleanupStack();
try {
  await runEnvironment(cleanupStack, shutdownController.signal);
} catch (error) {
  if (error !== shutdownController.signal.reason) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
} finally {
  await cleanupStack.close();
}

import { MINUTE_MS, SECOND_MS } from "@hereabouts/contract";
import type { ServerContext } from "../context";
import type { HttpApp } from "../http/createHttpApp";
import { startPushDelivery, stopPushDelivery } from "../push/sendDuePushes";
import { raiseReportTimeouts } from "./raiseReportTimeouts";
import { repeatEmergencyAlerts } from "./repeatEmergencyAlerts";
import { recordUptime } from "./uptime";

const DEADLINE_POLL_INTERVAL_MS = SECOND_MS;
const UPTIME_INTERVAL_MS = 10 * SECOND_MS;

/** Runs `runTask` every `intervalMs`, except while its previous run is pending. */
function startIntervalTask(
  context: ServerContext,
  runTask: (context: ServerContext, now: Date) => Promise<void>,
  intervalMs: number,
): NodeJS.Timeout {
  let isPending = false;
  return setInterval(() => {
    if (isPending) return;
    isPending = true;
    context.backgroundTasks.startTask(runTask.name, () =>
      runTask(context, context.clock.getNow()).finally(() => (isPending = false)),
    );
  }, intervalMs);
}

/**
 * Polls the alert and push deadlines while `app` is open. The runDueTasks job is not sufficient: it has a resolution
 * of one minute, and slow mail or purge tasks can occupy every job slot.
 */
export function registerAlertTimers(app: HttpApp, context: ServerContext): void {
  const timers: NodeJS.Timeout[] = [];
  app.addHook("onReady", (done) => {
    timers.push(
      setInterval(() => startPushDelivery(context), DEADLINE_POLL_INTERVAL_MS),
      startIntervalTask(context, repeatEmergencyAlerts, DEADLINE_POLL_INTERVAL_MS),
      startIntervalTask(context, recordUptime, UPTIME_INTERVAL_MS),
      startIntervalTask(context, raiseReportTimeouts, MINUTE_MS),
    );
    done();
  });
  app.addHook("onClose", (_app, done) => {
    timers.forEach(clearInterval);
    stopPushDelivery(context);
    done();
  });
}

import type { ServerContext } from "../context";
import { raiseReportTimeouts } from "../alerts/raiseReportTimeouts";
import { repeatEmergencyAlerts } from "../alerts/repeatEmergencyAlerts";
import { failExpiredCommands } from "../commands/failExpiredCommands";
import { eraseRemovedDevices } from "../devices/eraseRemovedDevices";
import { createUpcomingPartitions } from "../ingest/createUpcomingPartitions";
import { sendDueMail } from "../mail/sendDueMail";
import { sendDuePushes } from "../push/sendDuePushes";
import { purgeExpiredData } from "../retention/purgeExpiredData";

/** Handles the rows whose deadline column is at or before `now`. Safe to run concurrently on any number of servers. */
type DueTask = (context: ServerContext, now: Date) => Promise<void>;

const DUE_TASKS: DueTask[] = [
  raiseReportTimeouts,
  repeatEmergencyAlerts,
  failExpiredCommands,
  eraseRemovedDevices,
  createUpcomingPartitions,
  sendDueMail,
  sendDuePushes,
  purgeExpiredData,
];

/** Runs every due task concurrently, so that a slow or failing task delays no other. */
export async function runDueTasks(context: ServerContext, now: Date): Promise<void> {
  await Promise.all(
    DUE_TASKS.map((runTask) =>
      runTask(context, now).catch((error: unknown) =>
        context.logger.error({ err: error, taskName: runTask.name }, "Due task failed"),
      ),
    ),
  );
}

import { getReportTimeoutMs, MINUTE_MS } from "@hereabouts/contract";
import { setTimeout as sleep } from "node:timers/promises";
import type { FleetTracker } from "../fleet/FleetTracker";
import type { ControlContext } from "./context";
import type { TrackerAction } from "./schemas";

const LATE_SOS_DELAY_MS = 40 * MINUTE_MS;
/** Time for the gateway to read the last frames of a closed connection, and so to date them before a clock advance. */
const FRAME_DRAIN_MS = 100;

export async function runTrackerAction(
  context: ControlContext,
  tracker: FleetTracker,
  action: TrackerAction,
): Promise<void> {
  const { simulator } = tracker;
  switch (action.type) {
    case "sendSos":
      return simulator.sendSos(tracker.measureFix());
    case "sendSosWithoutFix":
      return simulator.sendSos();
    case "sendLateSos":
      return tracker.sendDelayedSos(LATE_SOS_DELAY_MS);
    case "sendFall":
      return simulator.sendFall(tracker.measureFix());
    case "leaveHome":
      return tracker.travelTo("away");
    case "returnHome":
      return tracker.travelTo("home");
    case "setBattery":
      simulator.batteryPct = action.batteryPct;
      return tracker.scheduleFix();
    case "setIgnoringCommands":
      simulator.isIgnoringCommands = action.isIgnoringCommands;
      return;
    case "setConnected":
      return action.isConnected ? simulator.connect() : simulator.disconnect();
    case "raiseReportTimeout":
      simulator.disconnect();
      await sleep(FRAME_DRAIN_MS);
      return context.advanceClock(getReportTimeoutMs(simulator.updateIntervalSec));
  }
}

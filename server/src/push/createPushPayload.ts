import { MINUTE_MS, type AlertType } from "@hereabouts/contract";
import { DateTime } from "luxon";
import type { PushPayload } from "./pushSender";

/** What a push announces. `id` is the delivery id. */
export type PushSubject =
  | { type: "test"; id: string }
  | { type: AlertType | "acknowledgement"; alertId: string; deviceId: string; deviceName: string; eventTime: Date };

/** The message states the age of an alert that is at least this old. */
const MIN_STATED_AGE_MS = 2 * MINUTE_MS;

/** `predicate` follows the device name in the message. */
const ALERT_TEMPLATES: Record<AlertType, Pick<PushPayload, "title" | "priority"> & { predicate: string }> = {
  sos: { title: "SOS", predicate: "pressed the SOS button", priority: "high" },
  fall: { title: "Fall detected", predicate: "may have fallen", priority: "high" },
  fenceExit: { title: "Left a fence", predicate: "left a fenced area", priority: "high" },
  reportTimeout: { title: "Tracker silent", predicate: "stopped sending updates", priority: "high" },
  fenceEnter: { title: "Arrived", predicate: "arrived in a fenced area", priority: "normal" },
  lowBattery: { title: "Time to charge", predicate: "reported a low battery", priority: "normal" },
};

/** A push passes through Apple or Google, so its only personal data is the device name. */
export function createPushPayload(subject: PushSubject, now: Date): PushPayload {
  if (subject.type === "test") {
    return {
      title: "Test alert",
      message: "This is only a test. An SOS will reach this phone like this.",
      priority: "high",
      collapseId: "test",
      data: { type: "test", testId: subject.id },
    };
  }
  const { type, alertId, deviceId, deviceName, eventTime } = subject;
  const identifiers = { collapseId: alertId, data: { type, alertId, deviceId } };
  if (type === "acknowledgement") {
    const message = `The alert from ${deviceName} was acknowledged. Tap to see who is responding.`;
    return { title: "Someone is responding", message, priority: "quiet", ...identifiers };
  }
  const { title, predicate, priority } = ALERT_TEMPLATES[type];
  return { title, message: `${deviceName} ${predicate}${formatAgeSuffix(eventTime, now)}.`, priority, ...identifiers };
}

function formatAgeSuffix(eventTime: Date, now: Date): string {
  if (now.getTime() - eventTime.getTime() < MIN_STATED_AGE_MS) return "";
  return ` ${DateTime.fromJSDate(eventTime).toRelative({ base: DateTime.fromJSDate(now), locale: "en" })}`;
}

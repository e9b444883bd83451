import { html, type TemplateResult } from "lit-html";
import type { TrackerAction, TrackerSummary } from "../schemas";

/** Posts `body` to `path`, and shows `description` on success. */
export type PostAction = (path: string, body: object, description: string) => Promise<void>;

const PROTOCOL_LABELS = { watch: "Watch", eview: "Eview pendant" };

export function renderTracker(tracker: TrackerSummary, postAction: PostAction): TemplateResult {
  const { imei, isConnected, isIgnoringCommands, batteryPct, updateIntervalSec } = tracker;
  const name = tracker.deviceName ?? "Unclaimed tracker";
  const runAction = (label: string, action: TrackerAction): Promise<void> =>
    postAction(`/trackers/${imei}/actions`, action, `${name}: ${label}`);
  const renderButton = (label: string, action: TrackerAction, className = ""): TemplateResult =>
    html`<button class=${className} @click=${() => runAction(label, action)}>${label}</button>`;
  const handleBatteryChange = ({ target }: { target: HTMLInputElement }): Promise<void> =>
    runAction(`Battery ${target.value}%`, { type: "setBattery", batteryPct: target.valueAsNumber });

  return html`
    <article class="card" aria-label=${name}>
      <header>
        <div>
          <h3>${name}</h3>
          <p class="secondary">${PROTOCOL_LABELS[tracker.protocol]} · ${imei}</p>
        </div>
        <span class="badge ${isConnected ? "online" : "stale"}">${isConnected ? "Connected" : "Disconnected"}</span>
      </header>
      <dl>
        <dt>Position</dt>
        <dd>${tracker.isMoving ? "Moving" : "Resting"}, ${tracker.homeDistanceM} m from home</dd>
        <dt>Reports every</dt>
        <dd>${updateIntervalSec < 60 ? `${updateIntervalSec} s` : `${updateIntervalSec / 60} min`}</dd>
        <dt>SOS contacts</dt>
        <dd>${tracker.sosContacts.join(", ") || "None"}</dd>
        <dt>Commands</dt>
        <dd class=${isIgnoringCommands ? "stale" : ""}>${isIgnoringCommands ? "Ignored" : "Obeyed"}</dd>
      </dl>
      <label class="battery">
        <span class="secondary">Battery</span>
        <input type="range" min="1" max="100" .value=${String(batteryPct)} @change=${handleBatteryChange} />
        <strong>${batteryPct}%</strong>
      </label>
      <div class="actions">
        ${renderButton("Press SOS", { type: "sendSos" }, "emergency")}
        ${renderButton("Fall", { type: "sendFall" }, "danger")}
        ${renderButton("SOS without a fix", { type: "sendSosWithoutFix" }, "danger")}
        ${renderButton("SOS, 40 min late", { type: "sendLateSos" }, "danger")}
        ${renderButton("Leave the fence", { type: "leaveHome" })} ${renderButton("Arrive home", { type: "returnHome" })}
        ${renderButton(isConnected ? "Disconnect" : "Reconnect", { type: "setConnected", isConnected: !isConnected })}
        ${renderButton(isIgnoringCommands ? "Obey commands" : "Ignore commands", {
          type: "setIgnoringCommands",
          isIgnoringCommands: !isIgnoringCommands,
        })}
        ${renderButton("Go silent and skip to the alert", { type: "raiseReportTimeout" }, "wide")}
      </div>
    </article>
  `;
}

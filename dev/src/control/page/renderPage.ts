import { formatDuration, intervalToDuration, milliseconds, type Duration } from "date-fns";
import { html, type TemplateResult } from "lit-html";
import type { ControlState } from "../schemas";
import { renderTracker, type PostAction } from "./renderTracker";

const CLOCK_STEPS: Duration[] = [{ minutes: 1 }, { minutes: 10 }, { hours: 1 }, { days: 1 }, { days: 7 }];

function renderClock({ serverTime, clockOffsetMs }: ControlState, postAction: PostAction): TemplateResult {
  const time = new Date(serverTime);
  const offset = formatDuration(intervalToDuration({ start: 0, end: clockOffsetMs }));
  const advanceClock = (step: Duration): Promise<void> =>
    postAction("/clock/advance", { durationMs: milliseconds(step) }, `Clock advanced by ${formatDuration(step)}`);
  return html`
    <section class="clock" aria-label="Server clock">
      <div>
        <h2>Server clock</h2>
        <time datetime=${serverTime}>${time.toLocaleTimeString()}</time>
        <p class="secondary">
          ${time.toLocaleDateString(undefined, { dateStyle: "full" })} · ${offset ? `${offset} ahead` : "real time"}
        </p>
      </div>
      <div class="steps">
        ${CLOCK_STEPS.map((step) => html`<button @click=${() => advanceClock(step)}>+ ${formatDuration(step)}</button>`)}
      </div>
    </section>
  `;
}

function renderMessages(heading: string, emptyText: string, messages: ControlState["mail"]): TemplateResult {
  const items = messages.map(
    ({ subject, text, to }) => html`
      <li>
        <strong>${subject}</strong>
        <p class="message">${text.trim()}</p>
        <p class="secondary">To ${to}</p>
      </li>
    `,
  );
  return html`
    <section>
      <h2>${heading}</h2>
      <ul class="card" tabindex="0" aria-label=${heading}>
        ${items.length > 0 ? items : html`<li class="secondary">${emptyText}</li>`}
      </ul>
    </section>
  `;
}

function renderState(state: ControlState, postAction: PostAction): TemplateResult {
  const pushes = state.pushes.map(({ title, message, recipient }) => ({
    subject: title,
    text: message,
    to: recipient,
  }));
  return html`
    ${renderClock(state, postAction)}
    <section>
      <h2>Simulated trackers (${state.trackers.length})</h2>
      <div class="trackers">${state.trackers.map((tracker) => renderTracker(tracker, postAction))}</div>
    </section>
    <div class="messages">
      ${renderMessages("Pushes", "No pushes yet. Sign in to the app, allow notifications, then press SOS.", pushes)}
      ${renderMessages("Inbox", "No mail yet. Use Forgot password in the app to get a reset code here.", state.mail)}
    </div>
  `;
}

export function renderPage(state: ControlState | undefined, notice: string, postAction: PostAction): TemplateResult {
  return html`
    <header>
      <p class="secondary">Hereabouts development</p>
      <h1>Control page</h1>
    </header>
    <main>${state && renderState(state, postAction)}</main>
    <div role="status">${notice && html`<p class="notice">${notice}</p>`}</div>
  `;
}

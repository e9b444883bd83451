import { render } from "lit-html";
import { ApiClient } from "../../standIns/ApiClient";
import type { ControlState } from "../schemas";
import { renderPage } from "./renderPage";

const POLL_INTERVAL_MS = 1000;
const NOTICE_DURATION_MS = 4000;

const client = new ApiClient(location.origin);
let state: ControlState | undefined;
let notice = { text: "", expiryTimeMs: 0 };

function showNotice(text: string): void {
  notice = { text, expiryTimeMs: Date.now() + NOTICE_DURATION_MS };
}

function updatePage(): void {
  render(renderPage(state, Date.now() < notice.expiryTimeMs ? notice.text : "", postAction), document.body);
}

async function postAction(path: string, body: object, description: string): Promise<void> {
  try {
    state = await client.fetchJson("POST", path, body);
    showNotice(description);
  } catch (error) {
    showNotice(`That did not work: ${(error as Error).message}`);
  }
  updatePage();
}

async function pollState(): Promise<void> {
  try {
    state = await client.fetchJson("GET", "/state");
  } catch {
    showNotice("The development server does not answer. Start it with npm run dev.");
  }
  updatePage();
  setTimeout(() => void pollState(), POLL_INTERVAL_MS);
}

void pollState();

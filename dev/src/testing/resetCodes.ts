import { CODE_ALPHABET, CODE_LENGTH } from "@hereabouts/contract";
import { ApiClient } from "../standIns/ApiClient";
import type { TestServer } from "./testServer";

/** Returns the reset code in the text of a mail. */
export function parseResetCode(text: string): string {
  const code = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`, "m").exec(text)?.[0];
  if (!code) throw new Error(`text contains no reset code: "${text}"`);
  return code;
}

/** Calls POST /auth/forgot and returns the code that arrives in the local inbox. */
export async function requestResetCode(server: TestServer, email: string): Promise<string> {
  await new ApiClient(server.url).fetchJson("POST", "/auth/forgot", { email });
  await server.context.backgroundTasks.waitUntilIdle();
  return parseResetCode(server.inbox.messages.findLast(({ to }) => to === email)?.text ?? "");
}

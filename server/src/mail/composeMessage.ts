import { MINUTE_MS } from "@hereabouts/contract";
import { issueResetCode, RESET_CODE_LIFETIME_MS } from "../accounts/passwordReset";
import type { ServerContext } from "../context";
import type { MailMessage } from "./mailTransport";
import type { Mail } from "./queueMails";

function composeResetMessage(to: string, code: string): MailMessage {
  const paragraphs = [
    "Enter this code in Hereabouts to choose a new password:",
    code,
    `The code works once, for ${RESET_CODE_LIFETIME_MS / MINUTE_MS} minutes, and replaces any earlier code.`,
    "If you didn't ask for it, you can ignore this email. Your password stays the same.",
  ];
  return { to, subject: "Your Hereabouts password reset code", text: paragraphs.join("\n\n") };
}

function composeAccessEndedMessage(to: string, deviceName: string): MailMessage {
  const paragraphs = [
    `The owner has removed ${deviceName} from Hereabouts.`,
    `You will no longer get SOS or any other alerts for ${deviceName}, and you can no longer see this device on the map.`,
    "If you didn't expect this, please contact the person who shared the device with you.",
  ];
  return { to, subject: `Alerts for ${deviceName} have ended`, text: paragraphs.join("\n\n") };
}

/** Returns the message for `mail`. A passwordReset mail issues a new code, or gives null if no account has its address. */
export async function composeMessage(context: ServerContext, mail: Mail): Promise<MailMessage | null> {
  if (mail.kind === "accessEnded") return composeAccessEndedMessage(mail.recipient, mail.deviceName);
  const code = await issueResetCode(context, mail.recipient);
  return code === null ? null : composeResetMessage(mail.recipient, code);
}

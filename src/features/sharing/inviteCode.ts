import { parseInviteLink } from "@/lib/inviteLink";
import { CODE_LENGTH, codeSchema } from "@hereabouts/contract";
import { z } from "zod";

/** Accepts a code as people type it, or any text that contains an invite link. */
export const inviteInputSchema = z
  .string()
  .transform((text) => parseInviteLink(text) ?? text)
  .pipe(codeSchema);

/** Splits `code` into two groups: "ABCD EFGH". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

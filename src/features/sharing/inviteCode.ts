import { parseInviteLink } from "@/lib/inviteLink";
import { CODE_ALPHABET, CODE_LENGTH, codeSchema } from "@hereabouts/contract";
import { z } from "zod";

const CODE_GROUP_PATTERN = `[${CODE_ALPHABET}]{${CODE_LENGTH / 2}}`;
/** Upper case only, so that an ordinary word does not match. */
const EMBEDDED_CODE_PATTERN = new RegExp(`\\b${CODE_GROUP_PATTERN}[ -]?${CODE_GROUP_PATTERN}\\b`);

/** Accepts a code as people type it, or a message that contains a code or an invite link. */
export const inviteInputSchema = z
  .string()
  .transform((text) => parseInviteLink(text) ?? EMBEDDED_CODE_PATTERN.exec(text)?.[0] ?? text)
  .pipe(codeSchema);

/** Splits `code` into two groups: "ABCD EFGH". */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

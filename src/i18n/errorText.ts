import { RequestError } from "@/lib/RequestError";
import { MINUTE_MS, SECOND_MS } from "@hereabouts/contract";
import type { z } from "zod";
import { i18n } from ".";
import type { errors } from "./en/errors";
import { formatDuration } from "./format";

/** Returns the text that tells the user why an operation failed. */
export function getErrorText(error: unknown): string {
  if (!(error instanceof RequestError)) return i18n.t("errors.unknown");
  const retryAfterMinutes = Math.ceil(((error.details.retryAfterSec ?? 1) * SECOND_MS) / MINUTE_MS);
  return i18n.t(`errors.codes.${error.code}`, { duration: formatDuration(retryAfterMinutes * MINUTE_MS) });
}

function getIssueKey(issue: z.core.$ZodIssue): keyof typeof errors.fields {
  switch (issue.path[0]) {
    case "email":
      return issue.input === "" ? "emailRequired" : "emailInvalid";
    case "password":
      if (issue.code !== "too_small") return "passwordTooLong";
      return issue.minimum === 1 ? "passwordRequired" : "passwordTooShort";
    case "name":
      return issue.code === "too_small" ? "nameRequired" : "nameTooLong";
    case "imei":
      return "imeiInvalid";
    case "code":
      return "codeInvalid";
    case "simNumber":
    case "sosContacts":
      return "phoneNumberInvalid";
    case "radiusM":
      return "radiusInvalid";
    default:
      return "invalid";
  }
}

/** Returns the text for a validation issue of a contract schema, chosen by the name of its top-level field. */
export function getIssueText(issue: z.core.$ZodIssue): string {
  return i18n.t(`errors.fields.${getIssueKey(issue)}`);
}

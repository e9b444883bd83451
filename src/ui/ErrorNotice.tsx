import { getErrorText } from "@/i18n/errorText";
import { hasErrorCode, RequestError } from "@/lib/RequestError";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "./Notice";

/** Shows the cause of `error`, with Retry unless the server refused the request. Renders nothing without an error. */
export function ErrorNotice({ error, onRetry }: { error: Error | null | undefined; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const isRetryable =
    !(error instanceof RequestError) ||
    hasErrorCode(error, "TIMEOUT", "NETWORK_ERROR", "UNAVAILABLE", "INTERNAL_ERROR");
  const action = isRetryable ? { label: t("common.retry"), onPress: onRetry } : undefined;
  return <Notice tone="danger" icon="alert-circle" message={getErrorText(error)} action={action} />;
}

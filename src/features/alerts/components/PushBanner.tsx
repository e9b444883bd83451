import { Notice } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePushProblem } from "../usePushProblem";

/** States why this phone receives no pushes, with the remedy. Renders nothing while it can receive them. */
export function PushBanner(): ReactNode {
  const { t } = useTranslation();
  const problem = usePushProblem();
  if (!problem) return null;
  const message = t("alerts.push.banner", { cause: t(`alerts.push.causes.${problem.cause}`) });
  return <Notice tone="warning" icon="notifications-off" message={message} action={problem.remedy} />;
}

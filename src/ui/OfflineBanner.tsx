import { useIsOffline } from "@/stores/connectionStore";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "./Notice";

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return isOffline && <Notice tone="warning" icon="cloud-offline" message={t("common.offline")} />;
}

import { Sheet } from "@/ui";
import type { Device } from "@hereabouts/contract";
import { openURL } from "expo-linking";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RenderActionControl } from "./actionControl";
import { ManualFallback } from "./ManualFallback";

interface CallActionProps {
  device: Pick<Device, "simNumber" | "voicePlan">;
  /** The label with a voice plan. Defaults to "Call". */
  label?: string;
  children: RenderActionControl;
}

/** Opens the phone's dialer with the SIM number of `device`. */
export function CallAction({ device, label, children }: CallActionProps): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      {children({
        label: device.voicePlan ? (label ?? t("map.actions.call")) : t("devices.voicePlanNeeded"),
        icon: "call",
        isDisabled: !device.voicePlan,
        onPress: () => void openURL(`tel:${device.simNumber}`).catch(() => setHasFailed(true)),
      })}
      <Sheet isOpen={hasFailed} title={t("map.actions.callFailed")} onClose={() => setHasFailed(false)}>
        <ManualFallback instruction={t("map.actions.dialManually")} value={device.simNumber} />
      </Sheet>
    </>
  );
}

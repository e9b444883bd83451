import { usePlatformServices } from "@/services/PlatformServices";
import { useTheme } from "@/theme";
import type { Fence } from "@hereabouts/contract";
import { memo, type ReactNode } from "react";
import { getFenceCenter } from "../fenceForm";

export const FENCE_STROKE_WIDTH = 2;

/** The outline of `fence` on a map. It is grey while its exit alerts are off. */
export const FenceOutline = memo(function FenceOutline({ fence }: { fence: Fence }): ReactNode {
  const { MapCircle } = usePlatformServices().map;
  const { colors } = useTheme();
  return (
    <MapCircle
      center={getFenceCenter(fence)}
      radiusM={fence.radiusM}
      strokeColor={fence.alertsOn ? colors.accent : colors.track}
      strokeWidth={FENCE_STROKE_WIDTH}
    />
  );
});

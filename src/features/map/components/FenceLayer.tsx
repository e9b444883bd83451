import { FenceOutline } from "@/features/fences/components/FenceOutline";
import { useFences } from "@/features/fences/hooks";
import type { ReactNode } from "react";

/** The fences of `deviceId`, or of all devices without one. */
export function FenceLayer({ deviceId }: { deviceId: string | undefined }): ReactNode {
  const { data: fences = [] } = useFences();
  return fences
    .filter((fence) => !deviceId || fence.deviceId === deviceId)
    .map((fence) => <FenceOutline key={fence.id} fence={fence} />);
}

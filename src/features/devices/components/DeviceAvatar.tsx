import { getAuthHeaders, resolveApiUrl } from "@/api/httpClient";
import { useSessionStore } from "@/stores/sessionStore";
import { Avatar, type AvatarProps } from "@/ui";
import type { Device } from "@hereabouts/contract";
import { useMemo, type ReactNode } from "react";

interface DeviceAvatarProps extends Pick<AvatarProps, "size" | "onDisplay"> {
  device: Pick<Device, "name" | "photoUrl">;
}

export function DeviceAvatar({ device: { name, photoUrl }, ...props }: DeviceAvatarProps): ReactNode {
  const token = useSessionStore((state) => state.token);
  const source = useMemo(
    () => (photoUrl ? { uri: resolveApiUrl(photoUrl), headers: getAuthHeaders(token) } : null),
    [photoUrl, token],
  );
  return <Avatar name={name} source={source} {...props} />;
}

import { useAlert } from "@/features/alerts/hooks";
import type { TabParamList } from "@/lib/navigation";
import type { AlertEvent } from "@hereabouts/contract";
import { useState } from "react";

/** An empty selection stands for all devices. */
export type MapSelection = NonNullable<TabParamList["Map"]>;

interface MapSelectionState extends MapSelection {
  alert: AlertEvent | undefined;
  /** Whether the camera follows the selection. */
  isFollowing: boolean;
  followSelection: (selection: MapSelection) => void;
  stopFollowing: () => void;
  clearSelection: () => void;
}

/** Holds what the Map shows. Each navigation with parameters, even equal ones, replaces it. */
export function useMapSelection(routeParams: MapSelection | undefined, deviceIds: string[]): MapSelectionState {
  const [state, setState] = useState<MapSelection & { isFollowing: boolean; hasLoadedAlert?: boolean }>({
    ...routeParams,
    isFollowing: true,
  });
  const [appliedParams, setAppliedParams] = useState(routeParams);
  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    if (routeParams) setState({ ...routeParams, isFollowing: true });
  }
  const { data: alert } = useAlert(state.alertId);
  if (alert && !state.hasLoadedAlert)
    setState((current) => ({ ...current, hasLoadedAlert: current.alertId === alert.id }));
  // A loaded alert disappears when the access to its device ends.
  if (!alert && state.hasLoadedAlert) setState({ isFollowing: true });
  return {
    ...state,
    alert,
    deviceId: deviceIds.find((deviceId) => deviceId === state.deviceId),
    followSelection: (selection) => setState({ ...selection, isFollowing: true }),
    stopFollowing: () => setState((current) => (current.isFollowing ? { ...current, isFollowing: false } : current)),
    clearSelection: () => setState(({ isFollowing }) => ({ isFollowing })),
  };
}

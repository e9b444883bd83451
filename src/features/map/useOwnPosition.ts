import { SECOND_MS, type Coordinates } from "@hereabouts/contract";
import { useIsFocused } from "@react-navigation/native";
import { Accuracy, requestForegroundPermissionsAsync, watchPositionAsync, type LocationObject } from "expo-location";
import { useEffect, useEffectEvent, useState } from "react";

const LOCATION_TIMEOUT_MS = 20 * SECOND_MS;
const WATCH_OPTIONS = { accuracy: Accuracy.High, distanceInterval: 5 };

export interface OwnPosition {
  status: "off" | "locating" | "located" | "denied" | "unavailable";
  position?: Coordinates;
  /** Asks for the permission if necessary, and calls onLocate with the position. */
  requestPosition: () => void;
  stopLocating: () => void;
}

/** Watches the phone's position after requestPosition, while the screen is focused. The position stays on the phone. */
export function useOwnPosition(onLocate: (position: Coordinates) => void): OwnPosition {
  const [state, setState] = useState<Pick<OwnPosition, "status" | "position">>({ status: "off" });
  const isLocating = state.status === "locating";
  const isWatching = useIsFocused() && (isLocating || state.status === "located");

  const handleLocation = useEffectEvent(({ coords }: LocationObject) => {
    const position = { lat: coords.latitude, lng: coords.longitude };
    if (isLocating) onLocate(position);
    setState({ status: "located", position });
  });

  useEffect(() => {
    if (!isWatching) return;
    const handleError = (): void => setState({ status: "unavailable" });
    const watch = watchPositionAsync(WATCH_OPTIONS, (location) => handleLocation(location), handleError).catch(
      handleError,
    );
    return () => void watch.then((subscription) => subscription?.remove());
  }, [isWatching]);

  useEffect(() => {
    if (!isLocating) return;
    const timer = setTimeout(() => setState({ status: "unavailable" }), LOCATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLocating]);

  return {
    ...state,
    requestPosition: () => {
      if (state.position) return onLocate(state.position);
      requestForegroundPermissionsAsync().then(
        ({ granted }) => setState({ status: granted ? "locating" : "denied" }),
        () => setState({ status: "unavailable" }),
      );
    },
    stopLocating: () => setState({ status: "off" }),
  };
}

import type { Coordinates } from "@hereabouts/contract";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";
import type { MapBounds, MapViewProps } from "./mapComponents";

/** The camera operations of one map implementation. */
interface CameraDriver {
  /** Identifies the size of the map; null while the map is not ready or has no area. */
  layoutKey: string | null;
  fitBounds(bounds: MapBounds, isAnimated: boolean): void;
  panTo(position: Coordinates, isAnimated: boolean): void;
}

/**
 * Implements MapHandle on `driver`. The requested view is applied again after each change of size or padding, until
 * a gesture moves the map. Returns the function to call for such a gesture.
 */
export function useMapCamera(
  { ref, initialBounds, padding, onUserPan }: MapViewProps,
  driver: CameraDriver,
): () => void {
  const requestRef = useRef<{ bounds?: MapBounds; center?: Coordinates }>({ bounds: initialBounds });
  const appliedLayoutKeyRef = useRef<string | null>(null);
  const canAnimate = !useReducedMotion();

  const restoreRequestedView = useEffectEvent(() => {
    const isAnimated = canAnimate && appliedLayoutKeyRef.current === driver.layoutKey;
    appliedLayoutKeyRef.current = driver.layoutKey;
    if (driver.layoutKey === null) return;
    const { bounds, center } = requestRef.current;
    if (bounds) driver.fitBounds(bounds, isAnimated && !center);
    if (center) driver.panTo(center, false);
  });
  useEffect(() => restoreRequestedView(), [driver.layoutKey, padding?.top, padding?.bottom]);

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => {
      requestRef.current = { bounds };
      if (driver.layoutKey !== null) driver.fitBounds(bounds, canAnimate);
    },
    panTo: (center) => {
      requestRef.current.center = center;
      if (driver.layoutKey !== null) driver.panTo(center, canAnimate);
    },
  }));

  return () => {
    requestRef.current = {};
    onUserPan?.();
  };
}

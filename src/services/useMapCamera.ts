import type { Coordinates } from "@hereabouts/contract";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { MAP_FIT_MARGIN, type MapBounds, type MapViewProps } from "./mapComponents";

export interface MapSize {
  width: number;
  height: number;
}

/** The camera operations of one map implementation. */
interface CameraDriver {
  /** null until the map accepts camera operations. */
  size: MapSize | null;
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
  const { width, height } = driver.size ?? { width: 0, height: 0 };
  const hasVisibleArea = height > (padding ? padding.top + padding.bottom : 0) + 2 * MAP_FIT_MARGIN;
  const layoutKey = hasVisibleArea ? `${width}x${height}` : null;

  const restoreRequestedView = useEffectEvent(() => {
    const isAnimated = canAnimate && appliedLayoutKeyRef.current === layoutKey;
    appliedLayoutKeyRef.current = layoutKey;
    if (layoutKey === null) return;
    const { bounds, center } = requestRef.current;
    if (bounds) driver.fitBounds(bounds, isAnimated && !center);
    if (center) driver.panTo(center, false);
  });
  useEffect(() => {
    // On Android a change of padding cancels the camera animation, so the padding must reach the native view first.
    const frameId = requestAnimationFrame(() => restoreRequestedView());
    return () => cancelAnimationFrame(frameId);
  }, [layoutKey, padding?.top, padding?.bottom]);

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => {
      requestRef.current = { bounds };
      if (layoutKey !== null) driver.fitBounds(bounds, canAnimate);
    },
    panTo: (center) => {
      requestRef.current.center = center;
      if (layoutKey !== null) driver.panTo(center, canAnimate);
    },
  }));

  return () => {
    requestRef.current = {};
    onUserPan?.();
  };
}

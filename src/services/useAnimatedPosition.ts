import { wrapLongitude, type Coordinates } from "@hereabouts/contract";
import { useEffect, useEffectEvent, useState } from "react";
import { Easing } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const DURATION_MS = 600;
const applyEasing = Easing.inOut(Easing.quad);

/** Returns a position that moves to `target` frame by frame, or `target` itself without animation. */
export function useAnimatedPosition(target: Coordinates, isAnimated = false): Coordinates {
  const { lat, lng } = target;
  const isEnabled = !useReducedMotion() && isAnimated;
  const [position, setPosition] = useState({ lat, lng });
  if (!isEnabled && (position.lat !== lat || position.lng !== lng)) setPosition({ lat, lng });
  const getCurrentPosition = useEffectEvent(() => position);

  useEffect(() => {
    const start = getCurrentPosition();
    if (!isEnabled || (start.lat === lat && start.lng === lng)) return;
    const startTimeMs = performance.now();
    const renderFrame = (): void => {
      const remainder = 1 - applyEasing(Math.min(1, (performance.now() - startTimeMs) / DURATION_MS));
      setPosition({
        lat: lat + remainder * (start.lat - lat),
        lng: wrapLongitude(lng + remainder * wrapLongitude(start.lng - lng)),
      });
      if (remainder > 0) frameId = requestAnimationFrame(renderFrame);
    };
    let frameId = requestAnimationFrame(renderFrame);
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng, isEnabled]);

  return position;
}

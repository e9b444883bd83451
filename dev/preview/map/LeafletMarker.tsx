import type { MapMarkerProps } from "@/services/mapComponents";
import { useAnimatedPosition } from "@/services/useAnimatedPosition";
import { divIcon, Marker } from "leaflet";
import { use, useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import { getNearestLatLng, ReferenceLongitudeContext, useLayer } from "./mapContext";

/** Leaflet adds a marker's y coordinate in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

export function LeafletMarker(props: MapMarkerProps): ReactNode {
  const { accessibilityLabel, width, height, anchor, zIndex = 0, onPress, onDrag, children } = props;
  const { lat, lng } = useAnimatedPosition(props.position, props.isAnimated);
  const referenceLng = use(ReferenceLongitudeContext);
  const [element] = useState(() => document.createElement("div"));
  const marker = useLayer(() => {
    const icon = divIcon({ html: element, className: "", iconSize: [0, 0] });
    return new Marker([lat, lng], { icon, keyboard: false, draggable: !!onDrag, interactive: !!(onPress ?? onDrag) });
  });
  const handleClick = useEffectEvent(() => onPress?.());
  const handleDrag = useEffectEvent(() => onDrag?.(marker.getLatLng().wrap()));

  useEffect(() => {
    marker.setLatLng(getNearestLatLng({ lat, lng }, referenceLng)).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, lat, lng, referenceLng, zIndex]);

  useEffect(() => {
    const handlers = { click: (): void => handleClick(), drag: (): void => handleDrag() };
    marker.on(handlers);
    return () => void marker.off(handlers);
  }, [marker]);

  return createPortal(
    <div
      role={onPress ? "button" : "img"}
      aria-label={accessibilityLabel}
      style={{
        display: "flex",
        flexDirection: "column",
        width,
        height,
        translate: anchor === "center" ? "-50% -50%" : "-50% -100%",
      }}
    >
      {children}
    </div>,
    element,
  );
}

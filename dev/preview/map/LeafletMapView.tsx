import { WORLD_BOUNDS } from "@/lib/mapBounds";
import { MAP_COLORS } from "@/services/mapColors";
import { MAP_FIT_MARGIN, type MapViewProps } from "@/services/mapComponents";
import { useMapCamera } from "@/services/useMapCamera";
import { useTheme } from "@/theme";
import { latLngBounds, Map as LeafletMap, point, type LeafletMouseEvent } from "leaflet";
import "leaflet/dist/leaflet.css";
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactNode } from "react";
import "./map.css";
import { getNearestLatLng, LeafletMapContext, ReferenceLongitudeContext } from "./mapContext";
import { STREET_BOUNDS, StreetLayer } from "./StreetLayer";

const ANIMATION_DURATION_SEC = 0.6;

export function LeafletMapView(props: MapViewProps): ReactNode {
  const { accessibilityLabel, padding: { top, bottom } = { top: 0, bottom: 0 }, isInteractive = true } = props;
  const colors = MAP_COLORS[useTheme().scheme];
  const containerRef = useRef<HTMLDivElement>(null);
  const [view, setView] = useState<{ map: LeafletMap; width: number; height: number } | null>(null);
  const [referenceLng, setReferenceLng] = useState(0);
  const map = view?.map;

  const reportGesture = useMapCamera(props, {
    size: view,
    fitBounds: (bounds, animate) => {
      // The offline tiles would be invisible in a view of the world.
      const { south, west, north, east } = bounds === WORLD_BOUNDS ? STREET_BOUNDS : bounds;
      map?.flyToBounds(latLngBounds([south, west], [north, east]), {
        paddingTopLeft: [MAP_FIT_MARGIN, top + MAP_FIT_MARGIN],
        paddingBottomRight: [MAP_FIT_MARGIN, bottom + MAP_FIT_MARGIN],
        duration: ANIMATION_DURATION_SEC,
        animate,
      });
    },
    panTo: (position, animate) => {
      const center = map?.project(getNearestLatLng(position, map.getCenter().lng)).add(point(0, (bottom - top) / 2));
      if (center) map?.panTo(map.unproject(center), { animate });
    },
  });
  const handleGesture = useEffectEvent(reportGesture);
  const handleClick = useEffectEvent(({ latlng }: LeafletMouseEvent) => props.onPress?.(latlng.wrap()));

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const options = { zoomControl: false, zoomAnimation: false, trackResize: false, zoomSnap: 0.25, maxZoom: 19 };
    const map = new LeafletMap(container, {
      ...options,
      keyboard: false,
      fadeAnimation: false,
      center: [0, 0],
      zoom: 0,
    });
    map.attributionControl.setPrefix(false).setPosition("bottomleft");
    map.on("click", (event) => handleClick(event));
    map.on("dragstart dblclick", () => handleGesture());
    map.on("moveend", () => setReferenceLng(90 * Math.round(map.getCenter().lng / 90)));
    const resizeObserver = new ResizeObserver(() => {
      // A hidden screen has no area. Its map keeps the previous size, and with it the view.
      if (container.clientHeight > 0) map.invalidateSize();
      setView({ map, width: container.clientWidth, height: container.clientHeight });
    });
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, []);

  useEffect(() => {
    const layer = map && new StreetLayer(colors).addTo(map);
    return () => void layer?.remove();
  }, [map, colors]);

  const style = { "--land": colors.land, "--label": colors.label, "--bottom": `${bottom}px` } as CSSProperties;
  return (
    <>
      <div
        ref={containerRef}
        role="region"
        aria-label={accessibilityLabel}
        data-interactive={isInteractive}
        onWheelCapture={reportGesture}
        onTouchMoveCapture={reportGesture}
        style={style}
      />
      {map && (
        <LeafletMapContext value={map}>
          <ReferenceLongitudeContext value={referenceLng}>{props.children}</ReferenceLongitudeContext>
        </LeafletMapContext>
      )}
    </>
  );
}

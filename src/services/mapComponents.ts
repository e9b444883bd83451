import type { Coordinates } from "@hereabouts/contract";
import type { ComponentType, ReactNode, Ref } from "react";

/** A region in degrees. `east` exceeds 180 when the region crosses longitude 180. */
export interface MapBounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** The distance in points that fitBounds leaves between the bounds and the padding. */
export const MAP_FIT_MARGIN = 16;

/** A requested view survives changes of size and padding, and may be requested before the map is ready. */
export interface MapHandle {
  fitBounds(bounds: MapBounds): void;
  /** Moves the centre and keeps the zoom. */
  panTo(position: Coordinates): void;
}

export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialBounds: MapBounds;
  /** Points of the map that overlays cover. The camera and the attribution keep clear of them. */
  padding?: MapPadding;
  isInteractive?: boolean;
  onPress?: (position: Coordinates) => void;
  /** Called when a gesture, and not a MapHandle call, moves the map. */
  onUserPan?: () => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: Coordinates;
  accessibilityLabel: string;
  width: number;
  height: number;
  /** The point of the content that lies on `position`. */
  anchor: "center" | "bottom";
  /** Must change whenever the content changes: Android draws the content as a bitmap. */
  contentKey: string;
  zIndex?: number;
  /** Whether a change of `position` is animated. */
  isAnimated?: boolean;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDrag?: (position: Coordinates) => void;
  children: ReactNode;
}

export interface MapCircleProps {
  center: Coordinates;
  radiusM: number;
  strokeColor: string;
  strokeWidth: number;
  fillColor?: string;
}

export interface MapPolylineProps {
  positions: Coordinates[];
  color: string;
  width: number;
  isDashed?: boolean;
}

/** MapView fills its parent; the other components are its descendants. */
export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapCircle: ComponentType<MapCircleProps>;
  MapPolyline: ComponentType<MapPolylineProps>;
}

import type { MapComponents } from "@/services/mapComponents";
import { LeafletMapView } from "./LeafletMapView";
import { LeafletMarker } from "./LeafletMarker";
import { LeafletCircle, LeafletPolyline } from "./LeafletShapes";

export const leafletMapComponents: MapComponents = {
  MapView: LeafletMapView,
  MapMarker: LeafletMarker,
  MapCircle: LeafletCircle,
  MapPolyline: LeafletPolyline,
};

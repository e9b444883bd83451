import type { MapComponents } from "@/services/mapComponents";
import { GoogleMapView } from "./GoogleMapView";
import { GoogleMarker } from "./GoogleMarker";
import { GoogleCircle, GooglePolyline } from "./GoogleShapes";

export const googleMapComponents: MapComponents = {
  MapView: GoogleMapView,
  MapMarker: GoogleMarker,
  MapCircle: GoogleCircle,
  MapPolyline: GooglePolyline,
};

import { wrapLongitude, type Coordinates } from "@hereabouts/contract";
import type { LatLngTuple, Layer, Map as LeafletMap } from "leaflet";
import { createContext, use, useEffect, useState } from "react";

export const LeafletMapContext = createContext<LeafletMap | null>(null);

/** A longitude near the centre of the view. Leaflet draws a layer in one copy of the world only. */
export const ReferenceLongitudeContext = createContext(0);

/** Returns `position` in the copy of the world that is nearest to `referenceLng`. */
export function getNearestLatLng({ lat, lng }: Coordinates, referenceLng: number): LatLngTuple {
  return [lat, referenceLng + wrapLongitude(lng - referenceLng)];
}

/** Creates a layer once, and keeps it on the map while the component is mounted. */
export function useLayer<Instance extends Layer>(createLayer: () => Instance): Instance {
  const map = use(LeafletMapContext);
  const [layer] = useState(createLayer);
  useEffect(() => {
    map?.addLayer(layer);
    return () => void layer.remove();
  }, [map, layer]);
  return layer;
}

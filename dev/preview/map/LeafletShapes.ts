import type { MapCircleProps, MapPolylineProps } from "@/services/mapComponents";
import { Circle, Polyline, type LatLngTuple } from "leaflet";
import { use, useEffect } from "react";
import { getNearestLatLng, ReferenceLongitudeContext, useLayer } from "./mapContext";

export function LeafletCircle({ center, radiusM, strokeColor, strokeWidth, fillColor }: MapCircleProps): null {
  const referenceLng = use(ReferenceLongitudeContext);
  const circle = useLayer(() => new Circle(center, { radius: radiusM, interactive: false, className: "map-circle" }));
  useEffect(() => {
    circle.setLatLng(getNearestLatLng(center, referenceLng)).setRadius(radiusM);
    circle.setStyle({ color: strokeColor, weight: strokeWidth, fill: !!fillColor, fillColor, fillOpacity: 1 });
  }, [circle, center, referenceLng, radiusM, strokeColor, strokeWidth, fillColor]);
  return null;
}

export function LeafletPolyline({ positions, color, width, isDashed }: MapPolylineProps): null {
  const referenceLng = use(ReferenceLongitudeContext);
  const polyline = useLayer(() => new Polyline([], { interactive: false, className: "map-polyline" }));
  useEffect(() => {
    const latLngs: LatLngTuple[] = [];
    for (const position of positions) latLngs.push(getNearestLatLng(position, latLngs.at(-1)?.[1] ?? referenceLng));
    polyline
      .setLatLngs(latLngs)
      .setStyle({ color, weight: width, dashArray: isDashed ? [width, 2 * width] : undefined });
  }, [polyline, positions, referenceLng, color, width, isDashed]);
  return null;
}

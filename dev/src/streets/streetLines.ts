import type { Coordinates } from "@hereabouts/contract";
import { VectorTile } from "@mapbox/vector-tile";
import Pbf from "pbf";
import { TILE_INDEXES, TILE_ZOOM } from "./tileIndexes";
import { readTile } from "./tiles";

const WALKABLE_ROAD_CLASSES = new Set([
  "primary",
  "secondary",
  "tertiary",
  "street",
  "street_limited",
  "pedestrian",
  "path",
]);

/** Returns the centre line of every walkable street and path in the offline tiles. */
export async function readStreetLines(): Promise<Coordinates[][]> {
  const lines: number[][][] = [];
  for (const tileIndex of TILE_INDEXES) {
    const roads = new VectorTile(new Pbf(await readTile(tileIndex))).layers.road;
    for (let index = 0; roads && index < roads.length; index++) {
      const road = roads.feature(index);
      if (!WALKABLE_ROAD_CLASSES.has(String(road.properties.class)) || road.properties.structure === "tunnel") continue;
      const { geometry } = road.toGeoJSON(tileIndex.x, tileIndex.y, TILE_ZOOM);
      if (geometry.type === "LineString") lines.push(geometry.coordinates);
      if (geometry.type === "MultiLineString") lines.push(...geometry.coordinates);
    }
  }
  return (lines as [number, number][][]).map((line) => line.map(([lng, lat]) => ({ lat, lng })));
}

import { VectorTile, type VectorTileFeature } from "@mapbox/vector-tile";
import { LineUtil, point } from "leaflet";
import Pbf from "pbf";
import { TILE_ZOOM, type TileIndex } from "../../src/streets/tileIndexes";
import { previewConfig } from "../previewConfig";

/** The side length of a source tile in its own coordinates. */
export const TILE_EXTENT = 4096;

export type ShapeKind = "park" | "water" | "building" | "footpath" | "road" | "majorRoad";

/** A street name at the midpoint of a straight segment. */
export interface StreetLabel {
  text: string;
  x: number;
  y: number;
  angle: number;
  segmentLength: number;
}

export interface SourceTile {
  pathsByKind: Partial<Record<ShapeKind, Path2D>>;
  /** Longest segment first. */
  labels: StreetLabel[];
}

/** A key is a layer name, optionally with a feature class. */
const SHAPE_KINDS: Record<string, ShapeKind> = {
  water: "water",
  building: "building",
  "landuse/park": "park",
  "landuse/grass": "park",
  "landuse/wood": "park",
  "road/path": "footpath",
  "road/service": "footpath",
  "road/pedestrian": "footpath",
  "road/street": "road",
  "road/street_limited": "road",
  "road/link": "road",
  "road/tertiary": "road",
  "road/secondary": "majorRoad",
  "road/primary": "majorRoad",
};

function getStreetLabels(feature: VectorTileFeature): StreetLabel[] {
  const text = String(feature.properties.name);
  return feature.loadGeometry().flatMap((line) => {
    const points = line.map(({ x, y }) => point(x, y));
    return LineUtil.simplify(points, 8).flatMap((end, index, vertices) => {
      const start = vertices[index - 1];
      if (!start) return [];
      const { x, y } = start.add(end).divideBy(2);
      const angle = Math.atan((end.y - start.y) / (end.x - start.x));
      return { text, x, y, angle, segmentLength: start.distanceTo(end) };
    });
  });
}

function decodeTile(buffer: ArrayBuffer): SourceTile {
  const tile: SourceTile = { pathsByKind: {}, labels: [] };
  for (const [layerName, layer] of Object.entries(new VectorTile(new Pbf(buffer)).layers)) {
    for (let featureIndex = 0; featureIndex < layer.length; featureIndex++) {
      const feature = layer.feature(featureIndex);
      if (layerName === "road_label" && feature.properties.name) tile.labels.push(...getStreetLabels(feature));
      const kind = SHAPE_KINDS[layerName] ?? SHAPE_KINDS[`${layerName}/${feature.properties.class}`];
      if (!kind) continue;
      const path = (tile.pathsByKind[kind] ??= new Path2D());
      for (const line of feature.loadGeometry()) {
        line.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
      }
    }
  }
  tile.labels.sort((first, second) => second.segmentLength - first.segmentLength);
  return tile;
}

async function fetchTile(url: string): Promise<SourceTile> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return decodeTile(await response.arrayBuffer());
}

const tilesByUrl = new Map<string, Promise<SourceTile>>();

/** Fetches and decodes each tile once. A failed request is not cached. */
export function loadSourceTile({ x, y }: TileIndex): Promise<SourceTile> {
  const url = `${previewConfig.controlUrl}/tiles/${TILE_ZOOM}/${x}/${y}.mvt`;
  const tile = tilesByUrl.get(url) ?? fetchTile(url);
  tilesByUrl.set(url, tile);
  tile.catch(() => tilesByUrl.delete(url));
  return tile;
}

import type { MapColors } from "@/services/mapColors";
import { bounds, type Bounds } from "leaflet";
import { TILE_EXTENT, type ShapeKind, type SourceTile } from "./sourceTiles";

/** In drawing order. A shape without lineWidth is filled; one with minScale is omitted below that scale. */
const SHAPE_STYLES: { kind: ShapeKind; color: keyof MapColors; lineWidth?: number; minScale?: number }[] = [
  { kind: "park", color: "park" },
  { kind: "water", color: "water" },
  { kind: "building", color: "building", minScale: 1 / 8 },
  { kind: "footpath", color: "road", lineWidth: 10, minScale: 1 / 16 },
  { kind: "road", color: "road", lineWidth: 48 },
  { kind: "majorRoad", color: "majorRoad", lineWidth: 72 },
];
const LABEL_FONT_SIZE = 12;

function drawShapes(context: CanvasRenderingContext2D, tile: SourceTile, scale: number, colors: MapColors): void {
  context.save();
  context.scale(scale, scale);
  context.beginPath();
  context.rect(0, 0, TILE_EXTENT, TILE_EXTENT);
  context.clip();
  for (const { kind, color, lineWidth, minScale = 0 } of SHAPE_STYLES) {
    const path = tile.pathsByKind[kind];
    if (!path || scale < minScale) continue;
    context.fillStyle = context.strokeStyle = colors[color];
    context.lineWidth = lineWidth ?? 1;
    if (lineWidth) context.stroke(path);
    else context.fill(path);
  }
  context.restore();
}

/** Draws each name once, where it fits its segment, lies inside the tile and overlaps no other name. */
function drawLabels(context: CanvasRenderingContext2D, tile: SourceTile, scale: number, colors: MapColors): void {
  const tileBox = bounds([0, 0], [TILE_EXTENT * scale, TILE_EXTENT * scale]);
  const boxesByText = new Map<string, Bounds>();
  context.font = `${LABEL_FONT_SIZE}px Roboto, system-ui, sans-serif`;
  context.textAlign = "center";
  context.textBaseline = "middle";
  context.fillStyle = colors.label;
  context.strokeStyle = colors.road;
  context.lineWidth = 3;
  for (const { text, angle, segmentLength, ...midpoint } of tile.labels) {
    const { width } = context.measureText(text);
    if (boxesByText.has(text) || width > segmentLength * scale) continue;
    const [x, y] = [midpoint.x * scale, midpoint.y * scale];
    const halfWidth = (Math.cos(angle) * width) / 2 + LABEL_FONT_SIZE;
    const halfHeight = (Math.abs(Math.sin(angle)) * width) / 2 + LABEL_FONT_SIZE;
    const box = bounds([x - halfWidth, y - halfHeight], [x + halfWidth, y + halfHeight]);
    if (!tileBox.contains(box) || [...boxesByText.values()].some((other) => other.overlaps(box))) continue;
    boxesByText.set(text, box);
    context.save();
    context.translate(x, y);
    context.rotate(angle);
    context.strokeText(text, 0, 0);
    context.fillText(text, 0, 0);
    context.restore();
  }
}

/** Draws `tile` at the origin of `context`, with `scale` pixels per tile coordinate. */
export function drawSourceTile(
  context: CanvasRenderingContext2D,
  tile: SourceTile,
  scale: number,
  colors: MapColors,
): void {
  context.lineCap = context.lineJoin = "round";
  drawShapes(context, tile, scale, colors);
  drawLabels(context, tile, scale, colors);
}

import type { MapColors } from "@/services/mapColors";
import type { MapBounds } from "@/services/mapComponents";
import { GridLayer, type Coords, type DoneCallback } from "leaflet";
import { TILE_INDEXES, TILE_ZOOM } from "../../src/streets/tileIndexes";
import { drawSourceTile } from "./drawSourceTile";
import { loadSourceTile, TILE_EXTENT } from "./sourceTiles";

const CANVAS_SIZE = 512;

/** A region in the middle of the offline tiles. */
export const STREET_BOUNDS: MapBounds = { south: 37.764, north: 37.772, west: -122.454, east: -122.443 };

/** Draws the offline vector tiles at any zoom. A canvas stays blank if its source tiles fail to load. */
export class StreetLayer extends GridLayer {
  constructor(private readonly colors: MapColors) {
    super({ tileSize: CANVAS_SIZE, updateWhenZooming: false, attribution: "© OpenStreetMap contributors" });
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement("canvas");
    this.drawCanvas(canvas, coords).then(() => done(undefined, canvas), done);
    return canvas;
  }

  private async drawCanvas(canvas: HTMLCanvasElement, coords: Coords): Promise<void> {
    const sourceSize = 256 * 2 ** (coords.z - TILE_ZOOM);
    const sources = await Promise.all(
      TILE_INDEXES.map((index) => ({
        index,
        left: index.x * sourceSize - coords.x * CANVAS_SIZE,
        top: index.y * sourceSize - coords.y * CANVAS_SIZE,
      }))
        .filter(({ left, top }) => Math.max(left, top) < CANVAS_SIZE && Math.min(left, top) > -sourceSize)
        .map(async (source) => ({ ...source, tile: await loadSourceTile(source.index) })),
    );
    canvas.width = canvas.height = CANVAS_SIZE * devicePixelRatio;
    const context = canvas.getContext("2d") as CanvasRenderingContext2D;
    for (const { tile, left, top } of sources) {
      context.setTransform(new DOMMatrix().scale(devicePixelRatio).translate(left, top));
      drawSourceTile(context, tile, sourceSize / TILE_EXTENT, this.colors);
    }
  }
}

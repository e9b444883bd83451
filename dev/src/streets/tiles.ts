import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { TILE_ZOOM, type TileIndex } from "./tileIndexes";

const { resolve: resolveModulePath } = createRequire(import.meta.url);

/** Returns the uncompressed Mapbox Vector Tile for an element of TILE_INDEXES. */
export function readTile({ x, y }: TileIndex): Promise<Buffer> {
  return readFile(resolveModulePath(`@mapbox/mvt-fixtures/real-world/sanfrancisco/${TILE_ZOOM}-${x}-${y}.mvt`));
}

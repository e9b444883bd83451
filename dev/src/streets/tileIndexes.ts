export interface TileIndex {
  x: number;
  y: number;
}

export const TILE_ZOOM = 15;
/** About 3 × 3 km of San Francisco. Map data © OpenStreetMap contributors, under the ODbL. */
export const TILE_INDEXES: TileIndex[] = [5237, 5238, 5239].flatMap((x) =>
  [12665, 12666, 12667].map((y) => ({ x, y })),
);

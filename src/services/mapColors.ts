const LIGHT_COLORS = {
  land: "#f1f0ec",
  park: "#dbe8d2",
  water: "#c5dbe8",
  building: "#e7e5df",
  road: "#ffffff",
  majorRoad: "#fffaf0",
  label: "#66666e",
};

export type MapColors = typeof LIGHT_COLORS;

/** Muted colours of the base map, against which markers, fences and routes stand out. */
export const MAP_COLORS: Record<"light" | "dark", MapColors> = {
  light: LIGHT_COLORS,
  dark: {
    land: "#1b1b1e",
    park: "#1a271e",
    water: "#14232e",
    building: "#222226",
    road: "#303035",
    majorRoad: "#3d3d44",
    label: "#a1a1aa",
  },
};

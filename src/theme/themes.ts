const LIGHT_COLORS = {
  page: "#fafaf8",
  card: "#ffffff",
  inset: "#f2f2f0",
  summaryCard: "#111113",
  summaryOutline: "#111113",
  text: "#0e0e0e",
  secondaryText: "#66666e",
  outline: "#e4e4e7",
  /** The inactive part of a switch or slider. */
  track: "#8e8e96",
  ink: "#0e0e0e",
  onInk: "#ffffff",
  /** For graphics only: on a light surface its contrast is too low for small text. */
  accent: "#e8590c",
  accentTint: "#e8590c1f",
  success: "#15803d",
  successTint: "#ecf9f0",
  warning: "#854d0e",
  warningTint: "#fdf3d4",
  danger: "#be123c",
  dangerTint: "#fdecef",
  onDanger: "#ffffff",
  ownPosition: "#2563eb",
  thumb: "#ffffff",
  scrim: "#00000080",
  translucentCard: "#ffffffd9",
};

export type ColorRole = keyof typeof LIGHT_COLORS;

export interface Theme {
  scheme: "light" | "dark";
  colors: Record<ColorRole, string>;
}

export const lightTheme: Theme = { scheme: "light", colors: LIGHT_COLORS };

export const darkTheme: Theme = {
  scheme: "dark",
  colors: {
    page: "#0b0b0c",
    card: "#131315",
    inset: "#1c1c1f",
    summaryCard: "#17171a",
    summaryOutline: "#27272a",
    text: "#fafafa",
    secondaryText: "#a1a1aa",
    outline: "#27272a",
    track: "#66666e",
    ink: "#fafafa",
    onInk: "#0e0e0e",
    accent: "#ff8a4c",
    accentTint: "#ff8a4c24",
    success: "#4ade80",
    successTint: "#142b1d",
    warning: "#facc15",
    warningTint: "#2e2710",
    danger: "#fb7185",
    dangerTint: "#33171d",
    onDanger: "#0e0e0e",
    ownPosition: "#60a5fa",
    thumb: "#ffffff",
    scrim: "#000000b3",
    translucentCard: "#131315e0",
  },
};

/** Applies inside the summary card, which is dark in both colour schemes. */
export const summaryTheme: Theme = {
  scheme: "dark",
  colors: { ...darkTheme.colors, inset: "#29292d", outline: "#34343a" },
};

/** Applies on the red surfaces of an SOS or fall. */
export const emergencyTheme: Theme = {
  scheme: "dark",
  colors: {
    ...darkTheme.colors,
    page: LIGHT_COLORS.danger,
    card: "#9f1239",
    inset: "#881337",
    text: "#ffffff",
    secondaryText: "#ffe4e6",
    outline: "#fda4af",
    ink: "#ffffff",
    onInk: "#9f1239",
  },
};

/** Foreground and background roles of badges and notices. */
export const TONE_COLORS = {
  neutral: { foreground: "secondaryText", background: "inset" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;
export type Tone = keyof typeof TONE_COLORS;

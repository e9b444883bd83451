import type { TextStyle } from "react-native";

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, card: 18, page: 20, xl: 24, xxl: 32 } as const;

export const radii = {
  small: 8,
  input: 14,
  button: 16,
  floatingButton: 18,
  card: 20,
  summaryCard: 28,
  pill: 999,
} as const;

export const sizes = {
  outline: 1,
  touchTarget: 44,
  input: 48,
  button: 54,
  largeButton: 72,
  floatingButton: 60,
  tabBar: 60,
} as const;

export const iconSizes = { small: 16, medium: 22, large: 30 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const floatingShadow = "0 4px 16px rgba(0, 0, 0, 0.14)";

export const typography = {
  headline: { fontSize: 40, lineHeight: 44, fontWeight: "800", letterSpacing: -1.5 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: "800", letterSpacing: -1 },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: "800", letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: "800", letterSpacing: -0.4 },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: "700" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
  section: { fontSize: 12, lineHeight: 16, fontWeight: "700", letterSpacing: 1.2, textTransform: "uppercase" },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

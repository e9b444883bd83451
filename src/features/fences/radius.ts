/** The positions of the radius slider. Each step is a similar proportion of the radius. */
export const RADIUS_STEPS_M = [
  50, 60, 70, 80, 90, 100, 125, 150, 175, 200, 250, 300, 350, 400, 450, 500, 600, 700, 800, 900, 1000, 1200, 1500, 1800,
  2000, 2500, 3000, 3500, 4000, 4500, 5000,
];

/** Returns the index of the largest step that does not exceed `radiusM`. */
export function getRadiusStepIndex(radiusM: number): number {
  return Math.max(0, RADIUS_STEPS_M.filter((stepM) => stepM <= radiusM).length - 1);
}

/** Parses "200", "200 m", "1,500", "1 500" or "1.5 km" to whole metres. Returns NaN for other text. */
export function parseRadiusM(text: string): number {
  const [, digits = "", unit] = /^([\d.,]+)(k?m)?$/.exec(text.normalize("NFKC").replace(/\s/g, "").toLowerCase()) ?? [];
  const decimalText = unit === "km" ? digits : digits.replace(/^(\d)[.,](?=\d{3}\b)/, "$1");
  return digits ? Math.round(Number(decimalText.replace(",", ".")) * (unit === "km" ? 1000 : 1)) : NaN;
}

/** Splits `content` into its upper-case keyword and the fields after it. */
export function splitContent(content: string): { keyword: string; fields: string[] } {
  const fields = content.split(",").map((field) => field.trim());
  return { keyword: fields.shift()?.toUpperCase() ?? "", fields };
}

/** Returns undefined unless `field` is an unsigned decimal number of at most `maxValue`. */
export function parseNumber(field = "", maxValue = Number.MAX_SAFE_INTEGER): number | undefined {
  const value = /^\d+(\.\d*)?$/.test(field) ? Number(field) : NaN;
  return value <= maxValue ? value : undefined;
}

export function parsePercent(field?: string): number | undefined {
  return parseNumber(field, 100);
}

import type { ExportCreation } from "@hereabouts/contract";
import { stringify } from "csv-stringify/sync";
import { escapeUTF8 } from "entities/escape";
import type { TimedFix } from "../ingest/fixRollups";

interface ExportFormat {
  contentType: string;
  formatHeader(deviceName: string): string;
  formatFixes(fixes: TimedFix[], deviceName: string): string;
  footer: string;
}

/** XML 1.0 cannot represent these characters, even as references. */
const NON_XML_CHARACTER_PATTERN = /[\p{Cc}\uFFFE\uFFFF]/gu;
/** About 1 cm. GPX requires decimal notation, and String(1e-7) has an exponent. */
const GPX_FRACTION_DIGITS = 7;

function formatTrackPoint({ tsMs, lat, lng, source }: TimedFix): string {
  const roundedLng = Number(lng.toFixed(GPX_FRACTION_DIGITS));
  // The range of a GPX longitude excludes +180.
  const lon = (roundedLng === 180 ? -180 : roundedLng).toFixed(GPX_FRACTION_DIGITS);
  const children = `<time>${new Date(tsMs).toISOString()}</time><src>${source}</src>`;
  return `<trkpt lat="${lat.toFixed(GPX_FRACTION_DIGITS)}" lon="${lon}">${children}</trkpt>\n`;
}

function formatCsvRows(fixes: TimedFix[], deviceName: string): string {
  // Spreadsheets in many locales split an unquoted value at a semicolon, which could start a formula.
  const name = stringify([[deviceName]], { escape_formulas: true, quoted_match: ";", eof: false });
  const formatRow = ({ tsMs, lat, lng, accuracyM, speedKmh, source }: TimedFix): string => {
    // String(number) allocates in V8's old generation, which grows the heap; JSON.stringify does not.
    const numbers = [lat, lng, accuracyM, speedKmh].map((value) => (value === null ? "" : JSON.stringify(value)));
    return `${name},${new Date(tsMs).toISOString()},${numbers.join()},${source}\n`;
  };
  return fixes.map(formatRow).join("");
}

export const EXPORT_FORMATS: Record<ExportCreation["format"], ExportFormat> = {
  gpx: {
    contentType: "application/gpx+xml; charset=utf-8",
    formatHeader: (deviceName) =>
      '<?xml version="1.0" encoding="UTF-8"?>\n' +
      '<gpx version="1.1" creator="Hereabouts" xmlns="http://www.topografix.com/GPX/1/1">\n' +
      `<trk><name>${escapeUTF8(deviceName.replace(NON_XML_CHARACTER_PATTERN, ""))}</name><trkseg>\n`,
    formatFixes: (fixes) => fixes.map(formatTrackPoint).join(""),
    footer: "</trkseg></trk>\n</gpx>\n",
  },
  csv: {
    contentType: "text/csv; charset=utf-8",
    // Without the byte order mark, Excel does not read the file as UTF-8.
    formatHeader: () =>
      stringify([["deviceName", "ts", "lat", "lng", "accuracyM", "speedKmh", "source"]], { bom: true }),
    formatFixes: formatCsvRows,
    footer: "",
  },
};

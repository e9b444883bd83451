import { DAY_MS } from "@hereabouts/contract";
import type { Database } from "../database/connection";
import { requireDeviceRole } from "../devices/authorization";
import { findFixTimeAtOffset } from "../history/findFixTimeAtOffset";
import { readRawFixes } from "../ingest/fixRollups";
import { EXPORT_FORMATS } from "./exportFormats";
import type { ExportDownload } from "./exportLinks";

/** Bounds both the memory of a download and the time for which it occupies the event loop. */
const PAGE_FIX_COUNT = 500;

/** Returns a Buffer, so that no fix or string stays referenced, and is promoted, while the client is being awaited. */
async function formatPage(db: Database, download: ExportDownload, from: Date, to: Date): Promise<Buffer> {
  const fixes = await readRawFixes(db, download.deviceId, from, to);
  return Buffer.from(EXPORT_FORMATS[download.format].formatFixes(fixes, download.deviceName));
}

/**
 * Yields the file in keyset pages, and holds no connection between them, so that a slow client blocks nothing.
 * Throws when the membership has ended, which aborts the response instead of completing a truncated file.
 */
export async function* generateExport(db: Database, download: ExportDownload): AsyncGenerator<string | Buffer> {
  const { deviceId, userId, toTs } = download;
  const format = EXPORT_FORMATS[download.format];
  yield format.formatHeader(download.deviceName);
  let from = download.fromTs;
  while (from <= toTs) {
    // A page spans at most a day, so that its queries are planned for two partitions instead of ninety.
    const maxTo = new Date(Math.min(from.getTime() + DAY_MS, toTs.getTime()));
    const to = (await findFixTimeAtOffset(db, deviceId, { from, to: maxTo }, PAGE_FIX_COUNT - 1)) ?? maxTo;
    const page = await formatPage(db, download, from, to);
    await requireDeviceRole(db, { userId, deviceId, minimumRole: "viewer" });
    if (page.length > 0) yield page;
    from = new Date(to.getTime() + 1);
  }
  yield format.footer;
}

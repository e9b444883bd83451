import { exportCreationSchema, exportLinkSchema, idParamsSchema, MINUTE_MS } from "@hereabouts/contract";
import contentDisposition from "content-disposition";
import { Readable } from "node:stream";
import { z } from "zod";
import type { ServerContext } from "../context";
import { runDeviceTransaction } from "../devices/authorization";
import type { HttpApp } from "../http/createHttpApp";
import { clampToRetention } from "../retention/retentionPeriod";
import { EXPORT_FORMATS } from "./exportFormats";
import { createExportLink, resolveExportLink, type ExportDownload } from "./exportLinks";
import { generateExport } from "./generateExport";

const DOWNLOAD_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

function getFileName({ deviceName, fromTs, toTs, format }: ExportDownload): string {
  const words = deviceName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ["history"];
  const dates = [fromTs, toTs].map((time) => time.toISOString().slice(0, 10));
  return `${[words.join("-"), ...new Set(dates)].join("_")}.${format}`;
}

export function registerExportRoutes(app: HttpApp, { db, clock }: ServerContext): void {
  const activeDownloads = new Set<Readable>();
  // Shutdown waits for open responses, and a download can take minutes.
  app.addHook("preClose", (done) => {
    for (const body of activeDownloads) body.destroy(new Error("The server is shutting down"));
    done();
  });

  app.post(
    "/devices/:id/exports",
    {
      schema: {
        summary: "Create a download link for every fix in a time range",
        params: idParamsSchema,
        body: exportCreationSchema,
        response: { 201: exportLinkSchema },
      },
    },
    async ({ session: { userId }, params: { id: deviceId }, body }, reply) => {
      const now = clock.getNow();
      const { from, to } = clampToRetention(body, now);
      const token = await runDeviceTransaction(db, { userId, deviceId, minimumRole: "viewer" }, (transaction) =>
        createExportLink(transaction, { userId, deviceId, fromTs: from, toTs: to, format: body.format }, now),
      );
      reply.status(201);
      return { downloadPath: `/exports/${token}` };
    },
  );

  app.get(
    "/exports/:token",
    {
      config: { auth: "none" },
      // Fastify's HEAD route would generate and discard the whole file.
      exposeHeadRoute: false,
      schema: { summary: "Download an export as GPX or CSV", params: z.object({ token: z.string() }) },
    },
    async ({ params }, reply) => {
      const download = await resolveExportLink(db, params.token, clock.getNow());
      const body = Readable.from(generateExport(db, download), { objectMode: false });
      activeDownloads.add(body.once("close", () => activeDownloads.delete(body)));
      reply.raw.setTimeout(DOWNLOAD_IDLE_TIMEOUT_MS);
      return reply
        .type(EXPORT_FORMATS[download.format].contentType)
        .header("content-disposition", contentDisposition(getFileName(download)))
        .send(body);
    },
  );
}

import { ingestResultSchema, MAX_REPORTS_PER_REQUEST, reportSchema, type IngestResult } from "@hereabouts/contract";
import { z } from "zod";
import type { ServerContext } from "../context";
import { ApiError } from "../http/ApiError";
import type { HttpApp } from "../http/createHttpApp";
import { ingestBatch } from "./ingestBatch";
import { IngestQueue } from "./IngestQueue";
import { parseReport } from "./parseReport";
import { SnapshotCache } from "./SnapshotCache";

/** Documents the shape of a report without enforcing it, so that an invalid report does not fail its request. */
const bodySchema = z.object({
  reports: z
    .array(z.unknown().meta({ type: "object", properties: z.toJSONSchema(reportSchema, { io: "input" }).properties }))
    .meta({ maxItems: MAX_REPORTS_PER_REQUEST }),
});

export function registerIngestRoutes(app: HttpApp, context: ServerContext): void {
  const cache = new SnapshotCache();
  const queue = new IngestQueue((reports) => ingestBatch(context, cache, reports));
  app.post(
    "/gateway/reports",
    {
      config: { auth: "gateway" },
      // Saves creating a logger per request. Log lines of this route have no request id.
      childLoggerFactory: (logger) => logger,
      schema: { summary: "Store tracker reports", body: bodySchema, response: { 200: ingestResultSchema } },
    },
    async ({ body }): Promise<IngestResult> => {
      if (body.reports.length > MAX_REPORTS_PER_REQUEST) {
        throw new ApiError(
          "PAYLOAD_TOO_LARGE",
          `reports must have at most ${MAX_REPORTS_PER_REQUEST} items, received ${body.reports.length}`,
        );
      }
      const nowMs = context.clock.getNow().getTime();
      // The splice releases the raw reports, which would otherwise survive garbage collections until the commit.
      const reports = body.reports.splice(0).map((input) => parseReport(input, nowMs));
      const rejections = await queue.submitReports(reports.filter((report) => report !== null));
      const rejectedReports: IngestResult["rejectedReports"] = [];
      reports.forEach((report, index) => {
        const code = report ? rejections.get(report) : "VALIDATION_FAILED";
        if (code) rejectedReports.push({ index, code });
      });
      return { acceptedCount: reports.length - rejectedReports.length, rejectedReports };
    },
  );
}

import { MINUTE_MS } from "@hereabouts/contract";
import { generateToken, hashSecret } from "../accounts/secrets";
import type { Database } from "../database/connection";
import { ApiError } from "../http/ApiError";
import { clampToRetention } from "../retention/retentionPeriod";
import type { ExportTables } from "./tables";

type ExportRequest = Omit<ExportTables["exportLinks"], "tokenHash" | "expiresAt">;
export type ExportDownload = ExportRequest & { deviceName: string };

const LINK_LIFETIME_MS = 5 * MINUTE_MS;

/** Stores a link for `request` and returns its token. */
export async function createExportLink(db: Database, request: ExportRequest, now: Date): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(now.getTime() + LINK_LIFETIME_MS);
  await db
    .insertInto("exportLinks")
    .values({ ...request, tokenHash: hashSecret(token), expiresAt })
    .execute();
  return token;
}

export async function resolveExportLink(db: Database, token: string, now: Date): Promise<ExportDownload> {
  const link = await db
    .selectFrom("exportLinks")
    .innerJoin("devices", "devices.id", "exportLinks.deviceId")
    .select(["deviceId", "userId", "fromTs", "toTs", "format", "name as deviceName"])
    .where("tokenHash", "=", hashSecret(token))
    .where("expiresAt", ">", now)
    .executeTakeFirstOrThrow(() => new ApiError("NOT_FOUND", "The download link is unknown or has expired"));
  const { from, to } = clampToRetention({ from: link.fromTs, to: link.toTs }, now);
  return { ...link, fromTs: from, toTs: to };
}

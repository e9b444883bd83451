import type { ExportCreation } from "@hereabouts/contract";

export interface ExportTables {
  exportLinks: {
    tokenHash: Buffer;
    deviceId: string;
    userId: string;
    fromTs: Date;
    toTs: Date;
    format: ExportCreation["format"];
    expiresAt: Date;
  };
}
